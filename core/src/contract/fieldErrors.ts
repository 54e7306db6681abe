import type { z } from 'zod';

/** Maps a field path such as `tanks.0.o2Percent` to a snake_case reason such as `too_big`. */
export type FieldErrors = Record<string, string>;

/** A refinement's message is its reason code; a built-in check reports zod's issue code. */
export function getIssueReason(issue: z.core.$ZodIssue): string {
  return issue.code === 'custom' ? issue.message : issue.code;
}

const MAX_REPORTED_ISSUES = 50;

export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fieldErrors[issue.path.join('.')] ??= getIssueReason(issue);
  }
  return fieldErrors;
}
