import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../contract/fields';
import { resortFieldsSchema } from './settings';

/** A resort that is not on the map yet. Without `timeZone` the position decides it. */
export const resortListingSchema = resortFieldsSchema
  .pick({ name: true, lat: true, lng: true, timeZone: true })
  .partial({ timeZone: true });

/** How a moderator can confirm that the applicant runs the resort. */
export const evidenceSchema = createRequiredTextSchema(1000);

/** Either `resortId`, to claim a resort that has no operator, or `listing`. */
export const resortApplicationInputSchema = z
  .object({
    id: idSchema,
    resortId: idSchema.optional(),
    listing: resortListingSchema.optional(),
    evidence: evidenceSchema,
  })
  .refine(({ resortId, listing }) => (resortId === undefined) !== (listing === undefined), {
    error: 'invalid',
    path: ['listing'],
  });
export type ResortApplicationInput = z.output<typeof resortApplicationInputSchema>;

export const applicationDecisionSchema = z.object({
  decision: z.enum(['approved', 'rejected']),
  note: createTextSchema(500).default(''),
});
export type ApplicationDecision = z.output<typeof applicationDecisionSchema>;

export const resortApplicationSchema = z.object({
  id: idSchema,
  kind: z.enum(['listing', 'claim']),
  applicant: memberSummarySchema,
  /** Null for a listing until it is approved. */
  resortId: idSchema.nullable(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  evidence: z.string(),
  state: z.enum(['open', 'approved', 'rejected']),
  decisionNote: z.string(),
  createdAt: timestampSchema,
});
export type ResortApplication = z.output<typeof resortApplicationSchema>;
