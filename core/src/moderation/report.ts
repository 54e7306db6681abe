import { z } from 'zod';
import { createTextSchema, idSchema } from '../contract/fields';

export const REPORT_TARGET_TYPES = ['post', 'comment', 'message', 'member'] as const;
export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'unsafe_diving',
  'wildlife_harm',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.infer<typeof reportStateSchema>;

export const reportDetailsSchema = z.object({
  reason: reportReasonSchema,
  note: createTextSchema(500).default(''),
});

export const reportInputSchema = reportDetailsSchema.extend({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});
export type ReportInput = z.output<typeof reportInputSchema>;

const AUTO_HIDE_REPORT_COUNT = 3;

/** `openReportCount` counts different members, because each reports a target once. */
export function shouldAutoHide(targetType: ReportTargetType, openReportCount: number): boolean {
  const isPublicContent = targetType === 'post' || targetType === 'comment';
  return isPublicContent && openReportCount >= AUTO_HIDE_REPORT_COUNT;
}

export const REPORT_DECISIONS = ['hide', 'restore', 'dismiss'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

/** Hiding content that is already auto-hidden confirms it and closes the reports. */
export function listReportDecisions(state: {
  isOpen: boolean;
  isHidden: boolean;
}): ReportDecision[] {
  if (state.isHidden) return state.isOpen ? ['restore', 'hide'] : ['restore'];
  return state.isOpen ? ['dismiss', 'hide'] : ['hide'];
}
