import { sql } from 'kysely';
import type { SampleContext } from '../loadSampleContent';

const UNREAD_COUNT = 4;

/** Spreads the notifications of the earlier steps over time, and leaves the newest few unread. */
export default async function backdateNotifications({ context }: SampleContext): Promise<void> {
  await sql`
    UPDATE notifications SET created_at = created_at - (1 + abs(hashtext(actor_id::text)) % 200) * interval '1 hour'
    WHERE kind = 'follow'`.execute(context.db);
  await sql`
    UPDATE notifications
    SET created_at = (SELECT max(created_at) FROM messages WHERE thread_id = ref_id)
    WHERE kind = 'message'`.execute(context.db);
  await sql`
    UPDATE notifications SET read = true WHERE id NOT IN (
      SELECT id FROM notifications AS newest WHERE newest.user_id = notifications.user_id
      ORDER BY created_at DESC LIMIT ${UNREAD_COUNT})`.execute(context.db);
}
