import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '../../components/StatRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberProfile, type FollowListName } from './memberQueries';

const UNKNOWN_COUNT = '–';

export function ProfileCounts({ handle }: { handle: string }): ReactElement {
  const { t } = useTranslation('members');
  const { formatNumber } = useFormatters();
  const profile = useMemberProfile(handle).data;
  const formatCount = (count?: number): string =>
    count === undefined ? UNKNOWN_COUNT : formatNumber(count);
  const openFollowList = (list: FollowListName): void =>
    router.push({ pathname: `/members/${handle}/follows`, params: { list } });
  return (
    <StatRow
      stats={[
        { label: t('profile.posts'), value: formatCount(profile?.postCount) },
        {
          label: t('followLists.followers.title'),
          value: formatCount(profile?.followerCount),
          onPress: () => openFollowList('followers'),
        },
        {
          label: t('followLists.following.title'),
          value: formatCount(profile?.followingCount),
          onPress: () => openFollowList('following'),
        },
      ]}
    />
  );
}
