import type pg from 'pg';

/** The schema whose presence marks a database that holds sample content and test logins. */
export const SAMPLE_MARKER_SCHEMA = 'sample_content_marker';

export async function hasSampleMarker(client: pg.Client | pg.Pool): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM pg_namespace WHERE nspname = $1', [
    SAMPLE_MARKER_SCHEMA,
  ]);
  return rowCount === 1;
}
