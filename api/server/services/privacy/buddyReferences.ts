import { convertToBuddyFields, listBuddies } from '@sumbi/core/dives/buddies';
import { MAX_TRACKED_EDIT_IDS } from '@sumbi/core/dives/sync';
import { issueUpdatedAt } from '@sumbi/core/dives/writeDecision';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { lockLogbook, reserveChangeNumbers } from '../dives/logbookLock';

function buildBuddyCondition(buddyId: string): RawBuilder<boolean> {
  return sql`(fields ->> 'buddyUserId' = ${buddyId}
    OR fields -> 'otherBuddies' @> ${JSON.stringify([{ userId: buddyId }])})`;
}

async function removeBuddyFromLogbook(
  transaction: Database,
  ownerId: string,
  buddyId: string,
  now: Date,
): Promise<void> {
  await lockLogbook(transaction, ownerId);
  const dives = await transaction
    .selectFrom('diveLogs')
    .select(['id', 'fields', 'editIds', 'updatedAt'])
    .where('ownerId', '=', ownerId)
    .where(buildBuddyCondition(buddyId))
    .$narrowType<{ fields: NotNull }>()
    .execute();
  const firstChangeNo = await reserveChangeNumbers(transaction, ownerId, dives.length, now);
  for (const [index, { id, fields, editIds, updatedAt }] of dives.entries()) {
    const remainingBuddies = listBuddies(fields).filter((buddy) => buddy.userId !== buddyId);
    await transaction
      .updateTable('diveLogs')
      .set({
        fields: JSON.stringify({ ...fields, ...convertToBuddyFields(remainingBuddies) }),
        editIds: [randomUUID(), ...editIds].slice(0, MAX_TRACKED_EDIT_IDS),
        updatedAt: issueUpdatedAt(updatedAt, now),
        changeNo: firstChangeNo + index,
      })
      .where('id', '=', id)
      .execute();
  }
}

/**
 * Removes the member's id and name from the dives that tag them. Each dive gets a new version, so
 * that its owner's devices pull the change and a stale device cannot silently undo it.
 */
export async function removeBuddyReferences(
  { db, clock }: ServerContext,
  buddyId: string,
): Promise<void> {
  const owners = await db
    .selectFrom('diveLogs')
    .select('ownerId')
    .distinct()
    .where(buildBuddyCondition(buddyId))
    .execute();
  for (const { ownerId } of owners) {
    await db
      .transaction()
      .execute((transaction) => removeBuddyFromLogbook(transaction, ownerId, buddyId, clock.now()));
  }
}
