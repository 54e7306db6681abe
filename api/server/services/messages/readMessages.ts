import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import { messageSequenceSchema, type Message } from '@sumbi/core/messages/endpoints';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor } from '../../lib/paging';
import { buildMemberVisibility } from '../members/memberVisibility';
import { selectMessage } from './selectMessage';
import { getInboxEntry } from './threadAccess';

export async function listMessages(
  db: Database,
  viewerId: string,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const cursorSequence = decodeCursor(cursor, messageSequenceSchema);
  await getInboxEntry(db, viewerId, threadId);
  let query = db
    .selectFrom('messages')
    .select(selectMessage().as('message'))
    .where('threadId', '=', threadId)
    .where(buildMemberVisibility('messages.senderId', viewerId))
    .orderBy('sequence', 'desc')
    .limit(limit + 1);
  if (cursorSequence !== null) query = query.where('sequence', '<', cursorSequence);
  const messages = (await query.execute()).map((row) => row.message);
  return buildPage(messages, limit, (message) => message.sequence);
}

/** The read position only moves forward. For a resort it moves for all of its staff. */
export async function markThreadRead(
  db: Database,
  viewerId: string,
  threadId: string,
  sequence = Infinity,
): Promise<void> {
  const { inboxId, lastSequence } = await getInboxEntry(db, viewerId, threadId);
  await db
    .updateTable('inboxEntries')
    .set({ readSequence: sql`greatest(read_sequence, ${Math.min(sequence, lastSequence)})` })
    .where('threadId', '=', threadId)
    .where('inboxId', '=', inboxId)
    .execute();
  if (sequence < lastSequence) return;
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('refId', '=', threadId)
    .where('userId', '=', viewerId)
    .where('kind', '=', 'message')
    .execute();
}
