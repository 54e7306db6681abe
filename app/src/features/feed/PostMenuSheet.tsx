import type { ReportTarget } from '@sumbi/core/moderation/report';
import type { Post } from '@sumbi/core/posts/post';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { confirmDeletion } from '../../components/confirmDeletion';
import { routes } from '../../config/routes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast, showToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { runAsMember } from '../../stores/signInIntentStore';
import { useBlockMember } from '../members/useBlockMember';
import { ReportSheet } from '../moderation/ReportSheet';
import { deletePost, refreshPost } from './postQueries';

interface PostMenuSheetProps {
  post: Post;
  visible: boolean;
  onClose(): void;
  /** Called after the post is deleted or its author is blocked. */
  onRemoved?(): void;
}

export function PostMenuSheet({
  post,
  visible,
  onClose,
  onRemoved,
}: PostMenuSheetProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const isOwnPost = useCurrentUser()?.id === post.authorId;
  const isOnline = useIsOnline();
  const blockMember = useBlockMember();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('menu.deleteTitle'), t('menu.deleteMessage'));
    if (!isConfirmed) return;
    await deletePost(post.id);
    showToast(t('menu.deleted'));
    onRemoved?.();
  }

  function closeReport(): void {
    setReportTarget(null);
    // This report may have been the one that hides the post.
    refreshPost(post.id);
  }

  const authorActions: SheetAction[] = [
    {
      label: t('common:actions.edit'),
      icon: 'pencil-outline',
      disabled: !isOnline || post.status === 'hidden',
      onPress: () => router.push(routes.editPost(post.id)),
    },
    {
      label: t('common:actions.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      disabled: !isOnline,
      onPress: () => void requestDeletion().catch(showErrorToast),
    },
  ];
  const readerActions: SheetAction[] = [
    {
      label: t('menu.report'),
      icon: 'flag-outline',
      disabled: !isOnline,
      onPress: () => runAsMember(() => setReportTarget({ type: 'post', id: post.id })),
    },
    {
      label: t('menu.block', { name: post.author.displayName }),
      icon: 'account-cancel-outline',
      destructive: true,
      disabled: !isOnline,
      onPress: () => blockMember(post.author, onRemoved),
    },
  ];
  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('menu.title')}
        actions={isOwnPost ? authorActions : readerActions}
        onClose={onClose}
      />
      <ReportSheet target={reportTarget} onClose={closeReport} />
    </>
  );
}
