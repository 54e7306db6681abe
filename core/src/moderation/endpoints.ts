import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import { defineEndpoint } from '../contract/endpoint';
import { idParamsSchema, idSchema, timestampSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { mediaRefSchema } from '../media/mediaRef';
import {
  REPORT_DECISIONS,
  REPORT_TARGET_TYPES,
  reportInputSchema,
  reportReasonSchema,
  reportStateSchema,
  reportTargetTypeSchema,
} from './report';

const reportSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  /** The reported post, or the post of the reported comment. */
  postId: idSchema.nullable(),
  reporterId: idSchema,
  reason: reportReasonSchema,
  state: reportStateSchema,
});
export type Report = z.infer<typeof reportSchema>;

const moderationActionSchema = z.object({
  id: idSchema,
  targetType: z.enum([...REPORT_TARGET_TYPES, 'site_proposal', 'resort_application']),
  targetId: idSchema,
  action: z.enum([...REPORT_DECISIONS, 'auto_hide', 'approve', 'reject']),
  /** The name of the site or resort, or of the reported content's author. */
  subjectName: z.string().nullable(),
  /** Null for `auto_hide`, and once the moderator's account is deleted. */
  moderator: memberSummarySchema.nullable(),
  createdAt: timestampSchema,
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

/** All reports of one target, with its content. */
const reportCaseSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  author: memberSummarySchema,
  isOpen: z.boolean(),
  isHidden: z.boolean(),
  text: z.string(),
  media: z.array(mediaRefSchema),
  reportCount: z.int(),
  /** The latest reports. */
  reports: z.array(z.object({ id: idSchema, reason: reportReasonSchema, note: z.string() })),
  lastAction: moderationActionSchema.nullable(),
  updatedAt: timestampSchema,
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

const reportCaseStateSchema = z.enum(['open', 'closed']);
export type ReportCaseState = z.infer<typeof reportCaseStateSchema>;

export const moderationEndpoints = {
  createReport: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Reports a post, comment, message or member. A repeat returns the earlier report.',
    access: 'member',
    body: reportInputSchema,
    response: reportSchema,
  }),
  listReportCases: defineEndpoint({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'Reported content: open cases oldest first, or closed cases newest first.',
    access: 'moderator',
    query: pageQuerySchema.extend({ state: reportCaseStateSchema.default('open') }),
    response: createPageSchema(reportCaseSchema),
  }),
  decideReportCase: defineEndpoint({
    method: 'POST',
    path: '/moderation/cases/:id/decision',
    summary: 'Hides or restores the reported content, or dismisses its reports.',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ decision: z.enum(REPORT_DECISIONS) }),
    response: reportCaseSchema,
  }),
  listModerationActions: defineEndpoint({
    method: 'GET',
    path: '/moderation/actions',
    summary: 'Every moderation decision with who made it and when, newest first.',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationActionSchema),
  }),
};
