import { endSessions } from '@sumbi/api/server/services/accounts/sessions';
import { DAY_MS, HOUR_MS } from '@sumbi/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { NETWORK, SimulatedDevice } from './simulatedDevice';

const server = await startSuiteServer();
const PROFILE = {
  timeSec: [0, 60, 120],
  depthM: [0, 18, 0],
  tempC: [24, null, 22],
  pressureBar: null,
};

async function createDevicePair() {
  const member = await server.createMember();
  return [
    await SimulatedDevice.create(server, member),
    await SimulatedDevice.create(server, member),
  ];
}

async function createSharedDive() {
  const [phone, tablet] = await createDevicePair();
  const [id] = await phone.addDives(1, { profile: PROFILE });
  await phone.syncDives();
  await tablet.syncDives();
  return { phone, tablet, id };
}

/** Loses the response of every second request until the sync completes. */
async function syncWithInterruptions(device) {
  let requestIndex = 0;
  device.network = (config) =>
    (requestIndex++ % 2 === 0 ? NETWORK.dropResponse : NETWORK.deliver)(config);
  let isComplete = false;
  while (!isComplete) isComplete = await device.syncDives();
}

test('a dive and its profile reach a second device', async () => {
  const { tablet, id } = await createSharedDive();
  expect(tablet.getDive(id)).toMatchObject({ syncState: 'synced', sampleCount: 3 });
  expect((await tablet.logbook.storage.readProfiles([id])).get(id)).toEqual(PROFILE);
});

test('one refused dive does not hold up the rest', async () => {
  const [phone] = await createDevicePair();
  const [futureId] = await phone.addDives(1, { fields: { date: '2999-01-01' } });
  const [validId] = await phone.addDives(1);
  await phone.syncDives();
  expect(phone.getDive(validId).syncState).toBe('synced');
  expect(phone.getDive(futureId)).toMatchObject({
    syncState: 'local',
    refusal: { fields: { date: 'date_in_future' } },
  });
});

describe('a logbook is never wiped', () => {
  test.each(['phone', 'empty device'])(
    '600 + 28 dives survive interruptions when the %s syncs first',
    async (first) => {
      const [phone, emptyDevice] = await createDevicePair();
      await phone.addDives(600);
      await phone.syncDives();
      await phone.addDives(28);
      const syncOrder =
        first === 'phone' ? [phone, emptyDevice] : [emptyDevice, phone, emptyDevice];
      for (const device of syncOrder) await syncWithInterruptions(device);
      for (const device of [phone, emptyDevice]) {
        expect(device.listDives().filter((dive) => dive.syncState === 'synced')).toHaveLength(628);
      }
    },
  );

  test('an empty reply deletes nothing', async () => {
    const { tablet } = await createSharedDive();
    tablet.network = NETWORK.respondWith(200, { items: [], nextCursor: '', hasMore: false });
    await tablet.syncDives();
    expect(tablet.listDives()).toHaveLength(1);
  });

  test('signing out removes synced dives and keeps unsynced ones', async () => {
    const { phone } = await createSharedDive();
    const unsyncedIds = await phone.addDives(1);
    await phone.logbook.removeSyncedDives();
    await phone.restartApp();
    expect(phone.listStoredDives().map((dive) => dive.id)).toEqual(unsyncedIds);
  });
});

describe('a lost response', () => {
  test('is not a conflict when the dive was edited again', async () => {
    const { phone, id } = await createSharedDive();
    await phone.editDive(id, { notes: 'First' });
    phone.network = NETWORK.dropResponse;
    await phone.syncDives();
    await phone.editDive(id, { notes: 'Second' });
    phone.network = NETWORK.deliver;
    await phone.syncDives();
    expect(phone.getDive(id)).toMatchObject({ syncState: 'synced', fields: { notes: 'Second' } });
  });

  test('is not a conflict when another device built on the edit', async () => {
    const { phone, tablet, id } = await createSharedDive();
    await phone.editDive(id, { notes: 'Turtle' });
    phone.network = NETWORK.dropResponse;
    await phone.syncDives();
    await tablet.syncDives();
    await tablet.editDive(id, { buddyName: 'Umi' });
    await tablet.syncDives();
    phone.network = NETWORK.deliver;
    await phone.syncDives();
    expect(phone.getDive(id)).toMatchObject({
      syncState: 'synced',
      fields: { notes: 'Turtle', buddyName: 'Umi' },
    });
  });
});

describe('conflicts', () => {
  async function createConflict() {
    const { phone, tablet, id } = await createSharedDive();
    await phone.editDive(id, { buddyName: 'Umi' });
    await phone.syncDives();
    tablet.clockOffsetMs = DAY_MS;
    await tablet.editDive(id, { notes: 'Turtle' });
    await tablet.syncDives();
    return { phone, tablet, id };
  }

  test('a stale device with its clock ahead gets both versions', async () => {
    const { tablet, id } = await createConflict();
    expect(tablet.getDive(id)).toMatchObject({
      syncState: 'conflict',
      fields: { notes: 'Turtle', buddyName: null },
      serverCopy: { fields: { notes: '', buddyName: 'Umi' } },
    });
  });

  test('the diver can keep both edits', async () => {
    const { phone, tablet, id } = await createConflict();
    const { fields, serverCopy } = tablet.getDive(id);
    await tablet.logbook.resolveConflict(id, serverCopy.updatedAt, {
      fields: { ...fields, buddyName: 'Umi' },
      deletedAt: null,
    });
    await tablet.syncDives();
    await phone.syncDives();
    expect(phone.getDive(id).fields).toMatchObject({ notes: 'Turtle', buddyName: 'Umi' });
  });

  test('an edit against a deletion asks', async () => {
    const { phone, tablet, id } = await createSharedDive();
    await phone.logbook.deleteDives([id]);
    await phone.syncDives();
    await tablet.editDive(id, { notes: 'Turtle' });
    await tablet.syncDives();
    expect(tablet.getDive(id)).toMatchObject({
      syncState: 'conflict',
      deletedAt: null,
      serverCopy: { deletedAt: expect.any(String) },
    });
  });

  test.each([
    [
      { buddyName: 'Umi' },
      { syncState: 'local', fields: { buddyName: 'Umi', notes: 'From the form' } },
    ],
    [
      { notes: 'From the phone' },
      { syncState: 'conflict', serverCopy: { fields: { notes: 'From the phone' } } },
    ],
  ])(
    'a form that was open while %j arrived does not overwrite it',
    async (remoteChanges, expected) => {
      const { phone, tablet, id } = await createSharedDive();
      const original = tablet.getDive(id).fields;
      await phone.editDive(id, remoteChanges);
      await phone.syncDives();
      await tablet.syncDives();
      await tablet.logbook.saveFormEdit(id, original, { ...original, notes: 'From the form' });
      expect(tablet.getDive(id)).toMatchObject(expected);
    },
  );
});

describe('deleted dives', () => {
  async function deleteDiveDaysAgo(dayCount) {
    const { phone, tablet, id } = await createSharedDive();
    await phone.logbook.deleteDives([id]);
    await phone.syncDives();
    server.clock.advanceBy(dayCount * DAY_MS);
    await server.runScheduledJob('purge_deleted_dives');
    return { phone, tablet, id };
  }

  test('can be restored on another device after 29 days', async () => {
    const { phone, tablet, id } = await deleteDiveDaysAgo(29);
    await tablet.syncDives();
    await tablet.logbook.restoreDives([id]);
    await tablet.syncDives();
    await phone.syncDives();
    expect(phone.listDives()).toMatchObject([{ id, sampleCount: 3 }]);
  });

  test('leave every device after 31 days', async () => {
    const { tablet } = await deleteDiveDaysAgo(31);
    await tablet.syncDives();
    expect(tablet.listStoredDives()).toEqual([]);
  });

  test('an offline edit brings back a purged dive with its profile', async () => {
    const { phone, tablet, id } = await deleteDiveDaysAgo(31);
    await tablet.editDive(id, { notes: 'Keep' });
    await tablet.syncDives();
    await tablet.logbook.resolveConflict(
      id,
      tablet.getDive(id).serverCopy.updatedAt,
      tablet.getDive(id),
    );
    await tablet.syncDives();
    await phone.syncDives();
    expect(phone.listDives()).toMatchObject([{ fields: { notes: 'Keep' }, sampleCount: 3 }]);
  });
});

describe('an expired access token', () => {
  test.each([
    ['a timeout', NETWORK.dropRequest],
    ['a lost response', NETWORK.dropResponse],
    ['a 503', NETWORK.respondWith(503, 'Service Unavailable')],
    ["a portal's HTML with 200", NETWORK.respondWith(200, '<html>Log in to Wi-Fi</html>')],
    ["a portal's HTML with 401", NETWORK.respondWith(401, '<html>Log in to Wi-Fi</html>')],
  ])('keeps the session when the refresh meets %s', async (_description, refreshNetwork) => {
    const [phone] = await createDevicePair();
    const [id] = await phone.addDives(1);
    server.clock.advanceBy(HOUR_MS);
    phone.network = (config) =>
      (config.url === '/auth/refresh' ? refreshNetwork : NETWORK.deliver)(config);
    expect(await phone.syncDives()).toBe(false);
    phone.network = NETWORK.deliver;
    await phone.syncDives();
    expect(phone.getDive(id).syncState).toBe('synced');
  });

  test('after a real 401, unsynced dives upload once the member signs in again', async () => {
    const [phone] = await createDevicePair();
    const [id] = await phone.addDives(1);
    await endSessions(server.db, phone.member.id);
    await expect(phone.syncDives()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(phone.credentials).toBeNull();
    await phone.signIn();
    await phone.syncDives();
    expect(phone.getDive(id).syncState).toBe('synced');
  });
});

test("another account's session uploads nothing", async () => {
  const [phone] = await createDevicePair();
  await phone.addDives(1);
  phone.storeSession(await (await server.createMember()).getSession());
  await expect(phone.syncDives()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(phone.requestCount).toBe(0);
});
