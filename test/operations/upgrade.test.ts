import { createDatabase, createPool } from '@sumbi/api/server/lib/database';
import { createLogger } from '@sumbi/api/server/lib/logger';
import { applyMigrations } from '@sumbi/api/server/lib/migrations';
import { MIGRATIONS_DIRECTORY } from '@sumbi/api/server/paths';
import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { createApiCaller } from '@sumbi/dev/server/apiCaller';
import { dropDatabase } from '@sumbi/dev/server/databases';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import recording from '../fixtures/releases/1.0/recording.json';
import { TEST_PASSWORD } from '../support/accountFixtures';
import { startSuiteServer } from '../support/apiSuite';
import { createTestImage, downloadMedia } from '../support/mediaFixtures';
import { createTestDatabase } from '../support/testDatabase';

const RELEASE_ROWS = new URL('../fixtures/releases/1.0/rows.sql', import.meta.url);
const recordedUser = recording.responses['/me'];

/** Creates a database with the schema of the release and the rows that it wrote. */
async function createReleaseDatabase() {
  const databaseUrl = await createTestDatabase();
  afterAll(() => dropDatabase(databaseUrl));
  const pool = createPool(databaseUrl, createLogger('error'));
  await applyMigrations(createDatabase(pool), MIGRATIONS_DIRECTORY, recording.lastMigration);
  await pool.query(await readFile(RELEASE_ROWS, 'utf8'));
  await pool.end();
  return databaseUrl;
}

// Starting the server applies every later migration.
const server = await startSuiteServer({
  environment: { DATABASE_URL: await createReleaseDatabase() },
  services: { clock: { now: () => new Date(recording.recordedAt) } },
});
const { accessToken } = await server.guest.call(allEndpoints.signIn, {
  body: { email: recordedUser.email, password: TEST_PASSWORD },
});
const member = createApiCaller(server.origin, () => accessToken);

describe('a database of release 1.0', () => {
  test.each(Object.entries(recording.responses))(
    'answers %s with every recorded value',
    async (path, recorded) => {
      expect(await (await member.fetch(path)).json()).toMatchObject(recorded);
    },
  );

  test('keeps its sessions', async () => {
    const body = { refreshToken: recording.refreshToken };
    const { user } = await server.guest.call(allEndpoints.refreshSession, { body });
    expect(user.id).toBe(recordedUser.id);
  });

  test('keeps its guide bookmarks', async () => {
    const { items } = await member.call(allEndpoints.listGuides, { query: { limit: 200 } });
    expect(items.filter((guide) => guide.bookmarked)).toMatchObject([
      { slug: recording.bookmarkedSlug },
    ]);
  });

  test('finds its media files', async () => {
    const image = await createTestImage();
    const path = join(server.environment.MEDIA_DIR, recording.avatarFile);
    await mkdir(dirname(path));
    await writeFile(path, image);
    expect(await downloadMedia(member, recordedUser.avatarKey)).toEqual(image);
  });
});
