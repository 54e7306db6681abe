import { withConnection } from '@sumbi/api/server/lib/databaseConnection';
import { hasSampleMarker, SAMPLE_MARKER_SCHEMA } from '@sumbi/api/server/lib/sampleMarker';
import { SetupError } from '@sumbi/api/server/lib/settings';
import type pg from 'pg';

async function hasMembers(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query(`SELECT to_regclass('public.users') AS "table"`);
  if (rows[0].table === null) return false;
  return (await client.query('SELECT FROM users LIMIT 1')).rowCount === 1;
}

/**
 * Marks the database as a development database, which `npm start` refuses. Returns whether it still
 * needs the sample content. A database with members and no marker is refused.
 */
export async function claimSampleDatabase(databaseUrl: string): Promise<boolean> {
  return withConnection(databaseUrl, async (client) => {
    if (!(await hasMembers(client))) {
      await client.query(`CREATE SCHEMA IF NOT EXISTS ${SAMPLE_MARKER_SCHEMA}`);
      return true;
    }
    if (await hasSampleMarker(client)) return false;
    throw new SetupError(
      `Database "${client.database}" has real members, so test logins must not be added to it. Set DATABASE_URL to another database name.`,
    );
  });
}
