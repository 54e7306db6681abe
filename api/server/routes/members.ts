import { memberEndpoints } from '@sumbi/core/members/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { blockMember, listBlockedMembers, unblockMember } from '../services/members/blocks';
import { followMember, listFollows, unfollowMember } from '../services/members/follows';
import { getMemberProfile } from '../services/members/profiles';
import { searchMembers } from '../services/members/searchMembers';

export function createMemberRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(memberEndpoints.searchMembers, ({ viewer, query }) =>
      searchMembers(db, viewer?.id ?? null, query),
    ),
    handleEndpoint(memberEndpoints.getMemberProfile, ({ viewer, params }) =>
      getMemberProfile(db, viewer?.id ?? null, params.handle),
    ),
    handleEndpoint(memberEndpoints.listFollowers, ({ viewer, params, query }) =>
      listFollows(db, viewer?.id ?? null, { ...params, name: 'followers' }, query),
    ),
    handleEndpoint(memberEndpoints.listFollowing, ({ viewer, params, query }) =>
      listFollows(db, viewer?.id ?? null, { ...params, name: 'following' }, query),
    ),
    handleEndpoint(memberEndpoints.followMember, async ({ viewer, params }) => {
      await followMember(context, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(memberEndpoints.unfollowMember, async ({ viewer, params }) => {
      await unfollowMember(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(memberEndpoints.listBlockedMembers, ({ viewer, query }) =>
      listBlockedMembers(db, viewer.id, query),
    ),
    handleEndpoint(memberEndpoints.blockMember, async ({ viewer, params }) => {
      await blockMember(context, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(memberEndpoints.unblockMember, async ({ viewer, params }) => {
      await unblockMember(db, viewer.id, params.id);
      return {};
    }),
  ];
}
