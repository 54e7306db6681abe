import type { Message } from '@sumbi/core/messages/endpoints';
import type { Database } from '../../lib/database';
import { publishEvent } from '../realtime/publishEvent';

/** Hides or restores a message, and tells the devices of its thread to drop their cached copy. */
export async function setMessageStatus(
  transaction: Database,
  messageId: string,
  status: Message['status'],
): Promise<void> {
  const { threadId } = await transaction
    .updateTable('messages')
    .set({ status })
    .where('id', '=', messageId)
    .returning('threadId')
    .executeTakeFirstOrThrow();
  const readers = await transaction
    .selectFrom('inboxEntries')
    .leftJoin('resortOperators', 'resortOperators.resortId', 'inboxEntries.resortId')
    .select((eb) => eb.fn.coalesce('resortOperators.userId', 'inboxEntries.inboxId').as('id'))
    .where('threadId', '=', threadId)
    .execute();
  const readerIds = readers.map((reader) => reader.id);
  await publishEvent(transaction, readerIds, { type: 'message.updated', threadId, messageId });
}
