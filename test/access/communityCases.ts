import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { randomUUID } from 'node:crypto';
import { createTestComment, createTestPost } from '../support/postFixtures';
import type { Actors, Role } from './actors';
import {
  allowOnResource,
  allowRoles,
  EVERYONE,
  excludeRoles,
  MEMBERS,
  type EndpointCases,
} from './endpointCase';
import { PRIVATE_TEXT } from './privateValues';

const READERS = excludeRoles(EVERYONE, 'blockedMember');
const UNBLOCKED_MEMBERS = excludeRoles(MEMBERS, 'blockedMember');
const PARTICIPANTS: Role[] = ['owner', 'otherMember'];

function getOwnerId({ owner }: Actors): string {
  return owner.id;
}

function buildProfileRequest({ owner }: Actors) {
  return { params: { handle: owner.handle }, query: {} };
}

async function createPost({ owner }: Actors): Promise<string> {
  return (await createTestPost(owner)).id;
}

async function createReportCase(actors: Actors): Promise<string> {
  const targetId = await createPost(actors);
  await actors.otherMember.call(allEndpoints.createReport, {
    body: { targetType: 'post', targetId, reason: 'spam' },
  });
  const reportCase = await actors.server.db
    .selectFrom('reportCases')
    .select('id')
    .where('postId', '=', targetId)
    .executeTakeFirstOrThrow();
  return reportCase.id;
}

async function createThread({ owner, otherMember }: Actors): Promise<string> {
  const { id } = await owner.call(allEndpoints.openDirectThread, {
    body: { memberId: otherMember.id },
  });
  await owner.call(allEndpoints.sendMessage, {
    params: { id },
    body: { id: randomUUID(), text: 'Hello' },
  });
  return id;
}

async function createNotification({ server, owner }: Actors): Promise<string> {
  const id = randomUUID();
  await server.db
    .insertInto('notifications')
    .values({
      id,
      userId: owner.id,
      kind: 'booking_confirmed',
      refId: id,
      subjectName: PRIVATE_TEXT,
    })
    .execute();
  return id;
}

// Removing one's own follow, block or save is always allowed, and 422 refuses an action on oneself.
export const communityCases = {
  searchMembers: { allowed: EVERYONE, prepare: () => ({ query: { q: 'member' } }) },
  getMemberProfile: { allowed: READERS, prepare: buildProfileRequest },
  listFollowers: { allowed: READERS, prepare: buildProfileRequest },
  listFollowing: { allowed: READERS, prepare: buildProfileRequest },
  followMember: {
    ...allowOnResource(excludeRoles(UNBLOCKED_MEMBERS, 'owner'), getOwnerId),
    refusalStatus: 422,
  },
  unfollowMember: allowOnResource(MEMBERS, getOwnerId),
  listBlockedMembers: allowRoles(MEMBERS),
  blockMember: allowOnResource(MEMBERS, async ({ server }) => (await server.createMember()).id),
  unblockMember: allowOnResource(MEMBERS, getOwnerId),
  listPosts: allowOnResource(EVERYONE, createPost),
  getPost: allowOnResource(READERS, createPost),
  createPost: {
    allowed: MEMBERS,
    prepare: () => ({ body: { id: randomUUID(), type: 'story', text: 'Calm #jeju' } }),
  },
  updatePost: allowOnResource(['owner'], createPost, { text: 'Edited' }),
  deletePost: allowOnResource(['owner'], createPost),
  likePost: allowOnResource(UNBLOCKED_MEMBERS, createPost),
  unlikePost: allowOnResource(UNBLOCKED_MEMBERS, createPost),
  savePost: allowOnResource(UNBLOCKED_MEMBERS, createPost),
  unsavePost: allowOnResource(MEMBERS, createPost),
  listComments: allowOnResource(READERS, createPost),
  createComment: {
    allowed: UNBLOCKED_MEMBERS,
    prepare: async (actors) => ({
      params: { id: await createPost(actors) },
      body: { id: randomUUID(), text: 'Lovely' },
    }),
  },
  deleteComment: allowOnResource(
    ['owner'],
    async (actors) => (await createTestComment(actors.owner, await createPost(actors))).id,
  ),
  listTags: allowRoles(EVERYONE),
  createReport: {
    allowed: excludeRoles(UNBLOCKED_MEMBERS, 'owner'),
    refusalStatus: 422,
    prepare: async (actors) => ({
      body: { targetType: 'post', targetId: await createPost(actors), reason: 'spam' },
    }),
  },
  listReportCases: allowOnResource(['moderator'], createReportCase),
  decideReportCase: allowOnResource(['moderator'], createReportCase, { decision: 'hide' }),
  listModerationActions: allowRoles(['moderator']),
  listThreads: allowOnResource(MEMBERS, createThread),
  openDirectThread: {
    allowed: excludeRoles(UNBLOCKED_MEMBERS, 'owner'),
    refusalStatus: 422,
    prepare: ({ owner }) => ({ body: { memberId: owner.id } }),
  },
  getThread: allowOnResource(PARTICIPANTS, createThread),
  listMessages: allowOnResource(PARTICIPANTS, createThread),
  sendMessage: {
    allowed: PARTICIPANTS,
    prepare: async (actors) => ({
      params: { id: await createThread(actors) },
      body: { id: randomUUID(), text: 'Hi' },
    }),
  },
  markThreadRead: allowOnResource(PARTICIPANTS, createThread),
  listNotifications: allowOnResource(MEMBERS, createNotification),
  getUnreadCounts: allowRoles(MEMBERS),
  getNotification: allowOnResource(['owner'], createNotification),
  markNotificationRead: allowOnResource(['owner'], createNotification),
  markAllNotificationsRead: allowRoles(MEMBERS),
} satisfies EndpointCases;
