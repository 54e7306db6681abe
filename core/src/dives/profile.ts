import { z } from 'zod';

/** Above one sample a second for the longest allowed dive. */
export const MAX_PROFILE_SAMPLES = 50_000;

const requiredColumnSchema = z.array(z.number()).min(1).max(MAX_PROFILE_SAMPLES);
const sparseColumnSchema = z
  .array(z.number().nullable())
  .max(MAX_PROFILE_SAMPLES)
  .nullable()
  .default(null);

/**
 * Recorded samples as parallel columns. A null column was never recorded; a null cell has no
 * reading at that sample.
 */
export const diveProfileSchema = z
  .object({
    timeSec: requiredColumnSchema,
    depthM: requiredColumnSchema,
    tempC: sparseColumnSchema,
    pressureBar: sparseColumnSchema,
  })
  .refine(
    ({ timeSec, depthM, tempC, pressureBar }) =>
      [depthM, tempC, pressureBar].every((column) => !column || column.length === timeSec.length),
    'column_length_mismatch',
  );
export type DiveProfile = z.output<typeof diveProfileSchema>;
