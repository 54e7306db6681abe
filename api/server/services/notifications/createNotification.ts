import {
  NOTIFICATION_KIND_CATEGORIES,
  type NotificationKind,
} from '@sumbi/core/notifications/kinds';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../lib/database';
import { buildBlockCondition } from '../members/blockRule';
import { buildPublication } from '../realtime/publishEvent';

export interface NewNotification {
  userId: string;
  /** The member who caused it. Null when a resort, a moderator or the system acts. */
  actorId: string | null;
  kind: NotificationKind;
  refId: string;
  /** The name of the resort, site or course that the wording mentions. */
  subjectName?: string;
}

/**
 * Stores and publishes a notification, unless the recipient is the actor, has muted its category,
 * awaits deletion, is in a block with the actor or was already told of this like or follow.
 */
export async function createNotification(
  db: Database,
  { userId, actorId, kind, refId, subjectName }: NewNotification,
): Promise<void> {
  if (userId === actorId) return;
  const notificationId = randomUUID();
  const event = { type: 'notification.new', notificationId, kind } as const;
  await sql`
    INSERT INTO notifications (id, user_id, actor_id, kind, ref_id, subject_name)
    SELECT ${notificationId}, id, ${actorId}, ${kind}, ${refId}, ${subjectName ?? null} FROM users
    WHERE id = ${userId}
      AND deleted_requested_at IS NULL
      AND (${NOTIFICATION_KIND_CATEGORIES[kind]} = ANY(muted_notifications)) IS NOT TRUE
      AND NOT (${buildBlockCondition(actorId, userId)})
    ON CONFLICT DO NOTHING
    RETURNING ${buildPublication([userId], event)}`.execute(db);
}
