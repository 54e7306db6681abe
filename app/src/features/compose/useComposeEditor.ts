import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { createAccountValue } from '../../services/storage/storedValue';
import { showErrorToast } from '../../services/toast';
import { DraftEditor } from './draftEditor';
import { createEmptyDraft, hasDraftContent, type PostDraft } from './postDraft';

const editorsByUserId = new Map<string, DraftEditor>();

function isResumable(draft: PostDraft): boolean {
  return hasDraftContent(draft) || draft.delivery === 'unconfirmed';
}

async function openEditor(userId: string): Promise<DraftEditor> {
  const currentEditor = editorsByUserId.get(userId);
  if (currentEditor) {
    const { draft, submission } = currentEditor.store.getState();
    if (submission.status !== 'done' && isResumable(draft)) return currentEditor;
  }
  const storage = createAccountValue<PostDraft>(userId, 'postDraft');
  const storedDraft = await storage.read().catch(showErrorToast);
  const draft =
    storedDraft && isResumable(storedDraft) ? storedDraft : createEmptyDraft(randomUUID());
  const editor = new DraftEditor(userId, draft, storage);
  editorsByUserId.set(userId, editor);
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
