import type { Database } from '@sumbi/api/server/lib/database';
import { loadCatalogueSites } from '@sumbi/api/server/services/places/siteQueries';
import { getStarterSiteId } from '@sumbi/api/server/services/places/starterSites';
import type { Site } from '@sumbi/core/places/site';

/**
 * Invented resorts. `operator` runs `jeju`, `umi` runs `kerama`, `marco` runs `moalboal` and
 * `doyun` runs `goseong`. `bomok` is a directory entry without an operator.
 */
export const SAMPLE_RESORT_IDS = {
  jeju: '5a3b1e00-0000-4000-8000-000000000001',
  kerama: '5a3b1e00-0000-4000-8000-000000000002',
  moalboal: '5a3b1e00-0000-4000-8000-000000000003',
  goseong: '5a3b1e00-0000-4000-8000-000000000004',
  bomok: '5a3b1e00-0000-4000-8000-000000000005',
};

/** A private site of `diver`. */
export const SAMPLE_PRIVATE_SITE_ID = '5a3b1e00-0000-4000-8000-000000000101';

/** Returns a starter site by its slug in api/content/sites. */
export async function getSampleSite(db: Database, slug: string): Promise<Site> {
  const [site] = await loadCatalogueSites(db, [getStarterSiteId(slug)]);
  if (!site) throw new Error(`No starter site has the slug "${slug}"`);
  return site;
}
