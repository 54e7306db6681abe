import { postContentSchema } from '@sumbi/core/posts/post';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { createAccountValue } from '../../services/storage/storedValue';
import { showErrorToast } from '../../services/toast';
import { findListedPost } from '../feed/postCache';
import { DraftEditor } from './draftEditor';
import {
  buildPostContent,
  createDraftFromPost,
  createEmptyDraft,
  hasDraftContent,
  type PostDraft,
} from './postDraft';
import { useSubmissionStore } from './submissionStore';

const editorsByUserId = new Map<string, DraftEditor>();

/** True once the feed has shown that an attempt whose response was lost did succeed. */
function isAlreadyPublished(draft: PostDraft): boolean {
  const post = findListedPost(draft.id);
  if (!post) return false;
  const draftContent = postContentSchema.safeParse(buildPostContent(draft)).data;
  const postContent = postContentSchema.safeParse(buildPostContent(createDraftFromPost(post))).data;
  return JSON.stringify(draftContent) === JSON.stringify(postContent);
}

async function restoreEditor(userId: string): Promise<DraftEditor> {
  const currentEditor = editorsByUserId.get(userId);
  if (currentEditor && currentEditor.store.getState().submission.status !== 'done')
    return currentEditor;
  const storage = createAccountValue<PostDraft>(userId, 'postDraft');
  const storedDraft = await storage.read().catch(showErrorToast);
  const editor = new DraftEditor(userId, storedDraft ?? createEmptyDraft(randomUUID()), storage);
  editor.store.subscribe(({ submission }) =>
    useSubmissionStore.setState({ [userId]: submission.status }),
  );
  editorsByUserId.set(userId, editor);
  return editor;
}

async function openEditor(userId: string): Promise<DraftEditor> {
  const editor = await restoreEditor(userId);
  const { draft } = editor.store.getState();
  const isResumable =
    draft.delivery === 'unconfirmed' ? !isAlreadyPublished(draft) : hasDraftContent(draft);
  if (!isResumable) editor.replaceDraft(createEmptyDraft(randomUUID()));
  return editor;
}

/** Returns the editor of the member's one unpublished post. It is null for a guest and while loading. */
export function useComposeEditor(userId: string | undefined): DraftEditor | null {
  const [editor, setEditor] = useState<DraftEditor | null>(null);
  useEffect(() => {
    if (userId) void openEditor(userId).then(setEditor);
  }, [userId]);
  return editor?.userId === userId ? editor : null;
}
