import { ApiError } from '@sumbi/core/contract/errors';
import type { Message, MessageInput } from '@sumbi/core/messages/endpoints';
import { sql } from 'kysely';
import type { ServerContext } from '../../lib/context';
import { isUniqueViolation, type Database } from '../../lib/database';
import { attachMedia } from '../media/attachments';
import { buildMemberVisibility } from '../members/memberVisibility';
import { createNotification } from '../notifications/createNotification';
import { publishEvent } from '../realtime/publishEvent';
import { selectMessage } from './selectMessage';
import { getInboxEntry, type InboxEntry } from './threadAccess';

interface Participants {
  /** The sender, and their colleagues when they write for a resort. */
  senderSideIds: string[];
  recipientIds: string[];
}

/** Lists the current staff of the booking's resort, without those in a block with the guest. */
async function listStaffIds(db: Database, threadId: string, guestId: string): Promise<string[]> {
  const operators = await db
    .selectFrom('inboxEntries')
    .innerJoin('resortOperators', 'resortOperators.resortId', 'inboxEntries.resortId')
    .select('resortOperators.userId')
    .where('threadId', '=', threadId)
    .where('resortOperators.userId', '!=', guestId)
    .where(buildMemberVisibility('resortOperators.userId', guestId))
    .execute();
  return operators.map((operator) => operator.userId);
}

async function listParticipants(db: Database, senderEntry: InboxEntry): Promise<Participants> {
  const { threadId, inboxId, resortId, peerId } = senderEntry;
  if (peerId === null) {
    return { senderSideIds: [inboxId], recipientIds: await listStaffIds(db, threadId, inboxId) };
  }
  const senderSideIds = resortId ? await listStaffIds(db, threadId, peerId) : [inboxId];
  return { senderSideIds, recipientIds: [peerId] };
}

/** Locks the thread and returns its next sequence number. Replying marks the thread as read. */
async function advanceThread(
  transaction: Database,
  { threadId, inboxId }: InboxEntry,
  now: Date,
): Promise<number> {
  await transaction
    .selectFrom('threads')
    .select('id')
    .where('id', '=', threadId)
    .forNoKeyUpdate()
    .execute();
  const { lastSequence } = await transaction
    .updateTable('inboxEntries')
    .set({
      lastSequence: sql`last_sequence + 1`,
      readSequence: sql`CASE inbox_id WHEN ${inboxId} THEN last_sequence + 1 ELSE read_sequence END`,
      lastMessageAt: now,
    })
    .where('threadId', '=', threadId)
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  return lastSequence;
}

/** A recipient keeps one notification per thread, for its latest message. */
async function announceMessage(
  transaction: Database,
  { id: messageId, threadId, sender }: Message,
  { senderSideIds, recipientIds }: Participants,
): Promise<void> {
  await publishEvent(transaction, [...senderSideIds, ...recipientIds], {
    type: 'message.new',
    threadId,
    messageId,
  });
  await transaction
    .deleteFrom('notifications')
    .where('refId', '=', threadId)
    .where('kind', '=', 'message')
    .where('userId', 'in', recipientIds)
    .execute();
  for (const userId of recipientIds) {
    await createNotification(transaction, {
      userId,
      actorId: sender.id,
      kind: 'message',
      refId: threadId,
    });
  }
}

async function getRepeatedMessage(
  db: Database,
  key: { id: string; threadId: string; senderId: string },
): Promise<Message> {
  const { message } = await db
    .selectFrom('messages')
    .select(selectMessage().as('message'))
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
  return message;
}

export async function sendMessage(
  { db, clock }: ServerContext,
  senderId: string,
  threadId: string,
  { id, text, photoKey }: MessageInput,
): Promise<Message> {
  const senderEntry = await getInboxEntry(db, senderId, threadId);
  const participants = await listParticipants(db, senderEntry);
  if (participants.recipientIds.length === 0) throw new ApiError('recipient_unavailable');
  try {
    return await db.transaction().execute(async (transaction) => {
      const createdAt = clock.now();
      const sequence = await advanceThread(transaction, senderEntry, createdAt);
      const target = { type: 'message', id } as const;
      const [photo] = photoKey
        ? await attachMedia(transaction, { ownerId: senderId, keys: [photoKey], target })
        : [];
      const { message } = await transaction
        .insertInto('messages')
        .values({
          id,
          threadId,
          sequence,
          senderId,
          text,
          createdAt,
          photo: photo ? JSON.stringify(photo) : null,
        })
        .returning(selectMessage().as('message'))
        .executeTakeFirstOrThrow();
      await announceMessage(transaction, message, participants);
      return message;
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'messages_pkey')) throw error;
    return getRepeatedMessage(db, { id, threadId, senderId });
  }
}
