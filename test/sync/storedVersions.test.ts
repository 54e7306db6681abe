import { openDB } from 'idb';
import { expect, test } from 'vitest';
import version1 from '../fixtures/deviceData/logbookVersion1.json';
import { startSuiteServer } from '../support/apiSuite';
import { SimulatedDevice } from './simulatedDevice';

const server = await startSuiteServer();

async function openVersion1Device(member) {
  const device = new SimulatedDevice(server, member);
  const database = await openDB(`logbook-${device.storageName}`, 1, {
    upgrade(newDatabase) {
      for (const [storeName, records] of Object.entries(version1)) {
        const store = newDatabase.createObjectStore(storeName);
        for (const [key, value] of Object.entries(records)) void store.put(value, key);
      }
    },
  });
  database.close();
  await device.signIn();
  await device.restartApp();
  return device;
}

test('an IndexedDB logbook of version 1 opens whole', async () => {
  const device = await openVersion1Device(await server.createMember());
  const { storage } = device.logbook;
  expect({
    dives: Object.fromEntries(device.listStoredDives().map((dive) => [dive.id, dive])),
    profiles: Object.fromEntries(await storage.readProfiles(Object.keys(version1.dives))),
    syncState: { cursor: await storage.readCursor() },
  }).toMatchObject(version1);
});

test('an unsynced dive of version 1 reaches a second device with its profile', async () => {
  const member = await server.createMember();
  const { id, fields } = Object.values(version1.dives).find((dive) => dive.updatedAt === null);
  await (await openVersion1Device(member)).syncDives();

  const tablet = await SimulatedDevice.create(server, member);
  await tablet.syncDives();
  const profiles = await tablet.logbook.storage.readProfiles([id]);
  expect(tablet.getDive(id).fields).toMatchObject(fields);
  expect(profiles.get(id)).toMatchObject(version1.profiles[id]);
});
