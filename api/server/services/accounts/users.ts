import type { UserUpdate } from '@sumbi/core/accounts/endpoints';
import type { MemberSummary, Role, User } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import { sql, type RawBuilder } from 'kysely';
import { isUniqueViolation, type Database } from '../../lib/database';
import { attachMedia } from '../media/attachments';
import { indexMember } from '../members/indexMember';

/** Selects the `users` row aliased as `tableAlias` as a MemberSummary. */
export function selectMemberSummary(tableAlias: string): RawBuilder<MemberSummary> {
  const table = sql.table(tableAlias);
  return sql`json_build_object(
    'id', ${table}.id, 'handle', ${table}.handle, 'displayName', ${table}.display_name,
    'avatarKey', ${table}.avatar_key, 'membership', ${table}.membership)`;
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const { isModerator, emailConfirmedAt, ...user } = await db
    .selectFrom('users')
    .select([
      'id',
      'email',
      'emailConfirmedAt',
      'handle',
      'displayName',
      'profileComplete',
      'avatarKey',
      'bio',
      'certLevel',
      'isModerator',
      'locale',
      'theme',
      'units',
      'menuOrder',
      'mutedNotifications',
      'earlierDiveCount',
      'membership',
      'membershipUntil',
      'deletedRequestedAt',
      sql<boolean>`password_hash IS NOT NULL`.as('hasPassword'),
      sql<string[]>`array(SELECT resort_id FROM resort_operators WHERE user_id = users.id)`.as(
        'operatedResortIds',
      ),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const roles: Role[] = [];
  if (isModerator) roles.push('moderator');
  if (user.operatedResortIds.length > 0) roles.push('operator');
  return { ...user, roles, emailConfirmed: emailConfirmedAt !== null };
}

/** Serializes a write with the member's deletion request, and refuses it after one. */
export async function lockActiveUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
}

/** Serializes changes to the member's row, and to what is derived from it, until commit. */
export function lockUser(transaction: Database, userId: string): Promise<Pick<User, 'membership'>> {
  return transaction
    .selectFrom('users')
    .select('membership')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateUser(db: Database, userId: string, update: UserUpdate): Promise<User> {
  try {
    return await db.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('users')
        .set({
          ...update,
          profileComplete: sql`profile_complete OR ${update.handle !== undefined}`,
        })
        .where('id', '=', userId)
        .execute();
      if (update.handle !== undefined || update.displayName !== undefined) {
        await indexMember(transaction, userId);
      }
      if (update.avatarKey !== undefined) {
        await attachMedia(transaction, {
          ownerId: userId,
          keys: update.avatarKey ? [update.avatarKey] : [],
          target: { type: 'avatar', id: userId },
        });
      }
      return getUser(transaction, userId);
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new ApiError('handle_taken', { fields: { handle: 'handle_taken' } });
  }
}
