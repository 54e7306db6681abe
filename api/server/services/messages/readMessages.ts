import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import { messageSequenceSchema, type Message } from '@sumbi/core/messages/endpoints';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, type PageOrder } from '../../lib/paging';
import { buildMemberVisibility } from '../members/memberVisibility';
import { selectMessage } from './selectMessage';
import { getInboxEntry } from './threadAccess';

const MESSAGE_ORDER: PageOrder = {
  columns: ['sequence'],
  direction: 'desc',
  keySchema: z.tuple([messageSequenceSchema]),
};

export async function listMessages(
  db: Database,
  viewerId: string,
  threadId: string,
  pageQuery: PageQuery,
): Promise<Page<Message>> {
  await getInboxEntry(db, viewerId, threadId);
  const query = db
    .selectFrom('messages')
    .select(selectMessage().as('message'))
    .where('threadId', '=', threadId)
    .where(buildMemberVisibility('messages.senderId', viewerId));
  const page = await fetchPage(query, MESSAGE_ORDER, pageQuery, (row) => [row.message.sequence]);
  return mapPage(page, (row) => row.message);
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
