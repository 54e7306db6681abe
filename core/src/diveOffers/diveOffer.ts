import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import { idSchema, timestampSchema } from '../contract/fields';
import { diveFieldsSchema, type DiveFields } from '../dives/dive';

/** What is true for everyone on a dive. Parsing drops the rest, such as notes and the GPS point. */
export const sharedFactsSchema = diveFieldsSchema
  .pick({
    date: true,
    entryTime: true,
    utcOffsetMin: true,
    sequenceNo: true,
    bottomMin: true,
    maxDepthM: true,
    waterTempC: true,
    visibilityM: true,
    siteId: true,
    placeName: true,
    diveType: true,
    current: true,
    resortId: true,
    resortName: true,
  })
  .partial({ bottomMin: true, maxDepthM: true });
export type SharedFacts = z.output<typeof sharedFactsSchema>;

export const diveOfferSchema = z.object({
  /** Saving a dive with this id accepts the offer, so accepting twice adds one dive. */
  id: idSchema,
  /** Null for an offer from a resort. */
  sender: memberSummarySchema.nullable(),
  facts: sharedFactsSchema,
  createdAt: timestampSchema,
});
export type DiveOffer = z.output<typeof diveOfferSchema>;

/** Returns the fields that `offer` prefills, with its sender as the buddy. */
export function getOfferedFields({ facts, sender }: DiveOffer): Partial<DiveFields> & SharedFacts {
  return { ...facts, buddyUserId: sender?.id ?? null, buddyName: sender?.displayName ?? null };
}
