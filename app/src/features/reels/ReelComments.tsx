import type { Post } from '@sumbi/core/posts/post';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { PostComments } from '../feed/comments/PostComments';
import { DiveFactChips } from '../feed/DiveFactChips';
import { LinkedText } from '../feed/LinkedText';

type ReelCommentsProps = ComponentProps<typeof PostComments> & { post: Post };

/** The comments of a reel, under its whole caption and dive facts. */
export function ReelComments(props: ReelCommentsProps): ReactElement {
  const { post, onNavigate } = props;
  const header = (post.text !== '' || post.diveFacts !== null) && (
    <View className="mb-2 gap-2.5 border-b border-border px-5 pb-4">
      {post.text !== '' && <LinkedText text={post.text} onNavigate={onNavigate} />}
      <DiveFactChips facts={post.diveFacts} />
    </View>
  );
  return <PostComments {...props} key={post.id} header={header} />;
}
