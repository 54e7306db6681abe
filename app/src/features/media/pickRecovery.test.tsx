import { fileSizes } from '@sumbi/test/phone/fileSystemDouble';
import { preloadRoutes, renderRoutes, startStandIn } from '@sumbi/test/phone/renderRoutes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AppState, Platform } from 'react-native';
import { takeInterruptedPick } from '../../services/media/interruptedPick';

jest.mock('expo-image-picker');
preloadRoutes(['(tabs)/feed', 'compose']);

const PHOTO = { uri: 'file:///cache/ImagePicker/reef.jpg', type: 'image' };

let standIn;
let member;

/** Opens the picker from Compose and unmounts the app, as destroying the activity does. */
async function interruptPick() {
  const view = await renderRoutes('/compose', { member });
  fireEvent.press(await screen.findByRole('button', { name: /Add photos/ }));
  fireEvent.press(await screen.findByText('Choose from library'));
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
  view.unmount();
  AppState.addEventListener.mockClear();
  ImagePicker.getPendingResultAsync.mockClear();
}

function emitAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  standIn = startStandIn();
  member = standIn.createMember();
  fileSizes.set(PHOTO.uri, 4_000_000);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockReset().mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockReset().mockResolvedValue(null);
});

test('a photo picked while the activity was destroyed arrives in its form', async () => {
  await interruptPick();
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [PHOTO] });
  await renderRoutes('/', { member });
  expect(await screen.findByRole('button', { name: /Photo 1/ })).toBeOnTheScreen();
});

test('a result that is delivered after the first render is recovered too', async () => {
  await interruptPick();
  await renderRoutes('/', { member });
  await waitFor(() => expect(ImagePicker.getPendingResultAsync).toHaveBeenCalled());
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [PHOTO] });
  await act(async () => emitAppState('active'));
  expect(await screen.findByRole('button', { name: /Photo 1/ })).toBeOnTheScreen();
});

test('a failed result is reported', async () => {
  await interruptPick();
  ImagePicker.getPendingResultAsync.mockRejectedValueOnce(new Error('Failed to read a file'));
  await renderRoutes('/', { member });
  expect(await screen.findByText(/file couldn’t be opened/)).toBeOnTheScreen();
});

test("another account does not receive the member's photo", async () => {
  await interruptPick();
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
  expect(await takeInterruptedPick('another-user-id')).toBeNull();
});
