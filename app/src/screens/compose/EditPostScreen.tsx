import type { Post } from '@sumbi/core/posts/post';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { DraftEditor } from '../../features/compose/draftEditor';
import { createDraftFromPost } from '../../features/compose/postDraft';
import { PostForm } from '../../features/compose/PostForm';
import { usePost } from '../../features/feed/postQueries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { goBack } from '../../lib/navigation';

function EditPostForm({ post }: { post: Post }): ReactElement {
  const [originalDraft] = useState(() => createDraftFromPost(post));
  const [editor] = useState(() => new DraftEditor(post.authorId, originalDraft));
  const releaseGuard = useDiscardGuard(
    useStore(editor.store, ({ draft }) => draft !== originalDraft),
  );
  // Deletes the files that an abandoned edit has added.
  useEffect(() => () => editor.replaceDraft(originalDraft), [editor, originalDraft]);
  return (
    <PostForm
      editor={editor}
      onSubmitted={() => {
        releaseGuard();
        goBack(routes.post(post.id));
      }}
    />
  );
}

export default function EditPostScreen(): ReactElement {
  const { t } = useTranslation('compose');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  return (
    <Screen title={t('editTitle')}>
      <MemberOnly>
        {(user) => (
          <QueryContent query={query}>
            {(post) =>
              post.authorId === user.id ? (
                <EditPostForm post={post} />
              ) : (
                <EmptyState icon="lock-outline" title={t('authorOnly')} />
              )
            }
          </QueryContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
