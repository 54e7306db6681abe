import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SplitView } from '../../components/layout/SplitView';
import { EmptyState } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import { FeedList } from '../../features/feed/FeedList';
import { PostDetail } from '../../features/feed/PostDetail';
import { PopularTags } from '../../features/search/PopularTags';
import { TabScreen } from '../../features/shell/TabScreen';
import { useSplitSelection } from '../../hooks/useSplitSelection';

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const selection = useSplitSelection(routes.post);
  return (
    <TabScreen
      destination="feed"
      action={
        <IconButton
          variant="outlined"
          icon="magnify"
          label={t('common:actions.search')}
          onPress={() => router.push(routes.search())}
        />
      }
    >
      <SplitView
        selection={selection}
        list={<FeedList onOpenPost={selection.openItem} />}
        renderDetail={(postId) => <PostDetail postId={postId} onRemoved={selection.closeItem} />}
        placeholder={
          <ScrollContent>
            <EmptyState
              icon="chat-outline"
              title={t('empty.selectTitle')}
              hint={t('empty.selectHint')}
            >
              <PopularTags onSelect={(q) => router.push(routes.search({ q }))} />
            </EmptyState>
          </ScrollContent>
        }
      />
    </TabScreen>
  );
}
