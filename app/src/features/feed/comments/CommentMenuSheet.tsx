import type { ReportTarget } from '@sumbi/core/moderation/report';
import type { PostComment } from '@sumbi/core/posts/comment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { confirmDeletion } from '../../../components/confirmDeletion';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showErrorToast } from '../../../services/toast';
import { useCurrentUser } from '../../../stores/sessionStore';
import { runAsMember } from '../../../stores/signInIntentStore';
import { ReportSheet } from '../../moderation/ReportSheet';
import { deleteComment } from './commentQueries';

interface CommentMenuSheetProps {
  /** Null closes the sheet. */
  comment: PostComment | null;
  postAuthorId: string;
  onClose(): void;
}

export function CommentMenuSheet({
  comment,
  postAuthorId,
  onClose,
}: CommentMenuSheetProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const userId = useCurrentUser()?.id;
  const disabled = !useIsOnline();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function requestDeletion(target: PostComment): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('comments.deleteTitle'),
      t(target.parentId ? 'comments.deleteReplyMessage' : 'comments.deleteMessage'),
    );
    if (isConfirmed) await deleteComment(target);
  }

  const actions: SheetAction[] = [];
  if (comment && userId !== comment.authorId) {
    actions.push({
      label: t('menu.report'),
      icon: 'flag-outline',
      disabled,
      onPress: () => runAsMember(() => setReportTarget({ type: 'comment', id: comment.id })),
    });
  }
  if (comment && (userId === comment.authorId || userId === postAuthorId)) {
    actions.push({
      label: t('common:actions.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      disabled,
      onPress: () => void requestDeletion(comment).catch(showErrorToast),
    });
  }
  return (
    <>
      <ActionSheet
        visible={comment !== null}
        title={t('comments.options')}
        actions={actions}
        onClose={onClose}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
