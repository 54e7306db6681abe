import AsyncStorage from '@react-native-async-storage/async-storage';
import { confirmAction } from '@sumbi/app/src/components/ConfirmHost';
import { MemberOnly } from '@sumbi/app/src/components/MemberOnly';
import { sendAuthorized } from '@sumbi/app/src/services/api/api';
import { openDiveStorage } from '@sumbi/app/src/services/diveStorage/openDiveStorage';
import { shareFile } from '@sumbi/app/src/services/files/fileOutput';
import { writeCredentials } from '@sumbi/app/src/services/storage/credentialStorage';
import { StorageError } from '@sumbi/app/src/services/storage/storageError';
import { clearSession, saveSession, useSessionStore } from '@sumbi/app/src/stores/sessionStore';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { ApiError } from '@sumbi/core/contract/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TextInput } from 'react-native';
import version1 from '../fixtures/deviceData/logbookVersion1.json';
import { stubEndpoint } from './apiStubs';
import { fileSizes } from './fileSystemDouble';
import { buildUser, renderApp } from './renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const user = buildUser();

function buildSession(sessionUser) {
  return { accessToken: 'new-access-token', refreshToken: 'new-refresh-token', user: sessionUser };
}

test('a SQLite logbook of version 1 opens whole', async () => {
  const userId = randomUUID();
  const dump = readFileSync(join(__dirname, '../fixtures/deviceData/logbookVersion1.sql'), 'utf8');
  await (await openDatabaseAsync(`logbook-${userId}.db`)).execAsync(dump);

  const storage = await openDiveStorage(userId);
  expect({
    dives: Object.fromEntries((await storage.readAllDives()).map((dive) => [dive.id, dive])),
    profiles: Object.fromEntries(await storage.readProfiles(Object.keys(version1.dives))),
    syncState: { cursor: await storage.readCursor() },
  }).toMatchObject(version1);
});

describe('storage that refuses writes', () => {
  test('a sign-in succeeds and reports that it was not stored', async () => {
    await renderApp(<></>);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await act(() => saveSession(buildSession(user)));
    expect(useSessionStore.getState().user).toEqual(user);
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  });

  test('a refreshed token is used although the keystore refused it', async () => {
    await renderApp(<></>, { user });
    stubEndpoint(accountEndpoints.refreshSession, () => buildSession(user));
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('No space left on device'));
    const send = jest.fn().mockRejectedValueOnce(new ApiError('unauthorized'));
    await act(() => sendAuthorized(send));
    expect(send).toHaveBeenLastCalledWith('new-access-token');
  });

  test('a sign-out ends the session and rejects with the cause', async () => {
    await renderApp(<></>, { user });
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await act(() => expect(clearSession('signedOut')).rejects.toThrow(StorageError));
    expect(useSessionStore.getState().user).toBeNull();
  });
});

describe('a change of account', () => {
  test('deletes exported files', async () => {
    await renderApp(<></>, { user });
    await shareFile({ name: 'dives.csv', mimeType: 'text/csv', content: 'date,depth' });
    expect(fileSizes.size).toBe(1);
    await act(() => clearSession('signedOut'));
    expect(fileSizes.size).toBe(0);
  });

  test('declines an open confirmation', async () => {
    await renderApp(<></>, { user });
    const onAnswer = jest.fn();
    const confirmation = { title: 'Delete?', message: 'House reef', confirmLabel: 'Delete' };
    act(() => void confirmAction(confirmation).then(onAnswer));
    await act(() => clearSession('expired'));
    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test('discards the text typed into a member screen', async () => {
    await renderApp(<MemberOnly>{() => <TextInput aria-label="Note" />}</MemberOnly>, { user });
    fireEvent.changeText(screen.getByLabelText('Note'), 'Private');
    await act(() => saveSession(buildSession(buildUser())));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test("never sends the new account's token from the old account's screens", async () => {
    await renderApp(<></>, { user });
    await writeCredentials({ userId: randomUUID(), accessToken: 'other', refreshToken: 'other' });
    expect(await sendAuthorized(async (accessToken) => accessToken)).toBeNull();
  });
});
