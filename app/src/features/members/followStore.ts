import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { create } from 'zustand';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { showErrorToast } from '../../services/toast';
import { useSessionStore } from '../../stores/sessionStore';
import { MEMBERS_KEY } from './memberQueries';

/** The follows that changed on this device, by member id. They override cached responses. */
const useFollowStore = create<Record<string, boolean | undefined>>(() => ({}));

/** The states that the server has acknowledged. A refused change rolls back to them. */
const acknowledgedStates = new Map<string, boolean>();

useSessionStore.subscribe((session, previous) => {
  if (session.user?.id === previous.user?.id) return;
  acknowledgedStates.clear();
  useFollowStore.setState({}, true);
});

// A follow and an unfollow in quick succession must reach the server in that order.
const runInOrder = createSerialQueue();

export function useIsFollowing(memberId: string, fetchedIsFollowing: boolean): boolean {
  return useFollowStore((states) => states[memberId]) ?? fetchedIsFollowing;
}

/** Records that the server ended a follow, as it does on a block. */
export function recordFollowEnded(memberId: string): void {
  acknowledgedStates.set(memberId, false);
  useFollowStore.setState({ [memberId]: false });
}

/** Shows the change on every screen at once, and rolls it back if the server refuses. */
export async function setFollowing(memberId: string, isFollowing: boolean): Promise<void> {
  const endpoint = isFollowing ? memberEndpoints.followMember : memberEndpoints.unfollowMember;
  useFollowStore.setState({ [memberId]: isFollowing });
  try {
    await runInOrder(() => callApi(endpoint, { params: { id: memberId } }));
    acknowledgedStates.set(memberId, isFollowing);
    // An open list keeps the row of an unfollowed member, so that the change can be undone.
    void queryClient.invalidateQueries({ queryKey: MEMBERS_KEY, refetchType: 'none' });
    void queryClient.invalidateQueries({ queryKey: ['posts'], refetchType: 'none' });
    void queryClient.invalidateQueries({ queryKey: [...MEMBERS_KEY, 'profile'] });
  } catch (error) {
    useFollowStore.setState({ [memberId]: acknowledgedStates.get(memberId) });
    showErrorToast(error);
  }
}
