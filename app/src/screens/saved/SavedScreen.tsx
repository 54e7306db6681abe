import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components/layout/ItemList';
import { Screen } from '../../components/layout/Screen';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { MemberOnly } from '../../components/MemberOnly';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { PostList } from '../../features/feed/PostList';
import { GuideCard } from '../../features/guides/GuideCard';
import { useGuides } from '../../features/guides/guideQueries';
import { openTab } from '../../lib/navigation';

const TABS = ['posts', 'guides'] as const;

function BookmarkedGuides({ emptyState }: { emptyState: EmptyStateProps }): ReactElement {
  return (
    <QueryContent query={useGuides()}>
      {(articles) => (
        <ItemList
          data={articles.filter((article) => article.bookmarked)}
          getKey={(article) => article.slug}
          renderItem={(article) => (
            <GuideCard article={article} onPress={() => router.push(routes.guide(article.slug))} />
          )}
          ListEmptyComponent={<EmptyState {...emptyState} />}
        />
      )}
    </QueryContent>
  );
}

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('posts');
  const emptyState: EmptyStateProps = {
    icon: 'bookmark-outline',
    title: t(`${tab}.emptyTitle`),
    hint: t(`${tab}.emptyHint`),
    action: {
      label: t(`${tab}.browse`),
      onPress: () => openTab(tab === 'posts' ? routes.feed : routes.guides),
    },
  };
  return (
    <Screen title={t('common:menu.saved')}>
      <MemberOnly icon="bookmark-outline" hint={t('guestHint')}>
        {() => (
          <>
            <TabBarRow>
              <SegmentedTabs
                options={TABS.map((value) => ({ value, label: t(`${value}.title`) }))}
                value={tab}
                onChange={setTab}
              />
            </TabBarRow>
            {tab === 'posts' ? (
              <PostList filter={{ saved: true }} emptyState={emptyState} />
            ) : (
              <BookmarkedGuides emptyState={emptyState} />
            )}
          </>
        )}
      </MemberOnly>
    </Screen>
  );
}
