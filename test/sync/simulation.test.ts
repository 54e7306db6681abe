import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { addDays, DAY_MS } from '@sumbi/core/time/calendar';
import { createSeededRandom } from '@sumbi/dev/sample/seededRandom';
import { beforeAll, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { NETWORK, SimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 250;
const MAX_DIVE_COUNT = 8;
const SETTLING_ROUND_COUNT = 4;

const server = await startSuiteServer();

function splitMarkers(notes) {
  return notes.split(' ').filter(Boolean);
}

/** Acts as a diver who always keeps the notes of both versions. */
async function resolveConflicts(device) {
  for (const { id, fields, deletedAt, serverCopy } of device.listStoredDives()) {
    if (!serverCopy) continue;
    const markers = new Set([
      ...splitMarkers(serverCopy.fields.notes),
      ...splitMarkers(fields.notes),
    ]);
    const merged = { ...fields, notes: [...markers].join(' ') };
    await device.logbook.resolveConflict(id, serverCopy.updatedAt, { fields: merged, deletedAt });
  }
}

/** Every edit appends a unique marker to a dive's notes. Returns the markers by dive id. */
async function runRandomSteps(devices, random) {
  const markersById = new Map();
  const faults = [NETWORK.deliver, NETWORK.deliver, NETWORK.dropRequest, NETWORK.dropResponse];
  const pickDate = () => addDays('2026-03-01', random.nextInteger(0, 30));
  for (const device of devices) device.network = (config) => random.pickItem(faults)(config);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pickItem(devices);
    const id = random.pickItem([...markersById.keys()].filter((diveId) => device.getDive(diveId)));
    const action = random.pickItem([
      'add',
      'edit',
      'edit',
      'delete',
      'restore',
      'sync',
      'sync',
      'sync',
      'resolve',
      'restart',
    ]);
    if (action === 'add' && markersById.size < MAX_DIVE_COUNT) {
      const profile = { timeSec: [0, 60], depthM: [0, step], tempC: null, pressureBar: null };
      const [newId] = await device.addDives(1, { fields: { date: pickDate() }, profile });
      markersById.set(newId, []);
    } else if (action === 'edit' && id) {
      const notes = `${device.getDive(id).fields.notes} edit${step}`.trim();
      await device.editDive(id, { notes, date: pickDate() });
      markersById.get(id).push(`edit${step}`);
    } else if (action === 'delete' && id) await device.logbook.deleteDives([id]);
    else if (action === 'restore' && id) await device.logbook.restoreDives([id]);
    else if (action === 'sync') await device.syncDives();
    else if (action === 'resolve') await resolveConflicts(device);
    else if (action === 'restart') {
      device.clockOffsetMs = random.nextInteger(-400, 400) * DAY_MS;
      await device.restartApp();
    }
  }
  return markersById;
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('three devices on a failing network, seed %i', (seed) => {
  let member, devices, markersById;

  beforeAll(async () => {
    member = await server.createMember();
    devices = await Promise.all([1, 2, 3].map(() => SimulatedDevice.create(server, member)));
    markersById = await runRandomSteps(devices, createSeededRandom(seed));
    for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
      for (const device of devices) {
        device.network = NETWORK.deliver;
        await device.syncDives();
        await resolveConflicts(device);
        await device.syncDives();
      }
    }
  });

  test('all devices hold the same synced dives', () => {
    const [first, ...others] = devices.map((device) =>
      [...markersById.keys()].map((id) => device.getDive(id)),
    );
    expect(first.map((dive) => dive.syncState)).toEqual(Array(MAX_DIVE_COUNT).fill('synced'));
    expect(others).toEqual([first, first]);
  });

  test('all devices hold every profile', async () => {
    for (const device of devices) {
      expect((await device.logbook.storage.readProfiles([...markersById.keys()])).size).toBe(
        MAX_DIVE_COUNT,
      );
    }
  });

  test('the devices order the dives as the server does', async () => {
    const { items } = await member.call(diveEndpoints.listDiveLogs, { query: {} });
    expect(devices[0].listDives().map((dive) => dive.id)).toEqual(
      items.map((dive) => dive.id).reverse(),
    );
  });

  test('no saved edit vanished', () => {
    for (const [id, markers] of markersById) {
      expect(splitMarkers(devices[0].getDive(id).fields.notes).sort()).toEqual(markers.toSorted());
    }
  });
});
