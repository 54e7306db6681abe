import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@sumbi/dev/server/databases';
import { randomBytes } from 'node:crypto';

/** Creates an empty database on the development server and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const name = `sumbi_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
