import type { PlaceKind, RatingSummary } from '@sumbi/core/places/place';
import type { MonthlyAverage, SiteDetail } from '@sumbi/core/places/site';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { buildPostVisibility } from '../posts/visibility';

type SiteConditions = SiteDetail['conditions'];

/** Selects the rating of the enclosing query's site or resort, from the reviews that the viewer sees. */
export function selectRatingSummary(
  kind: PlaceKind,
  viewerId: string | null,
): RawBuilder<RatingSummary> {
  const placeCondition =
    kind === 'site' ? sql`posts.site_id = sites.id` : sql`posts.resort_id = resorts.id`;
  return sql`(
    SELECT json_build_object('average', round(avg(rating), 2), 'count', count(*)) FROM posts
    WHERE ${placeCondition} AND type = 'review' AND ${buildPostVisibility('posts', viewerId)})`;
}

/** Averages the dive facts of visible posts by the month of the dive. Private logs are never read. */
export async function getSiteConditions(
  db: Database,
  siteId: string,
  viewerId: string | null,
): Promise<SiteConditions> {
  const { rows } = await sql<MonthlyAverage & { fact: keyof SiteConditions }>`
    SELECT fact, substr(dive_facts ->> 'date', 6, 2)::integer AS month,
      round(avg((dive_facts ->> fact)::numeric), 1)::float8 AS average, count(*) AS count
    FROM posts CROSS JOIN unnest(ARRAY['waterTempC', 'visibilityM']) AS fact
    WHERE site_id = ${siteId}
      AND dive_facts ->> 'date' IS NOT NULL AND dive_facts ->> fact IS NOT NULL
      AND ${buildPostVisibility('posts', viewerId)}
    GROUP BY fact, month ORDER BY month`.execute(db);

  const conditions: SiteConditions = { waterTempC: [], visibilityM: [] };
  for (const { fact, ...monthlyAverage } of rows) conditions[fact].push(monthlyAverage);
  return conditions;
}
