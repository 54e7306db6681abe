import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { insertSite } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addResort } from './addResort';
import { importFile } from './importFile';

const server = await startSuiteServer();
const { db, guest } = server;
const inputDirectory = await mkdtemp(join(tmpdir(), 'sumbi-import-'));
afterAll(() => rm(inputDirectory, { recursive: true }));

const SITE_TAGS = { sport: 'scuba_diving' };
const CENTRE_TAGS = { amenity: 'dive_centre' };

function buildFeature(properties: object, coordinates = [10, 40], id = `node/${randomUUID()}`) {
  return { type: 'Feature', id, properties, geometry: { type: 'Point', coordinates } };
}

async function importText(text: string) {
  const filePath = join(inputDirectory, 'places.geojson');
  await writeFile(filePath, text);
  return importFile(db, [filePath]);
}

const importFeatures = (...features: unknown[]) =>
  importText(JSON.stringify({ type: 'FeatureCollection', features }));
const renameFeature = (feature, name: string) => ({
  ...feature,
  properties: { ...feature.properties, name },
});
const readImportedRow = (table, feature) =>
  db.selectFrom(table).selectAll().where('sourceId', '=', feature.id).executeTakeFirstOrThrow();

describe('import', () => {
  test("stores a site's tags and the credit", async () => {
    const feature = buildFeature({
      ...SITE_TAGS,
      name: 'Grotta',
      'name:ja': '洞窟',
      'scuba_diving:maxdepth': '100 FT',
      'scuba_diving:difficulty': '1;2',
    });
    await importFeatures(feature);
    expect(await readImportedRow('sites', feature)).toMatchObject({
      name: 'Grotta',
      names: { ja: '洞窟' },
      lat: 40,
      lng: 10,
      maxDepthM: 30.48,
      difficulty: 'moderate',
      description: null,
      verifiedAt: null,
      credit: '© OpenStreetMap contributors, ODbL 1.0',
    });
  });

  test('makes a dive centre a directory entry that cannot be booked', async () => {
    const feature = buildFeature({
      ...CENTRE_TAGS,
      name: 'Sub Center',
      'scuba_diving:rental': 'yes',
    });
    await importFeatures(feature);
    const { id } = await readImportedRow('resorts', feature);
    expect(await guest.call(placeEndpoints.getResort, { params: { id } })).toMatchObject({
      isBookable: false,
      services: ['rental'],
    });
  });

  test('changes nothing when repeated', async () => {
    const features = [
      buildFeature({ ...SITE_TAGS, name: 'Secca' }),
      buildFeature({ ...CENTRE_TAGS, name: 'Blu' }),
    ];
    await importFeatures(...features);
    const report = await importFeatures(...features);
    expect(report.match(/0 added, 0 merged, 0 updated, 1 unchanged/g)).toHaveLength(2);
  });

  test('merges with a nearby site of the same name, filling only its unknown facts', async () => {
    const id = await insertSite(db, { name: 'SS Example', lat: 20, lng: 20, maxDepthM: 30 });
    const feature = buildFeature(
      {
        ...SITE_TAGS,
        name: 'Example wreck',
        'scuba_diving:maxdepth': '12',
        'scuba_diving:difficulty': '3',
      },
      [20.005, 20],
    );
    await importFeatures(feature);
    expect(await readImportedRow('sites', feature)).toMatchObject({
      id,
      name: 'SS Example',
      lng: 20,
      maxDepthM: 30,
      difficulty: 'advanced',
    });
  });

  test('does not merge with a distant site of the same name', async () => {
    await insertSite(db, { name: 'Shark Alley', lat: 21, lng: 21 });
    expect(
      await importFeatures(buildFeature({ ...SITE_TAGS, name: 'Shark Alley' }, [22, 21])),
    ).toContain('1 added, 0 merged');
  });

  test('does not merge with a private site', async () => {
    await insertSite(db, {
      name: 'Hidden Arch',
      lat: 22,
      lng: 22,
      ownerId: (await server.createMember()).id,
    });
    expect(
      await importFeatures(buildFeature({ ...SITE_TAGS, name: 'Hidden Arch' }, [22, 22])),
    ).toContain('1 added, 0 merged');
  });

  test('follows a change in the source', async () => {
    const feature = buildFeature({ ...SITE_TAGS, name: 'Old name' });
    await importFeatures(feature);
    await importFeatures(renameFeature(feature, 'New name'));
    expect((await readImportedRow('sites', feature)).name).toBe('New name');
  });

  test('leaves a confirmed site alone', async () => {
    const feature = buildFeature({ ...SITE_TAGS, name: 'Confirmed' });
    await importFeatures(feature);
    const moderator = await server.createMember({ isModerator: true });
    await moderator.call(placeEndpoints.verifySite, {
      params: await readImportedRow('sites', feature),
    });
    expect(await importFeatures(renameFeature(feature, 'Changed'))).toContain(
      '0 updated, 1 unchanged',
    );
  });

  test('leaves a claimed centre alone', async () => {
    const feature = buildFeature({ ...CENTRE_TAGS, name: 'Claimed' });
    await importFeatures(feature);
    const [resort, operator] = [
      await readImportedRow('resorts', feature),
      await server.createMember(),
    ];
    await db
      .insertInto('resortOperators')
      .values({ resortId: resort.id, userId: operator.id })
      .execute();
    expect(await importFeatures(renameFeature(feature, 'Changed'))).toContain(
      '0 updated, 1 unchanged',
    );
  });

  test('reports bad features and imports the rest', async () => {
    const report = await importFeatures(
      null,
      buildFeature({ ...SITE_TAGS, name: 'Off the map' }, [10, 95]),
      buildFeature({ ...SITE_TAGS, name: 'Nul\0' }),
      buildFeature({ amenity: 'cafe', name: 'Cafe' }),
      buildFeature({ ...SITE_TAGS, name: 'Valid' }),
    );
    expect(report).toMatch(/Feature 3: no valid name.*1 added.*Skipped features: 4/s);
  });

  test.each([
    ['{"type":"FeatureCollection","features":[', 'not valid JSON'],
    ['[]', 'not a GeoJSON FeatureCollection'],
    ['{"type":"FeatureCollection","features":[]}', 'no dive sites or dive centres'],
  ])('refuses %s', async (text, expectedMessage) => {
    await expect(importText(text)).rejects.toThrow(expectedMessage);
  });
});

describe('add-resort', async () => {
  const operator = await server.createMember();

  function runAddResort(overrides = {}) {
    const options = {
      name: 'Reef House',
      lat: '-8.27',
      lng: '115.59',
      'time-zone': 'Asia/Makassar',
      operator: operator.handle,
      ...overrides,
    };
    return addResort(
      db,
      Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
    );
  }

  test('prints the id of a bookable resort last', async () => {
    const id = (await runAddResort()).split('\n').at(-1);
    const { items } = await guest.call(placeEndpoints.listResorts, { query: {} });
    expect(items.find((resort) => resort.id === id)).toMatchObject({
      lat: -8.27,
      isBookable: true,
      operatorIds: [operator.id],
    });
  });

  test.each([
    [{ lat: '91' }, '--lat needs'],
    [{ lng: '' }, '--lng needs'],
    [{ 'time-zone': 'Asia/Atlantis' }, '--time-zone needs'],
    [{ operator: 'nobody' }, 'No member has the handle'],
    [{ colour: 'blue' }, 'Unknown option --colour'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    await expect(runAddResort(overrides)).rejects.toThrow(expectedMessage);
  });
});

describe('a species file that is not Unicode', () => {
  const filePath = join(inputDirectory, 'species.csv');
  // The name is 문어 in EUC-KR.
  beforeAll(() =>
    writeFile(filePath, 'scientificName,ko\nOctopus exemplum,\xb9\xae\xbe\xee\n', 'latin1'),
  );

  test('is refused with an example of each encoding', async () => {
    await expect(importFile(db, [filePath])).rejects.toThrow(/--encoding .*euc-kr \(문어\)/);
  });

  test('is imported with --encoding', async () => {
    await importFile(db, [filePath, '--encoding', 'euc-kr']);
    const species = db
      .selectFrom('species')
      .select('commonNames')
      .where('scientificName', '=', 'Octopus exemplum');
    expect(await species.execute()).toEqual([{ commonNames: { ko: '문어' } }]);
  });
});
