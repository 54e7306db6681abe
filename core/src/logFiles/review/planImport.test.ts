import { createExportedLog } from '@sumbi/dev/tools/createExportedLog';
import { readLogContent, readLogFixture } from '@sumbi/test/support/logFileFixtures';
import { describe, expect, test } from 'vitest';
import { diveFieldsSchema } from '../../dives/dive';
import { writeBackup, writeCsv, writeUddf } from '../formats';
import { checkDive } from './checkDive';
import { removeFillValues } from './mergeFields';
import { suggestNumbering } from './numbering';
import { planImport } from './planImport';
import { applySiteLinks, createSiteFinder, suggestSiteLinks } from './siteLinks';

const NOW = new Date('2025-01-01T00:00:00Z');
const FIELDS = diveFieldsSchema.parse({
  date: '2024-03-15',
  entryTime: '09:30',
  bottomMin: 45,
  maxDepthM: 18,
});
const TYPED_TANK = { sizeL: 12, o2Percent: 32, hePercent: null, startBar: null, endBar: null };
const RECORDED_TANK = { sizeL: null, o2Percent: 21, hePercent: 0, startBar: 200, endBar: 60 };
const PROFILE = { timeSec: [0, 60], depthM: [0, 18], tempC: null, pressureBar: null };

function checkDives(dives, sourceId = 'file') {
  return dives.map((dive, index) => ({
    ...dive,
    ...checkDive(dive.fields, NOW),
    key: `${sourceId}:${index}`,
    sourceId,
  }));
}

function buildFile(...dives) {
  return checkDives(
    dives.map(({ profile = null, diveNo = null, ...fields }) => ({
      fields: { ...FIELDS, ...fields },
      profile,
      diveNo,
      problems: [],
    })),
  );
}

function buildLog(...dives) {
  return dives.map((fields, index) => ({
    id: `logged-${index}`,
    fields: { ...FIELDS, ...fields },
    sampleCount: 0,
  }));
}

function listOutcomes({ entries }) {
  return entries.map(({ action, match }) => (match ? `${action} ${match.kind}` : action));
}

describe('matching', () => {
  test.each([
    ['the same values', {}, 'skip duplicate'],
    ['a depth that was repaired on the first import', { maxDepthM: 400 }, 'skip duplicate'],
    ['a copy with a profile', { profile: PROFILE }, 'merge duplicate'],
    [
      'a second computer',
      { entryTime: '09:32', maxDepthM: 18.4, waterTempC: 20 },
      'merge secondComputer',
    ],
    ['a clock in another time zone', { entryTime: '08:31', maxDepthM: 18.2 }, 'add similar'],
    ['the same values without a time', { entryTime: null }, 'skip duplicate'],
    ['the next dive', { entryTime: '11:10' }, 'add'],
    ['the next day', { date: '2024-03-16' }, 'add'],
    ['a dive over the depth limit', { entryTime: '14:00', maxDepthM: 400 }, 'repair'],
  ])('judges %s', async (_name, fields, expectedOutcome) => {
    expect(listOutcomes(await planImport(buildFile(fields), buildLog({})))).toEqual([
      expectedOutcome,
    ]);
  });

  test('finds a second computer across midnight, within one file', async () => {
    const file = buildFile(
      { entryTime: '23:59', computerModel: 'A' },
      { date: '2024-03-16', entryTime: '00:01', computerModel: 'B' },
    );
    expect(listOutcomes(await planImport(file, []))).toEqual(['add', 'skip secondComputer']);
  });

  test('matches identical untimed dives one to one', async () => {
    const untimed = { entryTime: null };
    const plan = await planImport(buildFile(untimed, untimed, untimed), buildLog(untimed));
    expect(listOutcomes(plan)).toEqual(['skip duplicate', 'add', 'add']);
  });

  test('keeps both records when the diver says so', async () => {
    const plan = await planImport(buildFile({}), buildLog({}), { 'file:0': 'add' });
    expect(plan.additions).toHaveLength(1);
  });
});

describe('merging', () => {
  test('fills blanks and overwrites nothing', async () => {
    const file = buildFile({
      maxDepthM: 18.1,
      notes: 'From the file',
      waterTempC: 20,
      profile: PROFILE,
    });
    const plan = await planImport(file, buildLog({ notes: 'Mine' }));
    expect(plan.merges).toEqual([
      {
        id: 'logged-0',
        fields: { ...FIELDS, notes: 'Mine', waterTempC: 20 },
        fillValues: { waterTempC: 20 },
        previousTanks: [],
        profile: PROFILE,
      },
    ]);
  });

  test('adds pressures to a single tank and keeps its gas', async () => {
    const file = buildFile({ tanks: [RECORDED_TANK], profile: PROFILE });
    const { merges } = await planImport(file, buildLog({ tanks: [TYPED_TANK] }));
    expect(merges[0].fields.tanks).toEqual([{ ...TYPED_TANK, startBar: 200, endBar: 60 }]);
  });

  test('leaves several tanks unchanged', async () => {
    const file = buildFile({ tanks: [RECORDED_TANK], profile: PROFILE });
    const { merges } = await planImport(file, buildLog({ tanks: [TYPED_TANK, TYPED_TANK] }));
    expect(merges[0].fields.tanks).toEqual([TYPED_TANK, TYPED_TANK]);
  });

  test('is reverted to no tanks if the receipt has no previousTanks', () => {
    const tanks = [RECORDED_TANK];
    expect(removeFillValues({ ...FIELDS, tanks }, { tanks })).toEqual(FIELDS);
  });

  test('is reverted except where the diver has edited since', () => {
    const edited = { ...FIELDS, waterTempC: 20, suit: 'Drysuit', notes: 'Later' };
    expect(removeFillValues(edited, { waterTempC: 20, suit: 'Wetsuit' })).toEqual({
      ...edited,
      waterTempC: null,
    });
  });
});

describe.each(['jeju.ssrf', 'palau.uddf', 'sheet.csv', 'backup-v1.json'])(
  'after an import of %s',
  (name) => {
    const csvFormat = {
      units: 'imperial',
      getFieldLabel: String,
      getDiveTypeLabel: String,
      getCurrentLabel: String,
    };
    const planContent = async (content, log) =>
      planImport(checkDives((await readLogContent(content)).dives), log);

    test.each([
      ['the same file', async () => readLogFixture(name)],
      ['our UDDF export', async (log) => (await writeUddf(log)).join('')],
      ['our CSV export', (log) => writeCsv(log, csvFormat)],
      ['our backup', async (log) => (await writeBackup(log)).join('')],
    ])('importing %s changes nothing', async (_source, writeContent) => {
      const { additions } = await planContent(readLogFixture(name), []);
      const log = additions.map(({ fields, profile }, index) => ({
        id: `logged-${index}`,
        fields,
        sampleCount: profile?.timeSec.length ?? 0,
      }));
      const plan = await planContent(await writeContent(createExportedLog(additions)), log);
      expect(listOutcomes(plan)).toEqual(additions.map(() => 'skip duplicate'));
    });
  },
);

test('a check reports a missing value, a broken limit and a future date together', () => {
  const { issues } = checkDive(
    { ...FIELDS, date: '2030-01-01', bottomMin: null, maxDepthM: 400 },
    NOW,
  );
  expect(issues).toMatchObject([
    { path: ['bottomMin'], message: 'required' },
    { path: ['maxDepthM'], code: 'too_big' },
    { path: ['date'], message: 'date_in_future' },
  ]);
});

describe('numbering', () => {
  const buildNumberedFile = (...numbers) =>
    buildFile(...numbers.map((diveNo, index) => ({ diveNo, date: `2024-04-0${index + 1}` })));

  test('dives 598 to 600 keep their numbers in an empty log, and the next is 601', () => {
    expect(suggestNumbering(buildNumberedFile(598, 599, 600), [])).toEqual({
      earlierDiveCount: 597,
      keptDiveNo: 600,
      nextDiveNo: 601,
    });
  });

  test("ignores a newer computer's lower count", () => {
    expect(suggestNumbering(buildNumberedFile(600, 31), [])).toMatchObject({
      keptDiveNo: 600,
      nextDiveNo: 602,
    });
  });

  test('counts logged dives before and after the imported ones', () => {
    const log = buildLog({ date: '2024-01-01' }, { date: '2024-12-01' });
    expect(suggestNumbering(buildNumberedFile(600), log)).toMatchObject({
      earlierDiveCount: 598,
      nextDiveNo: 602,
    });
  });

  test("is not offered when the log is longer than the file's numbers", () => {
    expect(suggestNumbering(buildNumberedFile(1), buildLog({}))).toBeNull();
  });
});

describe('site links', () => {
  const findSite = createSiteFinder([
    { id: 'munseom', name: 'Munseom', names: { ko: '문섬' }, lat: 33.226, lng: 126.565 },
    { id: 'neighbour', name: 'Neighbour', names: {}, lat: 33.236, lng: 126.565 },
  ]);

  test.each([
    ['a position 100 m away', { lat: 33.227, lng: 126.565 }, [['munseom', true]]],
    [
      'the name against a closer site',
      { placeName: '문섬', lat: 33.235, lng: 126.565 },
      [['munseom', true]],
    ],
    ['only the name', { placeName: 'MUNSEOM' }, [['munseom', false]]],
    ['the name in another sea', { placeName: 'Munseom', lat: 7, lng: 134 }, []],
    ['a position 2 km away', { lat: 33.208, lng: 126.565 }, []],
  ])('judges %s', async (_name, fields, expectedLinks) => {
    const links = await suggestSiteLinks(buildLog(fields), findSite);
    expect(links.map(({ site, isNearby }) => [site.id, isNearby])).toEqual(expectedLinks);
  });

  test("gives a nameless dive the site's name", async () => {
    const dives = buildLog({ lat: 33.227, lng: 126.565 });
    const [{ fields }] = applySiteLinks(dives, await suggestSiteLinks(dives, findSite));
    expect(fields).toMatchObject({ siteId: 'munseom', placeName: 'Munseom', lat: 33.227 });
  });
});
