import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { usePosts } from '../../features/feed/postQueries';
import { listReels } from '../../features/reels/reel';
import { openReelComposer } from '../../features/reels/ReelHeader';
import { ReelViewer } from '../../features/reels/ReelViewer';
import { MenuSheet } from '../../features/shell/MenuSheet';
import { TabScreen } from '../../features/shell/TabScreen';
import { useWindowLayout } from '../../hooks/useWindowLayout';

export default function ReelsScreen(): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { hasRail } = useWindowLayout();
  const posts = usePosts({ hasVideo: true });
  const reels = useMemo(() => listReels(posts.data ?? []), [posts.data]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (reels.length === 0) {
    return (
      <TabScreen destination="reels">
        <QueryContent query={posts}>
          {() => (
            <EmptyState
              icon="movie-open-play-outline"
              title={t('empty.title')}
              hint={t('empty.hint')}
              action={{ label: t('postReel'), onPress: openReelComposer }}
            />
          )}
        </QueryContent>
      </TabScreen>
    );
  }
  return (
    <>
      <ReelViewer
        reels={reels}
        posts={posts}
        isAboveMenu={!hasRail}
        trailing={
          <IconButton
            variant="overMedia"
            icon="menu"
            label={t('common:menu.title')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <MenuSheet visible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
