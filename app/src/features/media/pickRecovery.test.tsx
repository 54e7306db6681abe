import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { answerUpload, fileSizes } from '@sumbi/test/phone/fileSystemDouble';
import { preloadRoutes, renderRoutes, startStandIn } from '@sumbi/test/phone/renderRoutes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { AppState, Platform } from 'react-native';
import { takeInterruptedPick } from '../../services/media/interruptedPick';
import { clearSession } from '../../stores/sessionStore';

jest.mock('expo-image-picker');
preloadRoutes([
  '(tabs)/feed',
  'compose',
  'licenses/new',
  'observations/new',
  'settings/profile',
  'resorts/[id]/edit',
]);

const PHOTO = { uri: 'file:///cache/ImagePicker/reef.jpg', type: 'image' };
const RESORT_ID = randomUUID();

let standIn;
let member;

async function openLibrary() {
  fireEvent.press(await screen.findByRole('button', { name: /Add photo/ }));
  fireEvent.press(await screen.findByText('Choose from library'));
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
}

/** Opens the picker and unmounts the app, as destroying the activity does. */
async function interruptPick() {
  await openLibrary();
  screen.unmount();
  AppState.addEventListener.mockClear();
  ImagePicker.getPendingResultAsync.mockClear();
}

async function interruptComposePick() {
  await renderRoutes('/compose', { member });
  await interruptPick();
}

async function interruptFormPick(url, label, text) {
  await renderRoutes(url, { member });
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await interruptPick();
}

/** Returns the Bio field of the profile form, after any stored input has been applied. */
async function openBioField(signedInMember) {
  await renderRoutes('/settings/profile', { member: signedInMember });
  await screen.findByLabelText('Bio');
  await act(async () => {});
  return screen.getByLabelText('Bio');
}

function emitAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  standIn = startStandIn();
  member = standIn.createMember();
  fileSizes.set(PHOTO.uri, 4_000_000);
  stubEndpoint(mediaEndpoints.createMedia, ({ body }) => ({ key: body.key }));
  answerUpload
    .mockReset()
    .mockResolvedValue({ status: 200, body: JSON.stringify({ key: standIn.addImage(member.id) }) });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockReset().mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockReset().mockResolvedValue(null);
});

test('a photo picked while the activity was destroyed arrives in its form', async () => {
  await interruptComposePick();
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [PHOTO] });
  await renderRoutes('/', { member });
  expect(await screen.findByRole('button', { name: /Photo 1/ })).toBeOnTheScreen();
});

test('a result that is delivered after the first render is recovered too', async () => {
  await interruptComposePick();
  await renderRoutes('/', { member });
  await waitFor(() => expect(ImagePicker.getPendingResultAsync).toHaveBeenCalled());
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [PHOTO] });
  await act(async () => emitAppState('active'));
  expect(await screen.findByRole('button', { name: /Photo 1/ })).toBeOnTheScreen();
});

test('a failed result is reported', async () => {
  await interruptComposePick();
  ImagePicker.getPendingResultAsync.mockRejectedValueOnce(new Error('Failed to read a file'));
  await renderRoutes('/', { member });
  expect(await screen.findByText(/file couldn’t be opened/)).toBeOnTheScreen();
});

test("another account does not receive the member's photo", async () => {
  await interruptComposePick();
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
  expect(await takeInterruptedPick('another-user-id')).toBeNull();
});

describe('typed text', () => {
  test.each([
    ['license', '/licenses/new', 'Card number', '2403-AB'],
    ['observation', '/observations/new', 'Count', '12'],
    ['profile', '/settings/profile', 'Bio', 'Night diver'],
    ['resort', `/resorts/${RESORT_ID}/edit`, 'Description', 'Two boats a day'],
  ])('returns to the %s form with the photo', async (_formName, url, label, text) => {
    standIn.addResort('Blue Lodge', member.id);
    stubEndpoint(resortEndpoints.getResortSettings, () => standIn.store.resorts[0]);
    await interruptFormPick(url, label, text);
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [PHOTO] });
    await renderRoutes('/', { member });
    await waitFor(() => expect(answerUpload).toHaveBeenCalled());
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
  });

  test('returns to its form when the pick has no result', async () => {
    await interruptFormPick('/settings/profile', 'Bio', 'Night diver');
    expect(await openBioField(member)).toHaveDisplayValue('Night diver');
  });

  test('counts as unsaved input after it returns', async () => {
    await interruptFormPick('/settings/profile', 'Bio', 'Night diver');
    await openBioField(member);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is not kept once the picker has closed', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
    fireEvent.changeText(await openBioField(member), 'Night diver');
    await openLibrary();
    await screen.findByText('Change photo');
    screen.unmount();
    expect(await openBioField(member)).toHaveDisplayValue('');
  });

  test('is not shown to another account', async () => {
    await interruptFormPick('/settings/profile', 'Bio', 'Night diver');
    expect(await openBioField(standIn.createMember())).toHaveDisplayValue('');
  });

  test('is deleted by a sign-out', async () => {
    await interruptFormPick('/settings/profile', 'Bio', 'Night diver');
    await clearSession('signedOut');
    expect(await openBioField(member)).toHaveDisplayValue('');
  });
});

test.each(['/licenses/new', '/observations/new', '/settings/profile'])(
  'leaving %s during an upload asks first',
  async (url) => {
    stubEndpoint(mediaEndpoints.createMedia, () => new Promise(() => {}));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
    await renderRoutes(url, { member });
    await openLibrary();
    await screen.findByRole('button', { name: 'Cancel upload' });
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  },
);

test("an uploaded photo clears the observation form's photo error", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
  await renderRoutes('/observations/new', { member });
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Add a photo.');
  await openLibrary();
  await screen.findByText('Change photo');
  await waitFor(() => expect(screen.queryByText('Add a photo.')).toBeNull());
});
