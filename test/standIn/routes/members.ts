import { ApiError } from '@sumbi/core/contract/errors';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { handleEndpoint } from '../route';
import { getById, type Store } from '../store';
import { createNotification } from './notifications';
import { listVisiblePosts } from './posts';

export function assertMemberReachable(store: Store, viewerId: string, memberId: string): void {
  if (viewerId === memberId) throw new ApiError('target_is_self');
  if (store.isBlockedBetween(viewerId, memberId)) throw new ApiError('not_found');
}

export const memberRoutes = [
  handleEndpoint(memberEndpoints.getMemberProfile, ({ store, viewer, params }) => {
    const viewerId = viewer?.id ?? '';
    const member = store.accounts.find(({ user }) => user.handle === params.handle);
    if (!member || member.blockedIds.has(viewerId)) throw new ApiError('not_found');
    return {
      ...member.user,
      postCount: listVisiblePosts(store, viewer).filter((post) => post.authorId === member.id)
        .length,
      followerCount: store.accounts.filter(({ followeeIds }) => followeeIds.has(member.id)).length,
      followingCount: member.followeeIds.size,
      isFollowing: viewer?.followeeIds.has(member.id) ?? false,
      followsViewer: member.followeeIds.has(viewerId),
      isBlocked: viewer?.blockedIds.has(member.id) ?? false,
    };
  }),
  handleEndpoint(memberEndpoints.followMember, ({ store, viewer, params }) => {
    assertMemberReachable(store, viewer.id, params.id);
    if (viewer.followeeIds.has(params.id)) return;
    viewer.followeeIds.add(params.id);
    createNotification(store, {
      userId: params.id,
      actorId: viewer.id,
      kind: 'follow',
      refId: viewer.id,
    });
  }),
  handleEndpoint(memberEndpoints.unfollowMember, ({ viewer, params }) => {
    viewer.followeeIds.delete(params.id);
  }),
  handleEndpoint(memberEndpoints.blockMember, ({ store, viewer, params }) => {
    if (params.id === viewer.id) throw new ApiError('target_is_self');
    getById(store.accounts, params.id).followeeIds.delete(viewer.id);
    viewer.followeeIds.delete(params.id);
    viewer.blockedIds.add(params.id);
  }),
  handleEndpoint(memberEndpoints.unblockMember, ({ viewer, params }) => {
    viewer.blockedIds.delete(params.id);
  }),
];
