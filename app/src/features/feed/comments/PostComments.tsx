import type { FlashListRef } from '@shopify/flash-list';
import type { PostComment } from '@sumbi/core/posts/comment';
import type { Post } from '@sumbi/core/posts/post';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ContentColumn } from '../../../components/layout/ContentColumn';
import { PagedList } from '../../../components/layout/PagedList';
import { layout } from '../../../config/tokens';
import { useCurrentUser } from '../../../stores/sessionStore';
import { runAsMember } from '../../../stores/signInIntentStore';
import { CommentInput, type CommentInputHandle } from './CommentInput';
import { CommentMenuSheet } from './CommentMenuSheet';
import { useComments } from './commentQueries';
import { CommentRow } from './CommentRow';

interface PostCommentsProps {
  post: Pick<Post, 'id' | 'authorId' | 'status'>;
  /** Scrolls with the comments. */
  header?: ReactNode;
  inputRef?: RefObject<CommentInputHandle | null>;
  /** Called before another screen opens, so that a surrounding sheet can close. */
  onNavigate?(): void;
}

/** The comments of a post above the comment field. The parent keeps it above the keyboard. */
export function PostComments({
  post,
  header,
  inputRef,
  onNavigate,
}: PostCommentsProps): ReactElement {
  const { t } = useTranslation('feed');
  const user = useCurrentUser();
  const query = useComments(post.id);
  const list = useRef<FlashListRef<PostComment>>(null);
  const ownInputRef = useRef<CommentInputHandle>(null);
  const input = inputRef ?? ownInputRef;
  const [menuComment, setMenuComment] = useState<PostComment | null>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const indexesById = useMemo(
    () => new Map<string | null, number>(query.data?.map((comment, index) => [comment.id, index])),
    [query.data],
  );

  const sentIndex = indexesById.get(sentCommentId);
  useEffect(() => {
    if (sentIndex === undefined) return;
    void list.current?.scrollToIndex({ index: sentIndex, viewPosition: 0.5, animated: false });
  }, [sentCommentId, sentIndex]);

  function runAfterSignIn(action: () => void): void {
    if (!user) onNavigate?.();
    runAsMember(action);
  }

  return (
    <View className="flex-1">
      <PagedList
        flush
        ref={list}
        query={query}
        header={header}
        getKey={(comment) => comment.id}
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            // A reply whose parent is hidden must not seem to answer the comment above it.
            isIndented={indexesById.has(comment.parentId)}
            onReply={(parent) => runAfterSignIn(() => input.current?.startReply(parent))}
            onOpenMenu={setMenuComment}
            onNavigate={onNavigate}
          />
        )}
        emptyState={{
          icon: 'chat-outline',
          title: t('comments.emptyTitle'),
          hint: t('comments.emptyHint'),
        }}
        contentContainerStyle={{ paddingBottom: layout.gutter }}
      />
      {user && post.status === 'active' && (
        <CommentInput
          key={`${user.id}:${post.id}`}
          ref={input}
          userId={user.id}
          postId={post.id}
          onSent={setSentCommentId}
        />
      )}
      {!user && (
        <View className="border-t border-border bg-bar">
          <ContentColumn className="px-4 py-2">
            <Button
              variant="secondary"
              label={t('comments.signIn')}
              onPress={() => runAfterSignIn(() => input.current?.focusInput())}
            />
          </ContentColumn>
        </View>
      )}
      <CommentMenuSheet
        comment={menuComment}
        postAuthorId={post.authorId}
        onClose={() => setMenuComment(null)}
      />
    </View>
  );
}
