import { memberEndpoints, type MemberProfile } from '@sumbi/core/members/endpoints';
import { create } from 'zustand';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { showErrorToast } from '../../services/toast';
import { subscribeToAccountChange, useSessionStore } from '../../stores/sessionStore';
import { postKeys } from '../feed/postCache';
import { memberKeys } from './memberKeys';

/** The latest known follow states, by member id. They override cached responses. */
const useFollowStore = create<Record<string, boolean | undefined>>(() => ({}));

/** The states that the server has acknowledged. A refused change rolls back to them. */
const acknowledgedStates = new Map<string, boolean>();

subscribeToAccountChange(() => {
  acknowledgedStates.clear();
  useFollowStore.setState({}, true);
});

// A follow and an unfollow in quick succession must reach the server in that order.
const runInOrder = createSerialQueue();
let startedChangeCount = 0;
let settledChangeCount = 0;

export function useIsFollowing(memberId: string, fetchedIsFollowing: boolean): boolean {
  return useFollowStore((states) => states[memberId]) ?? fetchedIsFollowing;
}

/** Records a state that the server holds. */
export function recordFollowState(memberId: string, isFollowing: boolean): void {
  acknowledgedStates.set(memberId, isFollowing);
  useFollowStore.setState({ [memberId]: isFollowing });
}

/** Picks up a change made elsewhere, unless a change on this device overlapped `profileRequest`. */
export async function adoptFollowState(
  profileRequest: Promise<MemberProfile>,
): Promise<MemberProfile> {
  const settledCountAtStart = settledChangeCount;
  const userIdAtStart = useSessionStore.getState().user?.id;
  const profile = await profileRequest;
  const isSameAccount = useSessionStore.getState().user?.id === userIdAtStart;
  if (isSameAccount && startedChangeCount === settledCountAtStart) {
    recordFollowState(profile.id, profile.isFollowing);
  }
  return profile;
}

/** Shows the change on every screen at once, and rolls it back if the server refuses. */
export async function setFollowing(memberId: string, isFollowing: boolean): Promise<void> {
  const endpoint = isFollowing ? memberEndpoints.followMember : memberEndpoints.unfollowMember;
  useFollowStore.setState({ [memberId]: isFollowing });
  startedChangeCount += 1;
  try {
    await runInOrder(() => callApi(endpoint, { params: { id: memberId } }));
    acknowledgedStates.set(memberId, isFollowing);
    // An open list keeps the row of an unfollowed member, so that the change can be undone.
    void queryClient.invalidateQueries({ queryKey: memberKeys.all, refetchType: 'none' });
    void queryClient.invalidateQueries({ queryKey: postKeys.lists, refetchType: 'none' });
    void queryClient.invalidateQueries({ queryKey: memberKeys.profiles });
  } catch (error) {
    useFollowStore.setState({ [memberId]: acknowledgedStates.get(memberId) });
    showErrorToast(error);
  } finally {
    settledChangeCount += 1;
  }
}
