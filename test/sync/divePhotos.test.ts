import { uploadDivePhotos } from '@sumbi/app/src/features/logbook/photos/uploadDivePhotos';
import { ConnectionError } from '@sumbi/app/src/services/api/apiClient';
import { ApiError } from '@sumbi/core/contract/errors';
import { MAX_DIVE_PHOTOS } from '@sumbi/core/dives/dive';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { listServerDives, putTestDive } from '../support/diveFixtures';
import { uploadTestImage } from '../support/mediaFixtures';
import { NETWORK, SimulatedDevice } from './simulatedDevice';

const server = await startSuiteServer();
let member;
let device;
let diveId;
let mediaRef;
let pendingPhotos;

beforeEach(async () => {
  member = await server.createMember();
  device = await SimulatedDevice.create(server, member);
  [diveId] = await device.addDives(1);
  await device.syncDives();
  mediaRef = await uploadTestImage(member);
  pendingPhotos = [{ diveId, media: { id: mediaRef.key }, addedAtMs: 0, failureCode: null }];
});

function runUploads(uploadPhoto = async () => mediaRef) {
  return uploadDivePhotos({
    logbook: device.logbook,
    uploadPhoto,
    listPhotos: () => pendingPhotos,
    async syncDives() {
      if (!(await device.syncDives())) throw new ConnectionError('The sync was interrupted');
    },
    keepOffline: async () => undefined,
    async markFailed(photoId, failureCode) {
      pendingPhotos = pendingPhotos.map((photo) =>
        photo.media.id === photoId ? { ...photo, failureCode } : photo,
      );
    },
    async deletePhotos(photoIds) {
      pendingPhotos = pendingPhotos.filter((photo) => !photoIds.includes(photo.media.id));
    },
  });
}

async function getServerDive() {
  return (await listServerDives(member))[0];
}

test('a photo leaves the device once the synced dive holds it', async () => {
  await runUploads();
  expect((await getServerDive()).media).toEqual([mediaRef]);
  expect(pendingPhotos).toEqual([]);
});

test.each([1, 2, 3])(
  'losing response %i keeps the file, and a retry attaches it once',
  async (lostNo) => {
    device.requestCount = 0;
    device.network = (config) =>
      device.requestCount === lostNo ? NETWORK.dropResponse(config) : NETWORK.deliver(config);
    await expect(runUploads()).rejects.toThrow(ConnectionError);
    expect(pendingPhotos).toHaveLength(1);

    await device.syncDives();
    await runUploads();
    expect((await getServerDive()).media).toEqual([mediaRef]);
    expect(pendingPhotos).toEqual([]);
  },
);

test('a key that the server omits keeps its file', async () => {
  const key = randomUUID();
  pendingPhotos[0].media.id = key;
  await runUploads(async () => ({ ...mediaRef, key }));
  expect(pendingPhotos).toMatchObject([{ failureCode: 'media_unavailable' }]);
});

test('a refused upload keeps its file and its reason', async () => {
  await runUploads(() => Promise.reject(new ApiError('media_quota_exceeded')));
  expect(pendingPhotos).toMatchObject([{ failureCode: 'media_quota_exceeded' }]);
});

test("attaching a photo does not conflict with another device's edit", async () => {
  await putTestDive(member, { ...(await getServerDive()), notes: 'From the tablet' });
  await runUploads();
  expect(await getServerDive()).toMatchObject({ notes: 'From the tablet', media: [mediaRef] });
});

test('a dive that another device filled with photos takes no more', async () => {
  const uploads = Array.from({ length: MAX_DIVE_PHOTOS }, () =>
    uploadTestImage(member, { width: 8, height: 8 }),
  );
  await putTestDive(member, { ...(await getServerDive()), media: await Promise.all(uploads) });
  await runUploads();
  expect(pendingPhotos).toMatchObject([{ failureCode: 'too_many_dive_photos' }]);
});

test('a photo that is removed during its upload is not attached', async () => {
  await runUploads(async () => {
    pendingPhotos = [];
    return mediaRef;
  });
  expect((await getServerDive()).media).toEqual([]);
});

test('the photo of a deleted dive waits for a restore', async () => {
  await device.logbook.deleteDives([diveId]);
  await runUploads();
  expect(pendingPhotos).toMatchObject([{ failureCode: null }]);
});

test('a photo outlasts a sign-out that removed its synced dive from the device', async () => {
  await device.logbook.removeSyncedDives();
  await runUploads();
  expect(pendingPhotos).toHaveLength(1);
});

test('an old photo without a dive is deleted', async () => {
  pendingPhotos[0].diveId = randomUUID();
  await runUploads();
  expect(pendingPhotos).toEqual([]);
});
