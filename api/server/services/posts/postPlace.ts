import { ApiError } from '@sumbi/core/contract/errors';
import type { PostContent } from '@sumbi/core/posts/post';
import type { Database } from '../../lib/database';
import { buildSiteVisibility } from '../places/siteQueries';
import { isOperator } from '../resorts/operators';

type PlaceColumns = Pick<PostContent, 'siteId' | 'resortId' | 'placeName'>;

/**
 * Checks the place of a post and returns the columns to store. The author's private site becomes a
 * plain name, so that no read can reach its position.
 */
export async function resolvePostPlace(
  db: Database,
  authorId: string,
  { type, siteId, resortId, placeName }: PostContent,
): Promise<PlaceColumns> {
  if (siteId) {
    const site = await db
      .selectFrom('sites')
      .select(['name', 'ownerId'])
      .where('id', '=', siteId)
      .where(buildSiteVisibility(authorId))
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('post_place_unavailable'));
    if (site.ownerId) return { siteId: null, resortId: null, placeName: site.name };
  }
  if (resortId) {
    await db
      .selectFrom('resorts')
      .select('id')
      .where('id', '=', resortId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('post_place_unavailable'));
    if (type === 'review' && (await isOperator(db, resortId, authorId))) {
      throw new ApiError('own_resort_review');
    }
  }
  return { siteId, resortId, placeName: siteId || resortId ? null : placeName };
}
