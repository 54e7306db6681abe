import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useFollowList, type FollowListName } from '../../features/members/memberQueries';
import { MemberRow } from '../../features/members/MemberRow';

const LIST_NAMES: FollowListName[] = ['followers', 'following'];

export default function FollowsScreen(): ReactElement {
  const { t } = useTranslation('members');
  const { handle, list } = useLocalSearchParams<{ handle: string; list?: string }>();
  const listName = list === 'following' ? 'following' : 'followers';
  return (
    <Screen title={`@${handle}`}>
      <PagedList
        flush
        query={useFollowList(handle, listName)}
        header={
          <SegmentedTabs
            options={LIST_NAMES.map((value) => ({ value, label: t(`followLists.${value}.title`) }))}
            value={listName}
            onChange={(value) => router.setParams({ list: value })}
            className="mx-4 mb-2 mt-3"
          />
        }
        getKey={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} />}
        emptyState={{
          icon: 'account-multiple-outline',
          title: t(`followLists.${listName}.emptyTitle`),
          hint: t('followLists.emptyHint'),
        }}
      />
    </Screen>
  );
}
