import { sql, type Expression, type RawBuilder } from 'kysely';
import { acquireNamedLock } from '../../lib/concurrency';
import type { Database } from '../../lib/database';

/** A member's id as a value or as an SQL expression. Null is a guest. */
export type MemberIdOperand = string | null | Expression<unknown>;

/** An SQL condition that holds when either member has blocked the other. */
export function buildBlockCondition(
  firstId: MemberIdOperand,
  secondId: MemberIdOperand,
): RawBuilder<boolean> {
  return sql`${secondId}::uuid IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${firstId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${firstId})`;
}

/** Serializes transactions on two members, so that a follow cannot commit past a block. */
export async function lockMemberPair(
  transaction: Database,
  firstId: string,
  secondId: string,
): Promise<void> {
  await acquireNamedLock(transaction, [firstId, secondId].sort().join());
}
