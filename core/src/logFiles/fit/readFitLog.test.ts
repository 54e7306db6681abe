import { createFitFile, readLogContent } from '@sumbi/test/support/logFileFixtures';
import { expect, test } from 'vitest';

test("reads the session's summary, in local time", async () => {
  const { dives } = await readLogContent(createFitFile());
  expect(dives[0].fields).toMatchObject({
    date: '2024-03-15',
    entryTime: '09:30',
    utcOffsetMin: 780,
    durationSec: 2640,
    maxDepthM: 21.4,
    waterTempC: 14,
    lat: -45,
    lng: 90,
    tanks: [{ o2Percent: 32 }],
    computerModel: 'Suunto',
  });
});

test('ends a dive without a summary at the final surfacing', async () => {
  const { dives } = await readLogContent(createFitFile({ hasSummary: false }));
  expect(dives[0].fields).toMatchObject({ durationSec: 2700, maxDepthM: 21 });
});

test('reads a dive that has further FIT files chained to it', async () => {
  const chain = Buffer.concat([createFitFile(), createFitFile({ sport: 17 })]);
  expect(await readLogContent(chain)).toEqual(await readLogContent(createFitFile()));
});

test.each([
  [4223, 'Garmin Descent Mk3i'],
  [4132, 'Garmin Descent G1 Asia'],
  [4536, 'Garmin Fenix 8'],
])('names Garmin product %i %s', async (product, computerModel) => {
  const { dives } = await readLogContent(createFitFile({ manufacturer: 1, product }));
  expect(dives[0].fields.computerModel).toBe(computerModel);
});

test('reports another sport as not a dive', async () => {
  const logFile = await readLogContent(createFitFile({ sport: 17 }));
  expect(logFile).toMatchObject({ dives: [], problems: [{ code: 'not_a_dive' }] });
});

test('refuses a file whose checksum is wrong', async () => {
  const bytes = createFitFile();
  bytes[bytes.length - 4] ^= 1;
  await expect(readLogContent(bytes)).rejects.toMatchObject({ code: 'malformed' });
});
