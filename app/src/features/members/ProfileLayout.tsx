import type { PostFilter } from '@sumbi/core/posts/endpoints';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { PostList } from '../feed/PostList';
import { PostMediaGrid } from '../feed/PostMediaGrid';

const TABS = ['media', 'posts'] as const;
type ProfileTab = (typeof TABS)[number];

interface ProfileLayoutProps {
  author: Pick<PostFilter, 'authorId' | 'authorHandle'>;
  /** The hint and action shown while the member has no posts. */
  emptyPrompt?: Pick<EmptyStateProps, 'hint' | 'action'>;
  /** The cards that describe the member. */
  children: ReactNode;
}

/** A member's cards above their posts, or beside them on a wide window. */
export function ProfileLayout({ author, emptyPrompt, children }: ProfileLayoutProps): ReactElement {
  const { t } = useTranslation('members');
  const { isSplit } = useWindowLayout();
  const [tab, setTab] = useState<ProfileTab>('media');
  const header = (
    <View className="gap-3 p-4">
      {!isSplit && children}
      <SegmentedTabs<ProfileTab>
        options={TABS.map((value) => ({ value, label: t(`profile.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );
  return (
    <View className="flex-1 flex-row">
      {isSplit && (
        <View className="w-[380px] border-r border-border">
          <ScrollContent>{children}</ScrollContent>
        </View>
      )}
      <View className="flex-1">
        {tab === 'media' ? (
          <PostMediaGrid
            filter={author}
            header={header}
            emptyState={{
              icon: 'image-multiple-outline',
              title: t('profile.noMedia'),
              ...emptyPrompt,
            }}
          />
        ) : (
          <PostList
            filter={author}
            header={header}
            emptyState={{ icon: 'text-box-outline', title: t('profile.noPosts'), ...emptyPrompt }}
          />
        )}
      </View>
    </View>
  );
}
