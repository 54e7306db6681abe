import type { z } from 'zod';
import { isFutureDive, validateDive, type DiveFields } from '../../dives/dive';
import type { DraftFields, ImportedDive } from '../logFile';

export interface DiveCheck {
  /** Null until the dive is repaired. */
  validFields: DiveFields | null;
  issues: z.core.$ZodIssue[];
}

export interface CheckedDive extends ImportedDive, DiveCheck {
  /** Unique among the dives of one import. */
  key: string;
  /** Identifies the file. */
  sourceId: string;
}

/** Checks a dive against the limits of the log, and reports every reason at once. */
export function checkDive(fields: DraftFields, now: Date): DiveCheck {
  const { data, error } = validateDive(fields, now);
  if (data) return { validFields: data, issues: [] };
  const issues = error.issues.map((issue): z.core.$ZodIssue => {
    const isMissing = fields[issue.path[0] as keyof DraftFields] === null;
    return isMissing ? { code: 'custom', message: 'required', path: issue.path } : issue;
  });
  const { date, utcOffsetMin } = fields;
  const hasDateIssue = issues.some(({ path }) => path[0] === 'date');
  if (date && !hasDateIssue && isFutureDive({ date, utcOffsetMin }, now)) {
    issues.push({ code: 'custom', message: 'date_in_future', path: ['date'] });
  }
  return { validFields: null, issues };
}
