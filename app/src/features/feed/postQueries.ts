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
  keepFirstPages,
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
  const queryKey = postKeys.list(filter);
  const query = usePagedQuery({
    queryKey,
    fetchPage: (cursor) => callApi(postEndpoints.listPosts, { query: { ...filter, cursor } }),
    persisted: isPersistedFilter(filter),
  });
  return {
    ...query,
    refetch: (options) => {
      if (onlineManager.isOnline()) keepFirstPages(queryKey, { exact: true });
      return query.refetch(options);
    },
  };
}

/** Fetches a post and brings its copies in the lists up to date. */
export async function fetchPost(id: string): Promise<Post> {
  try {
    const post = await callApi(postEndpoints.getPost, { params: { id } });
    updateCachedPost(id, post);
    return post;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) removeListedPost(id);
    throw error;
  }
}

/** Shows the copy in a list at once, offline too, while the current version loads. */
export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: postKeys.detail(id),
    queryFn: () => fetchPost(id),
    placeholderData: () => findListedPost(id),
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
