import type { Post } from '@sumbi/core/posts/post';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { QueryFallback } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { usePost, usePosts } from '../../features/feed/postQueries';
import { listReels } from '../../features/reels/reel';
import { ReelViewer } from '../../features/reels/ReelViewer';
import { goBack } from '../../lib/navigation';
import { hasErrorCode } from '../../services/api/apiClient';

function ClipViewer({ post, mediaKey }: { post: Post; mediaKey?: string }): ReactElement {
  const { t } = useTranslation();
  const posts = usePosts({ hasVideo: true });
  const reels = useMemo(() => listReels(posts.data ?? [], post), [posts.data, post]);
  return (
    <ReelViewer
      reels={reels}
      posts={posts}
      initialKey={mediaKey}
      leading={
        <IconButton
          variant="overMedia"
          icon="arrow-left"
          label={t('actions.back')}
          onPress={goBack}
        />
      }
    />
  );
}

/** Reels, starting at one post's video. */
export default function ClipScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, mediaKey } = useLocalSearchParams<{ id: string; mediaKey?: string }>();
  const query = usePost(id);
  const post = query.data;
  if (!post || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title={t('menu.reels')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (listReels([post]).length === 0) return <Redirect href={routes.post(id)} />;
  return <ClipViewer post={post} mediaKey={mediaKey} />;
}
