import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { importSpeciesCsv } from './importSpecies';

const server = await startSuiteServer();

async function listSpecies() {
  return (await server.guest.call(marineLifeEndpoints.listSpecies, { query: { limit: 1000 } }))
    .items;
}

describe('species', () => {
  test('at least 100 starter species are named in four languages', async () => {
    const fullyNamed = (await listSpecies()).filter(
      (species) => Object.keys(species.commonNames).length === 4,
    );
    expect(fullyNamed.length).toBeGreaterThanOrEqual(100);
  });

  test('a repeated import adds new species once and keeps existing names', async () => {
    const csv = 'scientificName,en,regions\nMola mola,Headfish,Arctic\nMola tecta,Hoodwinker,\n';
    await importSpeciesCsv(server.db, csv, 'Example Survey');
    await importSpeciesCsv(server.db, csv, 'Example Survey');
    expect(
      (await listSpecies()).filter((species) => species.scientificName.startsWith('Mola ')),
    ).toMatchObject([
      { commonNames: { en: 'Ocean sunfish' }, regions: expect.arrayContaining(['arctic']) },
      { commonNames: { en: 'Hoodwinker' }, credit: 'Example Survey' },
    ]);
  });
});

describe('an observation', async () => {
  const owner = await server.createMember();
  const stranger = await server.createMember();
  const params = { id: randomUUID() };
  const body = {
    candidateLabel: 'Tiny goby',
    photoKey: (await uploadTestImage(owner)).key,
    observedAt: '2026-03-01T07:30:00+09:00',
  };
  const observation = await owner.call(marineLifeEndpoints.putObservation, { params, body });

  test('keeps its local date and offset', () => {
    expect(observation.observedAt).toBe('2026-03-01T07:30:00+09:00');
  });

  test('is not listed for another member', async () => {
    expect(
      (await stranger.call(marineLifeEndpoints.listObservations, { query: {} })).items,
    ).toEqual([]);
  });

  test.each(['getObservation', 'deleteObservation'])(
    '%s answers 404 to another member',
    async (operation) => {
      await expect(stranger.call(marineLifeEndpoints[operation], { params })).rejects.toMatchObject(
        { status: 404 },
      );
    },
  );

  test('cannot be overwritten by another member', async () => {
    const strangerBody = { ...body, photoKey: (await uploadTestImage(stranger)).key };
    await expect(
      stranger.call(marineLifeEndpoints.putObservation, { params, body: strangerBody }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('has a photo that only its owner can read', async () => {
    const responses = await Promise.all(
      [owner, stranger, server.guest].map((caller) => caller.fetch(`/media/${body.photoKey}`)),
    );
    expect(responses.map((response) => response.ok)).toEqual([true, false, false]);
  });
});
