import { create } from 'zustand';
import type { Submission } from './draftEditor';

/** The submission status of each member's new post, by user id, for the screens outside Compose. */
export const useSubmissionStore = create<Record<string, Submission['status'] | undefined>>(
  () => ({}),
);
