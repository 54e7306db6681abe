import { fileSizes } from '@sumbi/test/phone/fileSystemDouble';
import { renderApp } from '@sumbi/test/phone/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { MediaPickerSheet } from './MediaPickerSheet';

async function openCamera(permission) {
  const onPicked = jest.fn();
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(permission);
  await renderApp(
    <MediaPickerSheet
      visible
      kinds={['image']}
      maxCount={1}
      onClose={jest.fn()}
      onPicked={onPicked}
    />,
  );
  fireEvent.press(screen.getByText('Take a photo'));
  return onPicked;
}

test('a captured photo is resized like one from the library', async () => {
  const photo = { uri: 'file:///cache/capture.jpg', width: 3024, height: 4032 };
  fileSizes.set(photo.uri, 4_000_000);
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(photo);
  const onPicked = await openCamera({ granted: true });

  fireEvent(await screen.findByTestId('photo-camera'), 'cameraReady');
  fireEvent.press(screen.getByText('Take a photo'));

  await waitFor(() => expect(onPicked).toHaveBeenCalledTimes(1));
  expect(onPicked.mock.lastCall).toMatchObject([[{ kind: 'image', height: 2048 }]]);
});

test('a denied camera explains itself and offers the system settings', async () => {
  await openCamera({ granted: false });

  expect(await screen.findByText(/needs camera access/)).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
});

test('a camera that does not start leads back to the library', async () => {
  await openCamera({ granted: true });

  fireEvent(await screen.findByTestId('photo-camera'), 'mountError', {
    nativeEvent: { message: 'The camera is in use' },
  });

  expect(await screen.findByText(/The camera isn’t available/)).toBeOnTheScreen();
  expect(screen.getByText('Choose from library')).toBeOnTheScreen();
});
