import type { Database } from '../../lib/database';
import { createNotification } from '../notifications/createNotification';
import { canViewPost } from './visibility';

interface Mentions {
  postId: string;
  actorId: string;
  handles: string[];
  /** Members who already get another notification for the same text. */
  notifiedIds?: string[];
}

/** Notifies the mentioned members who can open the post. */
export async function notifyMentions(
  db: Database,
  { postId, actorId, handles, notifiedIds = [] }: Mentions,
): Promise<void> {
  if (handles.length === 0) return;
  const members = await db
    .selectFrom('users')
    .select('id')
    .where('handle', 'in', handles)
    .execute();
  for (const { id } of members) {
    if (notifiedIds.includes(id)) continue;
    if (!(await canViewPost(db, postId, { id, isModerator: false }))) continue;
    await createNotification(db, { userId: id, actorId, kind: 'mention', refId: postId });
  }
}
