import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import { privacyEndpoints } from '@sumbi/core/privacy/endpoints';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import {
  openActiveLogbook,
  useActiveLogbookStore,
} from '../../features/logbook/sync/activeLogbook';
import { usePreferenceStore } from '../../stores/preferenceStore';
import MenuEditorScreen from './MenuEditorScreen';
import SettingsScreen from './SettingsScreen';

const getPreferences = () => usePreferenceStore.getState().preferences;

function toggleSwitch(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('the menu editor', () => {
  beforeEach(() => renderApp(<MenuEditorScreen />, { user: buildUser() }));

  test('reorders with its buttons', () => {
    pressButton('Move Map up');
    expect(getPreferences().menuOrder).toEqual(['map', 'feed', 'log', 'guides']);
  });

  test('applies a menu only when it has four features again', () => {
    toggleSwitch('Guides');
    expect(screen.getByText('Turn on 1 more feature to apply this menu.')).toBeOnTheScreen();
    expect(getPreferences().menuOrder).toContain('guides');
    toggleSwitch('Reels');
    expect(getPreferences().menuOrder).toEqual(['feed', 'map', 'log', 'reels']);
  });

  test('takes no sixth feature', () => {
    toggleSwitch('Reels');
    expect(screen.getByLabelText('Messages')).toBeDisabled();
  });

  test('keeps the last feature on', () => {
    for (const label of ['Feed', 'Map', 'Guides']) toggleSwitch(label);
    expect(screen.getByLabelText('Log')).toBeDisabled();
  });
});

describe('Settings', () => {
  const user = buildUser();
  beforeEach(async () => {
    usePreferenceStore.setState({ unsyncedChanges: {} });
    await renderApp(<SettingsScreen />, { user });
  });

  async function saveEarlierDives(text) {
    pressButton(/Earlier dives/);
    await fireEventAsync.changeText(screen.getByLabelText('Dives that aren’t in this log'), text);
    pressButton('Save');
  }

  test('mutes a notification category', () => {
    toggleSwitch('Likes');
    expect(getPreferences().mutedNotifications).toEqual(['likes']);
  });

  test('continues the numbering from a count in full-width digits', async () => {
    await saveEarlierDives('５９７');
    expect(await screen.findByText('Your first logged dive is #598.')).toBeOnTheScreen();
  });

  test('refuses a count that is not a whole number', async () => {
    await saveEarlierDives('12.5');
    expect(await screen.findByText(/Enter a whole number from 0/)).toBeOnTheScreen();
  });

  test('opens the data archive in the system browser', async () => {
    stubEndpoint(privacyEndpoints.createDataExport, () => ({ signature: 'signed' }));
    pressButton(/Download my data/);
    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith(
        'https://sumbi.test/api/data-export?signature=signed',
      ),
    );
  });

  test('says at sign-out that an unsynced dive stays on the device', async () => {
    const active = await openActiveLogbook(user.id);
    const fields = diveFieldsSchema.parse({ date: '2024-05-01', bottomMin: 45, maxDepthM: 18 });
    await active.logbook.saveDives([{ id: randomUUID(), fields }]);
    await active.close();
    act(() => useActiveLogbookStore.setState({ active }));
    pressButton('Sign out');
    expect(
      await screen.findByText(/^1 dive hasn’t synced yet. It stays on this device/),
    ).toBeOnTheScreen();
  });
});
