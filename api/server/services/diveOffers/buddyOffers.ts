import { listBuddies } from '@sumbi/core/dives/buddies';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { addDays, getDateAtOffset } from '@sumbi/core/time/calendar';
import type { Database } from '../../lib/database';
import { countOpenOffers } from './diveOffers';
import { offerDive, updateOffer, type NewDiveOffer } from './offerDive';

/** In a batch of dives, such as an import, older dives make no new offers. */
const MAX_BATCH_DIVE_AGE_DAYS = 30;
export const MAX_OPEN_OFFERS_PER_BUDDY = 50;

export interface DiveTransition {
  id: string;
  /** Null when the dive did not exist or was deleted. */
  before: DiveFields | null;
  /** Null when the write deletes the dive. */
  after: DiveFields | null;
}

function listTaggedMemberIds(fields: DiveFields | null): string[] {
  return fields ? listBuddies(fields).flatMap((buddy) => buddy.userId ?? []) : [];
}

async function canCreateOffer(
  db: Database,
  { senderId, recipientId, sourceId }: NewDiveOffer & { senderId: string },
): Promise<boolean> {
  // A dive that came from the recipient's own offer is not offered back.
  const originalOffer = await db
    .selectFrom('diveOffers')
    .select('id')
    .where('id', '=', sourceId)
    .where('senderId', '=', recipientId)
    .executeTakeFirst();
  if (originalOffer) return false;
  return (await countOpenOffers(db, senderId, recipientId)) < MAX_OPEN_OFFERS_PER_BUDDY;
}

async function withdrawUntaggedOffers(
  db: Database,
  senderId: string,
  { id, before, after }: DiveTransition,
): Promise<void> {
  const taggedIds = listTaggedMemberIds(after);
  const untaggedIds = listTaggedMemberIds(before).filter((userId) => !taggedIds.includes(userId));
  if (untaggedIds.length === 0) return;
  await db
    .updateTable('diveOffers')
    .set({ state: 'withdrawn' })
    .where('sourceId', '=', id)
    .where('senderId', '=', senderId)
    .where('recipientId', 'in', untaggedIds)
    .where('state', '=', 'open')
    .execute();
}

/** Creates, updates and withdraws the offers of stored dives. Each buddy is notified at most once. */
export async function updateBuddyOffers(
  transaction: Database,
  senderId: string,
  transitions: DiveTransition[],
  now: Date,
): Promise<void> {
  const earliestBatchDate = addDays(getDateAtOffset(now, 0), -MAX_BATCH_DIVE_AGE_DAYS);
  const notifiedIds = new Set<string>();
  for (const transition of transitions) {
    const { id, before, after } = transition;
    await withdrawUntaggedOffers(transaction, senderId, transition);
    if (!after) continue;
    const allowsNewOffers = transitions.length === 1 || after.date >= earliestBatchDate;
    for (const recipientId of listTaggedMemberIds(after)) {
      const offer = { recipientId, senderId, sourceId: id, facts: after };
      if (listTaggedMemberIds(before).includes(recipientId)) {
        await updateOffer(transaction, offer);
      } else if (allowsNewOffers && (await canCreateOffer(transaction, offer))) {
        const notifies = !notifiedIds.has(recipientId);
        if (await offerDive(transaction, offer, { notifies })) notifiedIds.add(recipientId);
      }
    }
  }
}
