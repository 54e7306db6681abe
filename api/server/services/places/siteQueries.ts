import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import { findDiveAreaId } from '@sumbi/core/places/diveAreas';
import type { Site } from '@sumbi/core/places/site';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { fetchPage, ID_ORDER, mapPage } from '../../lib/paging';

export const SITE_COLUMNS = [
  'id',
  'ownerId',
  'name',
  'names',
  'lat',
  'lng',
  'maxDepthM',
  'difficulty',
  'region',
  'timeZone',
  'description',
  'descriptions',
  'verifiedAt',
  'credit',
] as const;

type SiteRow = Pick<Selectable<Schema['sites']>, (typeof SITE_COLUMNS)[number]>;

export function convertSiteRow({ ownerId, ...row }: SiteRow): Site {
  return {
    ...row,
    kind: 'site',
    areaId: findDiveAreaId(row),
    isPrivate: ownerId !== null,
    isBookable: false,
  };
}

/** A catalogue site is visible to everyone, and a private site to its owner only. */
export function buildSiteVisibility(viewerId: string | null): RawBuilder<boolean> {
  return sql`(sites.owner_id IS NULL OR sites.owner_id = ${viewerId})`;
}

/** Throws `not_found` unless the viewer sees the site, and delays its deletion until commit. */
export async function lockVisibleSite(
  transaction: Database,
  siteId: string,
  viewerId: string | null,
): Promise<Site> {
  const row = await transaction
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', '=', siteId)
    .where(buildSiteVisibility(viewerId))
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return convertSiteRow(row);
}

/** Returns those of `siteIds` that name a catalogue site. */
export async function listCatalogueSiteIds(db: Database, siteIds: string[]): Promise<string[]> {
  if (siteIds.length === 0) return [];
  const sites = await db
    .selectFrom('sites')
    .select('id')
    .where(sql<boolean>`id = ANY(${siteIds})`)
    .where('ownerId', 'is', null)
    .execute();
  return sites.map((site) => site.id);
}

/** Returns `siteId` if it names a catalogue site, and null for a private or unknown one. */
export async function findCatalogueSiteId(
  db: Database,
  siteId: string | null,
): Promise<string | null> {
  const [catalogueSiteId = null] = await listCatalogueSiteIds(db, siteId ? [siteId] : []);
  return catalogueSiteId;
}

/** Loads the catalogue sites among `siteIds`. */
export async function loadCatalogueSites(db: Database, siteIds: string[]): Promise<Site[]> {
  const rows = await db
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where(sql<boolean>`id = ANY(${siteIds})`)
    .where('ownerId', 'is', null)
    .execute();
  return rows.map(convertSiteRow);
}

export async function listSites(
  db: Database,
  { status, ...pageQuery }: PageQuery & { status?: 'verified' | 'unverified' },
): Promise<Page<Site>> {
  let query = db.selectFrom('sites').select(SITE_COLUMNS).where('ownerId', 'is', null);
  if (status) query = query.where('verifiedAt', status === 'verified' ? 'is not' : 'is', null);
  return mapPage(await fetchPage(query, ID_ORDER, pageQuery, (row) => [row.id]), convertSiteRow);
}
