import { postEndpoints, type PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { callApi } from '../../services/api/api';
import { postKeys } from './postCache';

interface NewPosts {
  hasNewPosts: boolean;
  checkAgain(): void;
}

/** Polls for a post that is newer than `listedPosts`, while the screen is in front. */
export function useNewPosts(filter: PostFilter, listedPosts: Post[] | undefined): NewPosts {
  const { data: newestCreatedAt, refetch } = useQuery({
    queryKey: postKeys.newest(filter),
    queryFn: async () => {
      const { items } = await callApi(postEndpoints.listPosts, { query: { ...filter, limit: 1 } });
      return items[0]?.createdAt ?? '';
    },
    // The list has just loaded, so the first check can wait.
    initialData: '',
    enabled: useIsFocused(),
    refetchInterval: MINUTE_MS,
    refetchOnReconnect: 'always',
  });
  return {
    hasNewPosts: listedPosts !== undefined && newestCreatedAt > (listedPosts[0]?.createdAt ?? ''),
    checkAgain: () => void refetch(),
  };
}
