import type { MemberSummary } from '@sumbi/core/accounts/user';
import {
  memberEndpoints,
  type ListedMember,
  type MemberProfile,
} from '@sumbi/core/members/endpoints';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';
import { adoptFollowState } from './followStore';
import { memberKeys } from './memberKeys';

export type FollowListName = 'followers' | 'following';

export function useMemberProfile(handle: string): UseQueryResult<MemberProfile> {
  const isOwnProfile = useCurrentUser()?.handle === handle;
  return useQuery({
    queryKey: [...memberKeys.profiles, handle],
    queryFn: () =>
      adoptFollowState(callApi(memberEndpoints.getMemberProfile, { params: { handle } })),
    ...(isOwnProfile ? PERSISTED_QUERY : {}),
  });
}

/** Searches handles and names. An empty `q` lists the members whom the viewer follows. */
export function useMemberSearch(q: string, excludedId?: string): PagedQuery<ListedMember> {
  return usePagedQuery({
    queryKey: [...memberKeys.all, 'search', q, excludedId],
    fetchPage: async (cursor) => {
      const page = await callApi(memberEndpoints.searchMembers, { query: { q, cursor } });
      return { ...page, items: page.items.filter((member) => member.id !== excludedId) };
    },
  });
}

export function useFollowList(handle: string, listName: FollowListName): PagedQuery<ListedMember> {
  const endpoint =
    listName === 'followers' ? memberEndpoints.listFollowers : memberEndpoints.listFollowing;
  return usePagedQuery({
    queryKey: [...memberKeys.all, listName, handle],
    fetchPage: (cursor) => callApi(endpoint, { params: { handle }, query: { cursor } }),
  });
}

export function useBlockedMembers(): PagedQuery<MemberSummary> {
  return usePagedQuery({
    queryKey: [...memberKeys.all, 'blocked'],
    fetchPage: (cursor) => callApi(memberEndpoints.listBlockedMembers, { query: { cursor } }),
  });
}
