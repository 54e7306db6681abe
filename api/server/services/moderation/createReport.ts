import { ApiError } from '@sumbi/core/contract/errors';
import type { Report } from '@sumbi/core/moderation/endpoints';
import { shouldAutoHide, type ReportInput, type ReportTarget } from '@sumbi/core/moderation/report';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { createNotification } from '../notifications/createNotification';
import { recordModerationAction } from './moderationActions';
import { getReportCase } from './reportCases';
import {
  canReportContent,
  lockContent,
  setContentHidden,
  type ContentOrigin,
} from './reportedContent';

type StoredReport = Pick<Report, 'id' | 'reason' | 'state'>;

/** Creates or finds the target's case. Its row lock makes simultaneous reports count in turn. */
async function lockCase(
  transaction: Database,
  { type, id }: ReportTarget,
  authorId: string,
  now: Date,
): Promise<string> {
  await transaction
    .insertInto('reportCases')
    .values({
      targetType: type,
      authorId,
      postId: type === 'post' ? id : null,
      commentId: type === 'comment' ? id : null,
      messageId: type === 'message' ? id : null,
      updatedAt: now,
    })
    // No conflict target: a simultaneous insert can collide on any of the table's unique indexes.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const reportCase = await transaction
    .selectFrom('reportCases')
    .select('id')
    .where((eb) => eb.and({ targetId: id, targetType: type }))
    .forUpdate()
    .executeTakeFirstOrThrow();
  return reportCase.id;
}

/** Content is reported once per member. A member can be reported again after a decision. */
async function findStandingReport(
  transaction: Database,
  caseId: string,
  reporterId: string,
  target: ReportTarget,
): Promise<StoredReport | undefined> {
  const report = await transaction
    .selectFrom('reports')
    .select(['id', 'reason', 'state'])
    .where((eb) => eb.and({ caseId, reporterId }))
    .executeTakeFirst();
  return target.type !== 'member' || report?.state === 'open' ? report : undefined;
}

/** A new report of a member concerns their current profile, so an earlier hidden one is dropped. */
async function reopenCase(transaction: Database, caseId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('reportCases')
    .set({ isOpen: true, hiddenProfile: null, updatedAt: now })
    .where('id', '=', caseId)
    .where('isOpen', '=', false)
    .execute();
}

async function applyAutoHide(
  transaction: Database,
  caseId: string,
  { authorId, containerId }: ContentOrigin,
  now: Date,
): Promise<void> {
  const { targetType, targetId, isHidden, reportCount } = await getReportCase(transaction, caseId);
  if (isHidden || !shouldAutoHide(targetType, reportCount)) return;
  await setContentHidden(transaction, { type: targetType, id: targetId }, true);
  await recordModerationAction(transaction, {
    moderatorId: null,
    action: 'auto_hide',
    targetType,
    targetId,
    authorId,
    createdAt: now,
  });
  await createNotification(transaction, {
    userId: authorId,
    actorId: null,
    kind: targetType === 'post' ? 'post_under_review' : 'comment_under_review',
    refId: containerId,
  });
}

export function createReport(
  { db, clock }: ServerContext,
  reporterId: string,
  { targetType, targetId, reason, note }: ReportInput,
): Promise<Report> {
  const target = { type: targetType, id: targetId };
  return db.transaction().execute(async (transaction) => {
    const origin = await lockContent(transaction, target);
    if (origin.authorId === reporterId) throw new ApiError('target_is_self');
    const isOnPost = targetType === 'post' || targetType === 'comment';
    const subject = {
      targetType,
      targetId,
      reporterId,
      postId: isOnPost ? origin.containerId : null,
    };
    // Checked before the lock, so that a report is not refused by the auto-hide that it waited for.
    const isReportable = await canReportContent(transaction, reporterId, target);
    const now = clock.now();
    const caseId = await lockCase(transaction, target, origin.authorId, now);
    const standingReport = await findStandingReport(transaction, caseId, reporterId, target);
    if (standingReport) return { ...subject, ...standingReport };
    if (!isReportable) throw new ApiError('not_found');

    const details = { reason, note, state: 'open', createdAt: now } as const;
    const report = await transaction
      .insertInto('reports')
      .values({ caseId, reporterId, ...details })
      .onConflict((conflict) => conflict.columns(['caseId', 'reporterId']).doUpdateSet(details))
      .returning(['id', 'reason', 'state'])
      .executeTakeFirstOrThrow();
    await reopenCase(transaction, caseId, now);
    await applyAutoHide(transaction, caseId, origin, now);
    return { ...subject, ...report };
  });
}
