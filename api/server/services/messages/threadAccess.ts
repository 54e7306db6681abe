import { ApiError } from '@sumbi/core/contract/errors';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import type { Viewer } from '../../lib/viewer';
import { buildMemberVisibility } from '../members/memberVisibility';

export type InboxEntry = Selectable<Schema['inboxEntries']>;

/** An SQL array of the member's own inbox id and those of the resorts that they operate. */
export function selectInboxIds(viewerId: string): RawBuilder<string[]> {
  return sql`(array(SELECT resort_id FROM resort_operators WHERE user_id = ${viewerId})
    || ${viewerId}::uuid)`;
}

/** An SQL condition on `inbox_entries`. An operator who books their own resort is only its guest. */
export function buildPeerVisibility(viewerId: string): RawBuilder<boolean> {
  return sql`(inbox_entries.peer_id IS DISTINCT FROM ${viewerId}
    AND ${buildMemberVisibility('inboxEntries.peerId', viewerId)})`;
}

/** An SQL condition on `inbox_entries` that holds for the viewer's side of each of their threads. */
export function buildEntryAccess(viewerId: string): RawBuilder<boolean> {
  return sql`(inbox_entries.inbox_id = ANY(${selectInboxIds(viewerId)})
    AND ${buildPeerVisibility(viewerId)})`;
}

/** Returns the viewer's side of a thread, or throws `not_found`. */
export function getInboxEntry(
  db: Database,
  viewerId: string,
  threadId: string,
): Promise<InboxEntry> {
  return db
    .selectFrom('inboxEntries')
    .selectAll()
    .where('threadId', '=', threadId)
    .where(buildEntryAccess(viewerId))
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

async function isMessageReported(db: Database, messageId: string): Promise<boolean> {
  const reportCase = await db
    .selectFrom('reportCases')
    .select('id')
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  return reportCase !== undefined;
}

/** The thread's participants see a message until it is hidden. Moderators see it once reported. */
export async function canViewMessage(
  db: Database,
  messageId: string,
  viewer: Pick<Viewer, 'id' | 'isModerator'> | null,
): Promise<boolean> {
  if (!viewer) return false;
  if (viewer.isModerator && (await isMessageReported(db, messageId))) return true;
  const message = await db
    .selectFrom('messages')
    .innerJoin('inboxEntries', 'inboxEntries.threadId', 'messages.threadId')
    .select('messages.id')
    .where('messages.id', '=', messageId)
    .where('messages.status', '=', 'active')
    .where(buildEntryAccess(viewer.id))
    .where(buildMemberVisibility('messages.senderId', viewer.id))
    .executeTakeFirst();
  return message !== undefined;
}
