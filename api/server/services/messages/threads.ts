import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Thread } from '@sumbi/core/messages/endpoints';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import {
  buildKeysetCondition,
  buildPage,
  decodeCursor,
  mapPage,
  orderByTime,
  timeAndIdKeySchema,
} from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { assertMemberReachable, buildMemberVisibility } from '../members/memberVisibility';
import { selectMessage } from './selectMessage';
import { buildEntryAccess, buildPeerVisibility, selectInboxIds } from './threadAccess';

interface ThreadRow {
  thread: Thread;
  lastMessageAt: string | null;
}

/** Selects the thread of each `inbox_entries` row that the query `entries` returns. */
function selectThreads(viewerId: string, entries: RawBuilder<unknown>): RawBuilder<ThreadRow> {
  return sql`
    SELECT entry.last_message_at AS "lastMessageAt", json_build_object(
      'id', entry.thread_id,
      'unreadCount', entry.last_sequence - entry.read_sequence,
      'peer', (SELECT ${selectMemberSummary('users')} FROM users WHERE id = entry.peer_id),
      'booking', (
        SELECT json_build_object(
          'id', bookings.id, 'startDate', bookings.start_date, 'endDate', bookings.end_date,
          'resort', json_build_object('id', resorts.id, 'name', resorts.name, 'names', resorts.names))
        FROM bookings JOIN resorts ON resorts.id = bookings.resort_id
        WHERE bookings.id = (SELECT booking_id FROM threads WHERE id = entry.thread_id)),
      'lastMessage', (
        SELECT ${selectMessage()} FROM messages
        WHERE thread_id = entry.thread_id AND ${buildMemberVisibility('messages.senderId', viewerId)}
        ORDER BY sequence DESC LIMIT 1)
    ) AS thread
    FROM (${entries}) AS entry
    ORDER BY entry.last_message_at DESC, entry.thread_id DESC`;
}

/** A thread is listed once it has a message. */
export async function listThreads(
  db: Database,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Thread>> {
  const key = decodeCursor(cursor, timeAndIdKeySchema);
  const isAfterCursor = buildKeysetCondition(orderByTime('lastMessageAt', 'threadId'), key);
  const pageClause = sql`ORDER BY last_message_at DESC, thread_id DESC LIMIT ${sql.lit(limit + 1)}`;
  // Each inbox is read in index order, so a resort's years of threads cost nothing.
  const entries = sql`
    SELECT latest.* FROM unnest(${selectInboxIds(viewerId)}) AS inbox (id), LATERAL (
      SELECT * FROM inbox_entries
      WHERE inbox_id = inbox.id AND last_message_at IS NOT NULL
        AND ${isAfterCursor} AND ${buildPeerVisibility(viewerId)}
      ${pageClause}) AS latest
    ${pageClause}`;
  const { rows } = await selectThreads(viewerId, entries).execute(db);
  const page = buildPage(rows, limit, (row) => [row.lastMessageAt, row.thread.id]);
  return mapPage(page, (row) => row.thread);
}

export async function getThread(db: Database, viewerId: string, threadId: string): Promise<Thread> {
  const entries = sql`
    SELECT * FROM inbox_entries WHERE thread_id = ${threadId} AND ${buildEntryAccess(viewerId)}`;
  const [row] = (await selectThreads(viewerId, entries).execute(db)).rows;
  if (!row) throw new ApiError('not_found');
  return row.thread;
}

/** Creates the thread and its two inbox entries unless they exist, and returns the viewer's side. */
function openThread(
  db: Database,
  viewerId: string,
  thread: Insertable<Schema['threads']>,
  entries: Omit<Insertable<Schema['inboxEntries']>, 'threadId'>[],
): Promise<Thread> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('threads')
      .values(thread)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { id: threadId } = await transaction
      .selectFrom('threads')
      .select('id')
      .where((eb) => eb.and(thread))
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('inboxEntries')
      .values(entries.map((entry) => ({ ...entry, threadId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // For a viewer on neither side this throws, which rolls the inserts back.
    return getThread(transaction, viewerId, threadId);
  });
}

export async function openDirectThread(
  db: Database,
  viewerId: string,
  memberId: string,
): Promise<Thread> {
  await assertMemberReachable(db, viewerId, memberId);
  const [firstMemberId, secondMemberId] =
    viewerId < memberId ? [viewerId, memberId] : [memberId, viewerId];
  return openThread(db, viewerId, { firstMemberId, secondMemberId }, [
    { userId: firstMemberId, peerId: secondMemberId },
    { userId: secondMemberId, peerId: firstMemberId },
  ]);
}

export async function openBookingThread(
  db: Database,
  viewerId: string,
  bookingId: string,
): Promise<Thread> {
  const booking = await db
    .selectFrom('bookings')
    .select(['userId', 'resortId'])
    .where('id', '=', bookingId)
    .executeTakeFirst();
  // A walk-in has no account to write to.
  if (!booking?.userId) throw new ApiError('not_found');
  return openThread(db, viewerId, { firstMemberId: booking.userId, bookingId }, [
    { userId: booking.userId },
    { resortId: booking.resortId, peerId: booking.userId },
  ]);
}
