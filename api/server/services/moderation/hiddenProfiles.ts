import type { Database } from '../../lib/database';
import { lockUser } from '../accounts/users';
import { attachAvailableMedia, detachMedia } from '../media/attachments';
import { indexMember } from '../members/indexMember';

/** Moves the member's name, bio and avatar into their case. The handle stands in for the name. */
async function hideProfile(transaction: Database, userId: string): Promise<void> {
  const { handle, ...hiddenProfile } = await transaction
    .selectFrom('users')
    .select(['handle', 'displayName', 'bio', 'avatarKey'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('reportCases')
    .set({ hiddenProfile: JSON.stringify(hiddenProfile) })
    .where((eb) => eb.and({ targetType: 'member', targetId: userId }))
    .execute();
  await transaction
    .updateTable('users')
    .set({ displayName: handle, bio: '', avatarKey: null })
    .where('id', '=', userId)
    .execute();
  await detachMedia(transaction, { type: 'avatar', id: userId });
}

/** Puts back what `hideProfile` removed, except the fields that the member has filled in since. */
async function restoreProfile(transaction: Database, userId: string): Promise<void> {
  const { caseId, hiddenProfile, ...current } = await transaction
    .selectFrom('reportCases')
    .innerJoin('users', 'users.id', 'reportCases.authorId')
    .select([
      'reportCases.id as caseId',
      'hiddenProfile',
      'handle',
      'displayName',
      'bio',
      'avatarKey',
    ])
    .where((eb) => eb.and({ targetType: 'member', targetId: userId }))
    .executeTakeFirstOrThrow();
  if (!hiddenProfile) return;
  const avatarKey = current.avatarKey ?? hiddenProfile.avatarKey;
  // The sweep may have deleted the file.
  const [avatar] = await attachAvailableMedia(transaction, {
    ownerId: userId,
    keys: avatarKey ? [avatarKey] : [],
    target: { type: 'avatar', id: userId },
  });
  await transaction
    .updateTable('users')
    .set({
      displayName:
        current.displayName === current.handle ? hiddenProfile.displayName : current.displayName,
      bio: current.bio || hiddenProfile.bio,
      avatarKey: avatar?.key ?? null,
    })
    .where('id', '=', userId)
    .execute();
  await transaction
    .updateTable('reportCases')
    .set({ hiddenProfile: null })
    .where('id', '=', caseId)
    .execute();
}

export async function setProfileHidden(
  transaction: Database,
  userId: string,
  isHidden: boolean,
): Promise<void> {
  // A profile edit also locks the member before their avatar.
  await lockUser(transaction, userId);
  await (isHidden ? hideProfile(transaction, userId) : restoreProfile(transaction, userId));
  await indexMember(transaction, userId);
}
