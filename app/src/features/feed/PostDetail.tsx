import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { hasErrorCode } from '../../services/api/apiClient';
import type { CommentInputHandle } from './comments/CommentInput';
import { useComments } from './comments/commentQueries';
import { PostComments } from './comments/PostComments';
import { PostCard } from './PostCard';
import { usePost } from './postQueries';

interface PostDetailProps {
  postId: string;
  onRemoved(): void;
}

/** A post with its comments, as a screen's content or as the pane beside the feed. */
export function PostDetail({ postId, onRemoved }: PostDetailProps): ReactElement {
  const { t } = useTranslation('feed');
  const query = usePost(postId);
  // Loads in parallel with the post.
  useComments(postId);
  const input = useRef<CommentInputHandle>(null);
  // A mistyped link has an id that fails validation.
  if (hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_input')) {
    return (
      <EmptyState
        icon="image-off-outline"
        title={t('post.missingTitle')}
        hint={t('post.missingHint')}
      />
    );
  }
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <QueryContent query={query}>
        {(post) => (
          <PostComments
            post={post}
            inputRef={input}
            header={
              <PostCard
                isExpanded
                isActive
                post={post}
                onOpen={() => input.current?.focusInput()}
                onRemoved={onRemoved}
              />
            }
          />
        )}
      </QueryContent>
    </KeyboardAvoidingView>
  );
}
