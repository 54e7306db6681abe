import { z } from 'zod';
import { idSchema, timestampSchema } from '../contract/fields';

export const DIVE_MILESTONES = [10, 25, 50, 100] as const;

const stampKindSchema = z.enum(['site_visit', 'resort_checkin', 'dive_milestone']);
export type StampKind = z.infer<typeof stampKindSchema>;

export const stampSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: stampKindSchema,
  /** The site id, the resort id or the milestone number. */
  refId: z.string(),
  earnedAt: timestampSchema,
});
export type Stamp = z.infer<typeof stampSchema>;

export function getReachedMilestones(loggedDiveCount: number): number[] {
  return DIVE_MILESTONES.filter((milestone) => loggedDiveCount >= milestone);
}
