import { ApiError } from '@sumbi/core/contract/errors';
import type { ContentStatus } from '@sumbi/core/posts/post';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import type { Viewer } from '../../lib/viewer';
import { buildBlockCondition, type MemberIdOperand } from '../members/blockRule';

export type PostViewer = Pick<Viewer, 'id' | 'isModerator'>;

function buildAuthorPresence(tableAlias: string): RawBuilder<boolean> {
  return sql`${sql.table(tableAlias)}.author_id NOT IN (
    SELECT id FROM users WHERE deleted_requested_at IS NOT NULL)`;
}

/**
 * The visibility rule of every read, for a `posts` or `comments` row aliased as `tableAlias`: it is
 * active or the viewer's own, its author does not await deletion, and neither blocks the other.
 */
export function buildPostVisibility(
  tableAlias: string,
  viewerId: MemberIdOperand,
): RawBuilder<boolean> {
  const table = sql.table(tableAlias);
  return sql`((${table}.status = 'active' OR (${table}.author_id = ${viewerId}) IS TRUE)
    AND ${buildAuthorPresence(tableAlias)}
    AND NOT (${buildBlockCondition(viewerId, sql`${table}.author_id`)}))`;
}

/** The rule for opening one post by id. A moderator also opens hidden ones, to review them. */
export function buildPostAccess(
  tableAlias: string,
  viewer: PostViewer | null,
): RawBuilder<boolean> {
  return viewer?.isModerator
    ? buildAuthorPresence(tableAlias)
    : buildPostVisibility(tableAlias, viewer?.id ?? null);
}

export async function canViewPost(
  db: Database,
  postId: string,
  viewer: PostViewer | null,
): Promise<boolean> {
  const post = await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where(buildPostAccess('posts', viewer))
    .executeTakeFirst();
  return post !== undefined;
}

/** Throws `not_found` unless the member sees the post, and delays its deletion until commit. */
export async function lockVisiblePost(
  transaction: Database,
  postId: string,
  viewerId: string,
): Promise<{ authorId: string; status: ContentStatus }> {
  const post = await transaction
    .selectFrom('posts')
    .select(['authorId', 'status'])
    .where('id', '=', postId)
    .where(buildPostVisibility('posts', viewerId))
    .forKeyShare()
    .executeTakeFirst();
  if (!post) throw new ApiError('not_found');
  return post;
}

/** Hides or restores a post or comment. It sends no notification. */
export async function setContentStatus(
  db: Database,
  target: { type: 'post' | 'comment'; id: string },
  status: ContentStatus,
): Promise<void> {
  await db
    .updateTable(target.type === 'post' ? 'posts' : 'comments')
    .set({ status })
    .where('id', '=', target.id)
    .execute();
}
