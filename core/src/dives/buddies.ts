import type { Buddy, DiveFields } from './dive';

type BuddyFields = Pick<DiveFields, 'buddyUserId' | 'buddyName' | 'otherBuddies'>;

/** Returns the main buddy and the others as one list. A member tagged without a name has `''`. */
export function listBuddies({ buddyUserId, buddyName, otherBuddies }: BuddyFields): Buddy[] {
  if (!buddyUserId && !buddyName) return otherBuddies;
  return [{ userId: buddyUserId, name: buddyName ?? '' }, ...otherBuddies];
}

export function convertToBuddyFields([mainBuddy, ...otherBuddies]: Buddy[]): BuddyFields {
  return {
    buddyUserId: mainBuddy?.userId ?? null,
    buddyName: mainBuddy?.name || null,
    otherBuddies,
  };
}
