import type { Page } from '@sumbi/core/contract/paging';
import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from '../../services/queryClient';

export type Pages<Item> = InfiniteData<Page<Item>>;

export const postKeys = {
  lists: ['posts', 'list'],
  list: (filter: PostFilter): QueryKey => ['posts', 'list', filter],
  newest: (filter: PostFilter): QueryKey => ['posts', 'newest', filter],
  detail: (postId: string): QueryKey => ['posts', 'detail', postId],
  comments: (postId: string): QueryKey => ['posts', 'comments', postId],
  tags: (query: string): QueryKey => ['posts', 'tags', query],
};

// A list that is being read must not shift, so only one that has no data reloads by itself.
queryClient.setQueryDefaults(postKeys.lists, {
  refetchOnWindowFocus: false,
  refetchOnReconnect: (query) => query.state.data === undefined,
});

export function updatePages<Item>(
  data: Pages<Item> | undefined,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> | undefined {
  const pages = data?.pages.map((page, index) => ({
    ...page,
    items: updateItems(page.items, index),
  }));
  return data && pages && { ...data, pages };
}

function updateCachedLists(updateItems: (posts: Post[]) => Post[]): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: postKeys.lists })) {
    queryClient.setQueryData<Pages<Post>>(queryKey, (data) => updatePages(data, updateItems), {
      // A local change must not make a stale list count as fresh.
      updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt,
    });
  }
}

export function findListedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<Pages<Post>>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((post) => post.id === postId);
}

/** Applies `changes` to every cached copy of the post. */
export function updateCachedPost(postId: string, changes: Partial<Post>): void {
  queryClient.setQueryData<Post>(
    postKeys.detail(postId),
    (post) => post && { ...post, ...changes },
  );
  updateCachedLists((posts) =>
    posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
  );
}

export function removeListedPost(postId: string): void {
  updateCachedLists((posts) => posts.filter((post) => post.id !== postId));
}

/** Makes the next refetch of the matching lists one request, however far they were scrolled. */
export function keepFirstPages(queryKey: QueryKey, { exact }: { exact: boolean }): void {
  queryClient.setQueriesData<Pages<Post>>(
    { queryKey, exact },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

/** Refetches what other areas derive from posts, such as ratings, profile counts and reels. */
export function invalidateDerivedQueries(): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'posts' });
}

/** Shows a post that the member has just published or edited, and reloads the lists that it affects. */
export function cacheSubmittedPost(post: Post, { isNew }: { isNew: boolean }): void {
  if (isNew) {
    removeListedPost(post.id);
    keepFirstPages(postKeys.lists, { exact: false });
    queryClient.setQueryData<Pages<Post>>(postKeys.list({}), (data) =>
      updatePages(data, (posts, pageIndex) => (pageIndex === 0 ? [post, ...posts] : posts)),
    );
  } else {
    updateCachedPost(post.id, post);
  }
  // After an edit the reader returns to the same scroll position, so open lists stay as they are.
  void queryClient.invalidateQueries({
    queryKey: postKeys.lists,
    refetchType: isNew ? 'active' : 'none',
  });
  invalidateDerivedQueries();
}
