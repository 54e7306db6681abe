import { ApiError } from '@sumbi/core/contract/errors';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';
import { buildBlockCondition } from './blockRule';

/**
 * An SQL condition that holds unless the member in `idColumn` awaits deletion or is in a block with
 * the viewer. It holds for a null id.
 */
export function buildMemberVisibility(
  idColumn: string,
  viewerId: string | null,
): RawBuilder<boolean> {
  const memberId = sql.ref(idColumn);
  const awaitsDeletion = sql`${memberId} IN (
    SELECT id FROM users WHERE deleted_requested_at IS NOT NULL)`;
  const isBlocked = viewerId ? buildBlockCondition(viewerId, memberId) : sql`false`;
  return sql`((${awaitsDeletion} OR ${isBlocked}) IS NOT TRUE)`;
}

/** Whether the member exists and does not await deletion. */
export async function isActiveMember(db: Database, memberId: string): Promise<boolean> {
  const member = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', memberId)
    .where('deletedRequestedAt', 'is', null)
    .executeTakeFirst();
  return member !== undefined;
}

/** Throws unless `memberId` is another member whom the viewer may follow or message. */
export async function assertMemberReachable(
  db: Database,
  viewerId: string,
  memberId: string,
): Promise<void> {
  if (memberId === viewerId) throw new ApiError('target_is_self');
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', memberId)
    .where(buildMemberVisibility('users.id', viewerId))
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
