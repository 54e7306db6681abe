import { ApiError } from '@sumbi/core/contract/errors';
import { placeSummarySchema } from '@sumbi/core/places/place';
import type { ResortDetail } from '@sumbi/core/places/resort';
import type { SiteDetail } from '@sumbi/core/places/site';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { buildDistanceKm, buildRadiusCondition } from './geography';
import { getSiteConditions, selectRatingSummary } from './postStatistics';
import { convertResortRow, selectResorts } from './resortQueries';
import { buildSiteVisibility, convertSiteRow, SITE_COLUMNS } from './siteQueries';

const NEARBY_RADIUS_KM = 80;
const MAX_NEARBY_RESORTS = 4;
const MAX_NEARBY_SITES = 6;

export async function getSiteDetail(
  db: Database,
  siteId: string,
  viewerId: string | null,
): Promise<SiteDetail> {
  const row = await db
    .selectFrom('sites')
    .select([
      ...SITE_COLUMNS,
      selectRatingSummary('site', viewerId).as('rating'),
      sql<boolean>`EXISTS (
        SELECT FROM site_proposals
        WHERE site_id = sites.id AND proposer_id = ${viewerId} AND state = 'open')`.as(
        'hasOpenProposal',
      ),
    ])
    .where('id', '=', siteId)
    .where(buildSiteVisibility(viewerId))
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found');

  const { rating, hasOpenProposal, ...site } = row;
  const [conditions, resortRows] = await Promise.all([
    getSiteConditions(db, siteId, viewerId),
    selectResorts(db)
      .select(selectRatingSummary('resort', viewerId).as('rating'))
      .where(buildRadiusCondition(site, NEARBY_RADIUS_KM))
      .orderBy(buildDistanceKm(site))
      .limit(MAX_NEARBY_RESORTS)
      .execute(),
  ]);
  const nearbyResorts = resortRows.map(convertResortRow);
  return { ...convertSiteRow(site), rating, hasOpenProposal, conditions, nearbyResorts };
}

export async function getResortDetail(
  db: Database,
  resortId: string,
  viewerId: string | null,
): Promise<ResortDetail> {
  const resort = await selectResorts(db)
    .select(selectRatingSummary('resort', viewerId).as('rating'))
    .where('id', '=', resortId)
    .executeTakeFirst();
  if (!resort) throw new ApiError('not_found');

  const siteRows = await db
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('ownerId', 'is', null)
    .where(buildRadiusCondition(resort, NEARBY_RADIUS_KM))
    .orderBy(buildDistanceKm(resort))
    .limit(MAX_NEARBY_SITES)
    .execute();
  const nearbySites = siteRows.map((row) => placeSummarySchema.parse(convertSiteRow(row)));
  return { ...convertResortRow(resort), nearbySites };
}
