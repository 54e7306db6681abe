import { postEndpoints, type PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { hasErrorCode } from '../../services/api/apiClient';
import { queryClient } from '../../services/queryClient';
import {
  findListedPost,
  invalidateDerivedQueries,
  keepFirstPage,
  postKeys,
  removeListedPost,
  updateCachedPost,
} from './postCache';

/** The feeds and the saved posts stay readable offline. */
function isPersistedFilter({ following, saved, ...otherFilters }: PostFilter): boolean {
  return Object.keys(otherFilters).length === 0;
}

/** `refetch` restarts the list from its first page. */
export function usePosts(filter: PostFilter): PagedQuery<Post> {
  const query = usePagedQuery({
    queryKey: postKeys.list(filter),
    fetchPage: (cursor) => callApi(postEndpoints.listPosts, { query: { ...filter, cursor } }),
    persisted: isPersistedFilter(filter),
  });
  return {
    ...query,
    refetch: (options) => {
      if (onlineManager.isOnline()) keepFirstPage(filter);
      return query.refetch(options);
    },
  };
}

/** Fetches a post and brings its copies in the lists up to date. */
async function fetchPost(id: string): Promise<Post> {
  try {
    const post = await callApi(postEndpoints.getPost, { params: { id } });
    updateCachedPost(id, post);
    return post;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) removeListedPost(id);
    throw error;
  }
}

/** Falls back to the copy in a list while the post loads, and when it cannot be loaded. */
export function usePost(id: string): Pick<UseQueryResult<Post>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch } = useQuery({
    queryKey: postKeys.detail(id),
    queryFn: () => fetchPost(id),
  });
  return { data: data ?? findListedPost(id), error, refetch };
}

/** Reloads a post wherever it is shown. One that has become hidden leaves the lists. */
export function refreshPost(id: string): void {
  void queryClient.prefetchQuery({
    queryKey: postKeys.detail(id),
    queryFn: () => fetchPost(id),
    staleTime: 0,
  });
}

export async function deletePost(id: string): Promise<void> {
  await callApi(postEndpoints.deletePost, { params: { id } });
  removeListedPost(id);
  void queryClient.invalidateQueries({ queryKey: postKeys.detail(id) });
  invalidateDerivedQueries();
}

/** Returns the tags that start with `q`, or the popular ones if it is empty. */
export function useTags(q: string): PagedQuery<{ label: string }> {
  return usePagedQuery({
    queryKey: postKeys.tags(q),
    fetchPage: () => callApi(postEndpoints.listTags, { query: { q } }),
  });
}
