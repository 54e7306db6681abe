import type { Database } from '../lib/database';
import { SetupError } from '../lib/settings';

export async function grantRole(db: Database, [handle, role]: string[]): Promise<string> {
  if (!handle || role !== 'moderator') throw new SetupError('Usage: grant HANDLE moderator');
  const user = await db
    .updateTable('users')
    .set({ isModerator: true })
    .where('handle', '=', handle)
    .returning('id')
    .executeTakeFirst();
  if (!user) throw new SetupError(`No member has the handle "${handle}".`);
  return `${handle} is a moderator.`;
}
