import { z } from 'zod';
import { certLevelSchema, memberSummarySchema } from '../accounts/user';
import { defineEndpoint } from '../contract/endpoint';
import { createTextSchema, emptyResponseSchema, idParamsSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';

const MAX_QUERY_LENGTH = 100;

/** A member in a list, with whether the viewer follows them. */
const listedMemberSchema = memberSummarySchema.extend({ isFollowing: z.boolean() });
export type ListedMember = z.infer<typeof listedMemberSchema>;

const memberProfileSchema = listedMemberSchema.extend({
  bio: z.string(),
  certLevel: certLevelSchema,
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  followsViewer: z.boolean(),
  /** The viewer has blocked this member. A member who blocked the viewer is not found. */
  isBlocked: z.boolean(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const handleParamsSchema = z.object({ handle: createTextSchema(MAX_QUERY_LENGTH).toLowerCase() });

export const memberEndpoints = {
  searchMembers: defineEndpoint({
    method: 'GET',
    path: '/users',
    summary: 'Members whose handle or name contains q. Without q, those whom the viewer follows.',
    access: 'public',
    query: pageQuerySchema.extend({ q: createTextSchema(MAX_QUERY_LENGTH).default('') }),
    response: createPageSchema(listedMemberSchema),
  }),
  getMemberProfile: defineEndpoint({
    method: 'GET',
    path: '/users/:handle',
    summary: "A member's public profile.",
    access: 'public',
    params: handleParamsSchema,
    response: memberProfileSchema,
  }),
  listFollowers: defineEndpoint({
    method: 'GET',
    path: '/users/:handle/followers',
    summary: "A member's followers, newest first.",
    access: 'public',
    params: handleParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listedMemberSchema),
  }),
  listFollowing: defineEndpoint({
    method: 'GET',
    path: '/users/:handle/following',
    summary: 'The members whom a member follows, newest first.',
    access: 'public',
    params: handleParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listedMemberSchema),
  }),
  followMember: defineEndpoint({
    method: 'PUT',
    path: '/follows/:id',
    summary: 'Follows the member with this id.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  unfollowMember: defineEndpoint({
    method: 'DELETE',
    path: '/follows/:id',
    summary: 'Stops following the member with this id.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  listBlockedMembers: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The members whom the viewer has blocked, newest first.',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(memberSummarySchema),
  }),
  blockMember: defineEndpoint({
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Blocks the member with this id and ends follows in both directions.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  unblockMember: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Unblocks the member with this id.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
