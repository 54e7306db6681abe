import type { PostFilter } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { PagedList } from '../../components/layout/PagedList';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { PostMediaTile } from './PostMediaTile';
import { usePosts } from './postQueries';

const COLUMN_COUNT = 3;

interface PostMediaGridProps {
  filter: PostFilter;
  header?: ReactNode;
  emptyState: EmptyStateProps;
}

function renderTile(post: Post): ReactElement {
  return (
    <View className="p-px">
      <PostMediaTile post={post} />
    </View>
  );
}

/** The matching posts that have media, as a grid of their first pictures. */
export function PostMediaGrid({ filter, ...listProps }: PostMediaGridProps): ReactElement {
  const query = usePosts({ ...filter, hasMedia: true });
  return (
    <ContentColumn className="flex-1">
      <PagedList
        flush
        numColumns={COLUMN_COUNT}
        query={query}
        getKey={(post) => post.id}
        renderItem={renderTile}
        {...listProps}
      />
    </ContentColumn>
  );
}
