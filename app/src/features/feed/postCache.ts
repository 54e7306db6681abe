import type { Page } from '@sumbi/core/contract/paging';
import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import type { InfiniteData, QueryFilters, QueryKey } from '@tanstack/react-query';
import { queryClient } from '../../services/queryClient';

export type Pages<Item> = InfiniteData<Page<Item>>;

export const postKeys = {
  lists: ['posts', 'list'],
  list: (filter: PostFilter): QueryKey => ['posts', 'list', filter],
  newest: (filter: PostFilter): QueryKey => ['posts', 'newest', filter],
  details: ['posts', 'detail'],
  detail: (postId: string): QueryKey => ['posts', 'detail', postId],
  commentLists: ['posts', 'comments'],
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

function updateLists(
  filters: QueryFilters,
  updateList: (data: Pages<Post> | undefined) => Pages<Post> | undefined,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
    // A local change must not make a stale list count as fresh.
    const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, updateList, { updatedAt });
  }
}

function updateListedPosts(updateItems: (posts: Post[]) => Post[]): void {
  updateLists({ queryKey: postKeys.lists }, (data) => updatePages(data, updateItems));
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
  updateListedPosts((posts) =>
    posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
  );
}

export function removeListedPost(postId: string): void {
  updateListedPosts((posts) => posts.filter((post) => post.id !== postId));
}

/** Makes the next refetch of one list, or of all, a single request however far it was scrolled. */
export function keepFirstPage(filter?: PostFilter): void {
  updateLists(
    filter ? { queryKey: postKeys.list(filter), exact: true } : { queryKey: postKeys.lists },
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
    keepFirstPage();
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
