import type { PostComment } from '@sumbi/core/posts/comment';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createAccountValue } from '../../../services/storage/storedValue';
import { showErrorToast } from '../../../services/toast';

export interface CommentDraft {
  /** It changes with the content, so only a repeat of the same comment is deduplicated. */
  id: string;
  text: string;
  parent: Pick<PostComment, 'id' | 'author'> | null;
}

interface CommentDraftState {
  draft: CommentDraft;
  changeDraft(changes: Partial<Omit<CommentDraft, 'id'>>): void;
  /** Empties the draft, unless it was edited after the comment with `sentId` was sent. */
  clearDraft(sentId: string): void;
}

const EMPTY_DRAFT: CommentDraft = { id: '', text: '', parent: null };

/** The member's unsent comment on a post. It survives leaving the post and a restart. */
export function useCommentDraft(userId: string, postId: string): CommentDraftState {
  const storage = useMemo(
    () => createAccountValue<CommentDraft>(userId, `commentDraft.${postId}`),
    [userId, postId],
  );
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const editedDraftId = useRef<string>(undefined);

  useEffect(() => {
    storage.read().then((stored) => {
      if (stored && editedDraftId.current === undefined) setDraft(stored);
    }, showErrorToast);
  }, [storage]);

  function saveDraft(nextDraft: CommentDraft): void {
    editedDraftId.current = nextDraft.id;
    setDraft(nextDraft);
    (nextDraft.text ? storage.write(nextDraft) : storage.remove()).catch(showErrorToast);
  }

  return {
    draft,
    changeDraft: (changes) => saveDraft({ ...draft, ...changes, id: randomUUID() }),
    clearDraft: (sentId) => {
      if ((editedDraftId.current ?? sentId) === sentId) saveDraft(EMPTY_DRAFT);
    },
  };
}
