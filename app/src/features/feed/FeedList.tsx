import type { FlashListRef } from '@shopify/flash-list';
import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingButton } from '../../components/FloatingButton';
import { Pill } from '../../components/Pill';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { runAsMember } from '../../stores/signInIntentStore';
import { PendingPostNotice } from '../compose/PendingPostNotice';
import { keepFirstPage } from './postCache';
import { PostList } from './PostList';
import { usePosts } from './postQueries';
import { useNewPosts } from './useNewPosts';

const FEED_TABS = ['all', 'following'] as const;
type FeedTab = (typeof FEED_TABS)[number];

const FEED_FILTERS: Record<FeedTab, PostFilter> = { all: {}, following: { following: true } };

function openCompose(): void {
  runAsMember(() => router.push(routes.compose()));
}

export function FeedList({ onOpenPost }: { onOpenPost(postId: string): void }): ReactElement {
  const { t } = useTranslation('feed');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const list = useRef<FlashListRef<Post>>(null);
  const [chosenTab, setChosenTab] = useState<FeedTab>('all');
  const tab = user ? chosenTab : 'all';
  const filter = FEED_FILTERS[tab];
  const { data: posts, refetch } = usePosts(filter);
  const { hasNewPosts, checkAgain } = useNewPosts(filter, posts);

  // Compose returns here with `published`, and the member's post is then at the top of All.
  const { published } = useLocalSearchParams<{ published?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (!published) return;
      setChosenTab('all');
      list.current?.scrollToOffset({ offset: 0, animated: false });
      router.setParams({ published: undefined });
    }, [published]),
  );

  function selectTab(nextTab: FeedTab): void {
    if (nextTab === tab) return;
    if (isOnline) keepFirstPage(FEED_FILTERS[nextTab]);
    runAsMember(() => setChosenTab(nextTab));
  }

  async function showNewPosts(): Promise<void> {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    const { error } = await refetch();
    if (error) showErrorToast(error);
    else checkAgain();
  }

  const emptyStates: Record<FeedTab, EmptyStateProps> = {
    all: { icon: 'image-multiple-outline', title: t('empty.allTitle'), hint: t('empty.allHint') },
    following: {
      icon: 'account-multiple-plus-outline',
      title: t('empty.followingTitle'),
      hint: t('empty.followingHint'),
      action: {
        label: t('empty.findDivers'),
        onPress: () => router.push(routes.search({ tab: 'members' })),
      },
    },
  };
  return (
    <View className="flex-1">
      {user && <PendingPostNotice userId={user.id} />}
      <PostList
        ref={list}
        filter={filter}
        emptyState={emptyStates[tab]}
        onOpenPost={onOpenPost}
        header={
          <View className="border-b border-border px-4 py-2">
            <SegmentedTabs
              options={FEED_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={selectTab}
            />
          </View>
        }
      />
      {hasNewPosts && isOnline && (
        <View aria-live="polite" className="absolute top-16 self-center">
          <Pill selected icon="arrow-up" label={t('showNewPosts')} onPress={showNewPosts} />
        </View>
      )}
      <FloatingButton
        icon="camera-plus-outline"
        label={t('newPost')}
        disabled={!isOnline}
        onPress={openCompose}
      />
    </View>
  );
}
