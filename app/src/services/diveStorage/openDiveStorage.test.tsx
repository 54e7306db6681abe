import { randomUUID } from 'expo-crypto';
import { openDiveStorage } from './openDiveStorage';

const PROFILE = { timeSec: [0, 60], depthM: [0, 18], tempC: null, pressureBar: null };

function createDives(count) {
  return new Map(
    Array.from({ length: count }, (_, index) => [
      `dive-${index}`,
      { id: `dive-${index}`, notes: "문섬's wall" },
    ]),
  );
}

test('dives, profiles and the cursor are read back', async () => {
  const changes = {
    dives: createDives(250),
    profiles: new Map([['dive-0', PROFILE]]),
    cursor: 'MTI',
  };
  const storage = await openDiveStorage(randomUUID());
  await storage.updateDives([], () => changes);

  expect(await storage.readAllDives()).toEqual([...changes.dives.values()]);
  expect(await storage.readProfiles(['dive-0', 'dive-1'])).toEqual(changes.profiles);
  expect(await storage.readCursor()).toBe('MTI');
});

test('a null value removes the dive', async () => {
  const storage = await openDiveStorage(randomUUID());
  await storage.updateDives([], () => ({ dives: createDives(2) }));
  await storage.updateDives([], () => ({ dives: new Map([['dive-0', null]]) }));
  expect(await storage.readAllDives()).toMatchObject([{ id: 'dive-1' }]);
});

test('a transaction that fails midway writes nothing', async () => {
  const storage = await openDiveStorage(randomUUID());
  const unserializableProfiles = new Map([['dive-0', { timeSec: [1n] }]]);
  await expect(
    storage.updateDives([], () => ({ dives: createDives(2), profiles: unserializableProfiles })),
  ).rejects.toThrow();
  expect(await storage.readAllDives()).toEqual([]);
});

test("another account's database is separate", async () => {
  await (await openDiveStorage(randomUUID())).updateDives([], () => ({ dives: createDives(1) }));
  expect(await (await openDiveStorage(randomUUID())).readAllDives()).toEqual([]);
});

test('opening an account again reuses its storage', async () => {
  const userId = randomUUID();
  expect(await openDiveStorage(userId)).toBe(await openDiveStorage(userId));
});
