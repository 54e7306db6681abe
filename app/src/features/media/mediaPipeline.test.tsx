import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { MAX_FILE_BYTES } from '@sumbi/core/media/limits';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { enableFakeTimers } from '@sumbi/test/phone/fakeTimers';
import { answerUpload, fileSizes } from '@sumbi/test/phone/fileSystemDouble';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { listLivePlayers } from '@sumbi/test/phone/videoDouble';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { ConnectionError } from '../../services/api/apiClient';
import { importAsset } from '../../services/media/importAsset';
import { cachePrivateImage, usePrivateImageCleanup } from '../../services/media/privateImages';
import { UPLOAD_IDLE_TIMEOUT_SEC, uploadMedia } from '../../services/media/uploadMedia';
import { clearSession } from '../../stores/sessionStore';
import { MediaPickerSheet } from './MediaPickerSheet';
import { PhotoField } from './PhotoField';
import { VideoCoverSheet } from './VideoCoverSheet';

jest.mock('expo-image-picker');

const user = buildUser();

function createAsset(values = {}) {
  const uri = `file:///cache/${randomUUID()}`;
  fileSizes.set(uri, 8_000_000);
  return { uri, type: 'image', width: 1080, height: 1920, fileSize: 8_000_000, ...values };
}

function createVideoAsset(values = {}) {
  return createAsset({ type: 'video', mimeType: 'video/quicktime', duration: 30_000, ...values });
}

async function pickFromLibrary(assets) {
  const onPicked = jest.fn();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  await renderApp(
    <MediaPickerSheet
      visible
      kinds={['image', 'video']}
      maxCount={2}
      onClose={jest.fn()}
      onPicked={onPicked}
    />,
  );
  await act(async () => fireEvent.press(screen.getByText('Choose from library')));
  return onPicked;
}

async function preparePhoto() {
  await renderApp(<></>, { user });
  return importAsset(createAsset());
}

beforeEach(() => {
  fileSizes.clear();
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  stubEndpoint(mediaEndpoints.createMedia, ({ body }) => ({ key: body.key }));
  answerUpload.mockReset().mockImplementation(async (file, url, { onProgress }) => {
    onProgress({ bytesSent: file.size / 2 });
    return { status: 200, body: JSON.stringify({ key: url.split('/').at(-1) }) };
  });
});

describe('picking', () => {
  test('a photo is resized and moved to the document directory', async () => {
    const [[photo]] = (await pickFromLibrary([createAsset()])).mock.lastCall;
    expect(photo).toMatchObject({ width: 1536, height: 2048, contentType: 'image/jpeg' });
    expect(fileSizes.get(`file:///documents/uploads/${photo.fileName}`)).toBe(photo.bytes);
  });

  test.each([
    { uri: 'file:///cache/ImagePicker/reef.heic', isKept: false },
    { uri: 'content://media/external/images/7', isKept: true },
  ])('after an import the source $uri is kept: $isKept', async ({ uri, isKept }) => {
    fileSizes.set(uri, 8_000_000);
    await importAsset({ uri, type: 'image' });
    expect(fileSizes.has(uri)).toBe(isKept);
  });

  test('a video gets a poster from a player that is then released', async () => {
    const [[video]] = (await pickFromLibrary([createVideoAsset()])).mock.lastCall;
    expect(video).toMatchObject({ durationSec: 30, poster: { timeSec: 0 } });
    expect(listLivePlayers()).toEqual([]);
  });

  test.each([
    { values: { duration: 61_000 }, reason: /over 60 seconds/ },
    { values: { fileSize: MAX_FILE_BYTES.video + 1 }, reason: /over 200 MB/ },
    { values: { mimeType: 'video/webm' }, reason: /MP4 or MOV/ },
  ])('a video with $values is refused with the reason', async ({ values, reason }) => {
    expect(await pickFromLibrary([createVideoAsset(values)])).not.toHaveBeenCalled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('a refused video does not discard the photo picked with it', async () => {
    const onPicked = await pickFromLibrary([createVideoAsset({ duration: 61_000 }), createAsset()]);
    expect(onPicked).toHaveBeenCalledWith([expect.objectContaining({ kind: 'image' })]);
  });

  test('a denied permission links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    await pickFromLibrary([]);
    fireEvent.press(screen.getByText('Open settings'));
    expect(openSettings).toHaveBeenCalled();
  });

  test('only iOS offers trimming', async () => {
    await pickFromLibrary([]);
    expect(screen.queryByText('Trim a longer video') !== null).toBe(Platform.OS === 'ios');
  });

  test('a chosen cover replaces the poster', async () => {
    const video = await importAsset(createVideoAsset());
    const onChange = jest.fn();
    await renderApp(<VideoCoverSheet media={video} onChange={onChange} onClose={jest.fn()} />);
    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    fireEvent.press(screen.getByText('Use this frame'));
    await waitFor(() => expect(onChange.mock.lastCall[0].poster.timeSec).toBe(3));
    expect(fileSizes.has(`file:///documents/uploads/${video.poster.fileName}`)).toBe(false);
  });
});

describe('uploading', () => {
  test('progress is reported as a fraction', async () => {
    const onProgress = jest.fn();
    await uploadMedia(await preparePhoto(), { userId: user.id, onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('a file that the server has is not sent again', async () => {
    const photo = await preparePhoto();
    stubEndpoint(mediaEndpoints.createMedia, () => ({
      key: photo.id,
      uploaded: { key: photo.id },
    }));
    expect(await uploadMedia(photo, { userId: user.id })).toEqual({ key: photo.id });
    expect(answerUpload).not.toHaveBeenCalled();
  });

  test('an expired token is refreshed and the file is sent again', async () => {
    stubEndpoint(accountEndpoints.refreshSession, () => ({
      accessToken: 'new',
      refreshToken: 'next',
      user,
    }));
    answerUpload.mockResolvedValueOnce({ status: 401, body: '{"error":{"code":"unauthorized"}}' });
    await uploadMedia(await preparePhoto(), { userId: user.id });
    expect(answerUpload.mock.lastCall[2]).toMatchObject({
      httpMethod: 'PUT',
      headers: { Authorization: 'Bearer new' },
    });
  });

  test('the file of another account is not sent', async () => {
    const upload = uploadMedia(await preparePhoto(), { userId: randomUUID() });
    await expect(upload).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('the page of a Wi-Fi portal is a connection error', async () => {
    answerUpload.mockResolvedValue({ status: 200, body: '<html>Log in</html>' });
    await expect(uploadMedia(await preparePhoto(), { userId: user.id })).rejects.toThrow(
      ConnectionError,
    );
  });

  test('a transfer without progress times out', async () => {
    const photo = await preparePhoto();
    answerUpload.mockImplementation(
      (_file, _url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    enableFakeTimers();
    const failure = uploadMedia(photo, { userId: user.id }).catch((error) => error);
    await jest.advanceTimersByTimeAsync((UPLOAD_IDLE_TIMEOUT_SEC + 1) * 1000);
    expect(await failure).toBeInstanceOf(ConnectionError);
  });

  test('a photo field keeps a failed photo for Retry, then deletes its file', async () => {
    const onChange = jest.fn();
    answerUpload.mockRejectedValueOnce(new Error('The network connection was lost'));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [createAsset()] });
    await renderApp(<PhotoField label="Card" value={null} onChange={onChange} />, { user });
    fireEvent.press(screen.getByText('Add photo'));
    fireEvent.press(await screen.findByText('Choose from library'));
    fireEvent.press(await screen.findByText('Retry'));
    await waitFor(() => expect(fileSizes.has(answerUpload.mock.calls[1][0].uri)).toBe(false));
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});

describe('private images', () => {
  test('a cached image needs no further request', async () => {
    const getAccess = stubEndpoint(mediaEndpoints.getMediaAccess, () => ({ signature: 'signed' }));
    const key = randomUUID();
    expect(await cachePrivateImage(key)).toBe(await cachePrivateImage(key));
    expect(getAccess).toHaveBeenCalledTimes(1);
  });

  test('signing out deletes the cached images', async () => {
    stubEndpoint(mediaEndpoints.getMediaAccess, () => ({ signature: 'signed' }));
    await renderApp(<></>, { user });
    renderHook(usePrivateImageCleanup);
    expect(fileSizes.has(await cachePrivateImage(randomUUID()))).toBe(true);
    await act(() => clearSession('signedOut'));
    await waitFor(() => expect(fileSizes.size).toBe(0));
  });
});
