import type { Database } from '@sumbi/api/server/lib/database';

/** Inserts a block without ending the follows between the two members. */
export async function insertBlock(
  db: Database,
  blocker: { id: string },
  blocked: { id: string },
): Promise<void> {
  await db.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blocked.id }).execute();
}

/** Records a deletion request without ending the member's sessions or bookings. */
export async function markAwaitingDeletion(db: Database, member: { id: string }): Promise<void> {
  await db
    .updateTable('users')
    .set({ deletedRequestedAt: new Date() })
    .where('id', '=', member.id)
    .execute();
}
