import { create } from 'zustand';
import type { LocalMedia } from '../../services/media/localMedia';

export interface MessageDraft {
  text: string;
  photo: LocalMedia | null;
}

/** A draft belongs to one account and one thread. */
export interface DraftOwner {
  senderId: string;
  threadId: string;
}

const EMPTY_DRAFT: MessageDraft = { text: '', photo: null };

const useDraftStore = create<Record<string, MessageDraft | undefined>>(() => ({}));

function getDraftKey({ senderId, threadId }: DraftOwner): string {
  return `${senderId}:${threadId}`;
}

/** The composer's content. It outlives the screen, so leaving a thread loses no typed text. */
export function useMessageDraft(owner: DraftOwner): MessageDraft {
  return useDraftStore((drafts) => drafts[getDraftKey(owner)] ?? EMPTY_DRAFT);
}

export function updateMessageDraft(owner: DraftOwner, changes: Partial<MessageDraft>): void {
  const key = getDraftKey(owner);
  useDraftStore.setState((drafts) => ({ [key]: { ...EMPTY_DRAFT, ...drafts[key], ...changes } }));
}

/** Returns and clears the draft, so that the second press of a double tap finds none. */
export function takeMessageDraft(owner: DraftOwner): MessageDraft | undefined {
  const key = getDraftKey(owner);
  const draft = useDraftStore.getState()[key];
  useDraftStore.setState({ [key]: undefined });
  return draft;
}
