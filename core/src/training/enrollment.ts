import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import { idSchema, timestampSchema } from '../contract/fields';
import { namedPlaceSchema } from '../places/place';

export const ENROLLMENT_STATES = ['enrolled', 'in_progress', 'passed'] as const;
export const enrollmentStateSchema = z.enum(ENROLLMENT_STATES);
export type EnrollmentState = z.output<typeof enrollmentStateSchema>;

export const enrollmentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  courseId: idSchema,
  resortId: idSchema,
  state: enrollmentStateSchema,
  student: memberSummarySchema,
  courseName: z.string(),
  agency: z.string(),
  resort: namedPlaceSchema,
  createdAt: timestampSchema,
});
export type Enrollment = z.output<typeof enrollmentSchema>;
