import type { Schema } from '@sumbi/api/db/schema';
import type { Database } from '@sumbi/api/server/lib/database';
import type { Insertable } from 'kysely';

export async function insertSite(
  db: Database,
  values: Partial<Insertable<Schema['sites']>> = {},
): Promise<string> {
  const site = await db
    .insertInto('sites')
    .values({ name: 'Test Pinnacle', lat: 33.2, lng: 126.6, ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  return site.id;
}

export async function insertResort(
  db: Database,
  operatorIds: string[],
  values: Partial<Insertable<Schema['resorts']>> = {},
): Promise<string> {
  const resort = await db
    .insertInto('resorts')
    .values({ name: 'Test Divers', lat: 33.24, lng: 126.56, timeZone: 'Asia/Seoul', ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const userId of operatorIds) {
    await db.insertInto('resortOperators').values({ resortId: resort.id, userId }).execute();
  }
  return resort.id;
}
