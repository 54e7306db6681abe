import { postEndpoints } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { create } from 'zustand';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { showErrorToast } from '../../services/toast';
import { subscribeToAccountChange } from '../../stores/sessionStore';
import { postKeys, updateCachedPost } from './postCache';

const ENDPOINTS = {
  isLiked: { on: postEndpoints.likePost, off: postEndpoints.unlikePost },
  isSaved: { on: postEndpoints.savePost, off: postEndpoints.unsavePost },
};

export type Reaction = keyof typeof ENDPOINTS;

interface ReactionState {
  /** The unanswered changes, oldest first. */
  pending: boolean[];
  acknowledged?: boolean;
}

/**
 * The likes and saves that changed on this device. They override fetched posts, so a page that was
 * requested before a change cannot undo it.
 */
const useReactionStore = create<Record<string, ReactionState | undefined>>(() => ({}));

subscribeToAccountChange(() => useReactionStore.setState({}, true));

// A like and an unlike in quick succession must reach the server in that order.
const runInOrder = createSerialQueue();

export function useReaction(post: Post, reaction: Reaction): boolean {
  const state = useReactionStore((states) => states[`${reaction}:${post.id}`]);
  return state?.pending.at(-1) ?? state?.acknowledged ?? post[reaction];
}

function settleOldestChange(key: string, outcome: Pick<ReactionState, 'acknowledged'>): void {
  const state = useReactionStore.getState()[key];
  if (state)
    useReactionStore.setState({ [key]: { ...state, ...outcome, pending: state.pending.slice(1) } });
}

/** Shows the change on every screen at once, and rolls it back if the request fails. */
export async function setReaction(
  postId: string,
  reaction: Reaction,
  isOn: boolean,
): Promise<void> {
  const key = `${reaction}:${postId}`;
  useReactionStore.setState(({ [key]: state }) => ({
    [key]: { ...state, pending: [...(state?.pending ?? []), isOn] },
  }));
  try {
    const endpoint = ENDPOINTS[reaction][isOn ? 'on' : 'off'];
    const response = await runInOrder(() => callApi(endpoint, { params: { id: postId } }));
    updateCachedPost(postId, { ...response, [reaction]: isOn });
    settleOldestChange(key, { acknowledged: isOn });
    if (reaction === 'isSaved') {
      // An open Saved list keeps the row, so that the change can be undone.
      void queryClient.invalidateQueries({
        queryKey: postKeys.list({ saved: true }),
        refetchType: 'none',
      });
    }
  } catch (error) {
    settleOldestChange(key, {});
    showErrorToast(error);
  }
}
