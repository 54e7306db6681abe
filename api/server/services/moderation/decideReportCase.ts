import { ApiError } from '@sumbi/core/contract/errors';
import type { ReportCase } from '@sumbi/core/moderation/endpoints';
import { listReportDecisions, type ReportDecision } from '@sumbi/core/moderation/report';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { createNotification } from '../notifications/createNotification';
import { recordModerationAction } from './moderationActions';
import { getReportCase } from './reportCases';
import { lockContent, setContentHidden, type ContentOrigin } from './reportedContent';

/** Hides or restores the content and tells its author. */
async function changeVisibility(
  transaction: Database,
  { targetType, targetId }: ReportCase,
  { authorId, containerId }: ContentOrigin,
  isHidden: boolean,
): Promise<void> {
  await setContentHidden(transaction, { type: targetType, id: targetId }, isHidden);
  await createNotification(transaction, {
    userId: authorId,
    actorId: null,
    kind: isHidden ? `${targetType}_hidden` : `${targetType}_restored`,
    refId: containerId,
  });
}

export function decideReportCase(
  { db, clock }: ServerContext,
  moderatorId: string,
  caseId: string,
  decision: ReportDecision,
): Promise<ReportCase> {
  return db.transaction().execute(async (transaction) => {
    const targetQuery = transaction
      .selectFrom('reportCases')
      .select(['targetType', 'targetId'])
      .where('id', '=', caseId);
    const { targetType, targetId } = await targetQuery.executeTakeFirstOrThrow(
      () => new ApiError('not_found'),
    );
    const origin = await lockContent(transaction, { type: targetType, id: targetId });
    await targetQuery.forUpdate().execute();
    const reportCase = await getReportCase(transaction, caseId);
    if (!listReportDecisions(reportCase).includes(decision)) {
      throw new ApiError('report_already_decided');
    }
    if (decision !== 'dismiss')
      await changeVisibility(transaction, reportCase, origin, decision === 'hide');
    await transaction
      .updateTable('reports')
      .set({ state: decision === 'hide' ? 'actioned' : 'dismissed' })
      .where('caseId', '=', caseId)
      .where('state', 'in', decision === 'restore' ? ['open', 'actioned'] : ['open'])
      .execute();
    const now = clock.now();
    await transaction
      .updateTable('reportCases')
      .set({ isOpen: false, updatedAt: now })
      .where('id', '=', caseId)
      .execute();
    await recordModerationAction(transaction, {
      moderatorId,
      action: decision,
      targetType,
      targetId,
      authorId: origin.authorId,
      createdAt: now,
    });
    return getReportCase(transaction, caseId);
  });
}
