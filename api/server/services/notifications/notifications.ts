import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Notification, UnreadCounts } from '@sumbi/core/notifications/endpoints';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { buildMemberVisibility } from '../members/memberVisibility';
import { buildEntryAccess } from '../messages/threadAccess';

const MAX_UNREAD_COUNT = 100;
const NOTIFICATION_LIFETIME_MS = 365 * DAY_MS;

function selectNotifications(
  db: Database,
  userId: string,
): SelectQueryBuilder<Schema, 'notifications', Notification> {
  const localizedResortName = sql`CASE WHEN starts_with(kind, 'booking_') THEN (
    SELECT resorts.names ->> (SELECT locale FROM users WHERE id = ${userId})
    FROM bookings JOIN resorts ON resorts.id = bookings.resort_id
    WHERE bookings.id = notifications.ref_id) END`;
  return db
    .selectFrom('notifications')
    .select(['id', 'userId', 'kind', 'refId', 'read', 'createdAt'])
    .select(sql<string | null>`coalesce(${localizedResortName}, subject_name)`.as('subjectName'))
    .select((eb) =>
      eb
        .selectFrom('users')
        .select(selectMemberSummary('users').as('summary'))
        .whereRef('users.id', '=', 'actorId')
        .as('actor'),
    )
    .where('userId', '=', userId)
    .where(buildMemberVisibility('notifications.actorId', userId));
}

export function listNotifications(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = selectNotifications(db, userId);
  const order = orderByTime('createdAt', 'id');
  return fetchPage(query, order, pageQuery, (row) => [row.createdAt, row.id]);
}

export function getNotification(db: Database, userId: string, id: string): Promise<Notification> {
  return selectNotifications(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export function getUnreadCounts(db: Database, userId: string): Promise<UnreadCounts> {
  const notificationCount = sql<number>`(
    SELECT count(*) FROM (
      SELECT FROM notifications
      WHERE user_id = ${userId} AND NOT read
        AND ${buildMemberVisibility('notifications.actorId', userId)}
      LIMIT ${sql.lit(MAX_UNREAD_COUNT)}) AS unread)`;
  const messageCount = sql<number>`(
    SELECT least(coalesce(sum(unread_count), 0), ${MAX_UNREAD_COUNT}) FROM (
      SELECT last_sequence - read_sequence AS unread_count FROM inbox_entries
      WHERE last_sequence > read_sequence AND ${buildEntryAccess(userId)}
      LIMIT ${sql.lit(MAX_UNREAD_COUNT)}) AS unread)`;
  return db
    .selectNoFrom([notificationCount.as('notifications'), messageCount.as('messages')])
    .executeTakeFirstOrThrow();
}

export async function markNotificationRead(
  db: Database,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

/** With `until`, a notification that arrived after the member's list was loaded stays unread. */
export async function markAllNotificationsRead(
  db: Database,
  userId: string,
  until: string | undefined,
): Promise<void> {
  let query = db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('read', '=', false);
  if (until) query = query.where('createdAt', '<=', new Date(until).toISOString());
  await query.execute();
}

export async function deleteExpiredNotifications({ db, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - NOTIFICATION_LIFETIME_MS);
  await db.deleteFrom('notifications').where('createdAt', '<', cutoff.toISOString()).execute();
}
