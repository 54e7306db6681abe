import { v5 as createNameBasedUuid } from 'uuid';
import { STARTER_SITES } from '../../../content/sites/allSites';
import type { Database } from '../../lib/database';

// Changing this value would duplicate every starter site in existing databases.
const STARTER_SITE_NAMESPACE = '6f1c0d3e-52b7-4c8a-9d41-7a0e5b2c8f19';

/** Returns the id of a starter site, which is the same in every database. */
export function getStarterSiteId(slug: string): string {
  return createNameBasedUuid(slug, STARTER_SITE_NAMESPACE);
}

/** Inserts the starter sites that are missing. Existing rows keep their corrections. */
export async function loadStarterSites(db: Database): Promise<void> {
  const rows = STARTER_SITES.map(({ slug, facts, names, descriptions, region, timeZone }) => ({
    ...facts,
    region,
    timeZone,
    id: getStarterSiteId(slug),
    name: names.en,
    names: JSON.stringify(names),
    description: descriptions.en,
    descriptions: JSON.stringify(descriptions),
  }));
  await db
    .insertInto('sites')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}
