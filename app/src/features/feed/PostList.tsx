import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { PagedList } from '../../components/layout/PagedList';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { PostCard } from './PostCard';
import { usePosts } from './postQueries';

// A share of the viewport rather than of the post, which can be taller than a landscape window.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40, minimumViewTime: 150 };

interface PostListProps {
  filter: PostFilter;
  header?: ReactNode;
  emptyState: EmptyStateProps;
  /** Defaults to opening the post's screen. */
  onOpenPost?(postId: string): void;
  ref?: Ref<FlashListRef<Post>>;
}

function getPostId(post: Post): string {
  return post.id;
}

/** Rows are recycled among posts of the same structure. */
function getRowType({ media }: Post): string {
  if (media.length === 0) return 'text';
  return media.length === 1 ? 'single' : 'carousel';
}

export function PostList({ filter, onOpenPost, ...listProps }: PostListProps): ReactElement {
  const query = usePosts(filter);
  const [videoPostId, setVideoPostId] = useState<string>();

  const selectVideoPost = useCallback(({ viewableItems }: { viewableItems: ViewToken<Post>[] }) => {
    // A token outlives its item when the list shrinks.
    const posts = viewableItems.map((token) => token.item).filter(Boolean);
    setVideoPostId(posts.find((post) => post.media.some((item) => item.kind === 'video'))?.id);
  }, []);
  const renderPost = useCallback(
    (post: Post) => <PostCard post={post} isActive={post.id === videoPostId} onOpen={onOpenPost} />,
    [videoPostId, onOpenPost],
  );

  return (
    <PagedList
      flush
      testID="post-list"
      query={query}
      getKey={getPostId}
      getItemType={getRowType}
      renderItem={renderPost}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={selectVideoPost}
      {...listProps}
    />
  );
}
