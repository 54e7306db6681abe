import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import { submitLocalReceipt } from '@sumbi/dev/server/localPurchases';
import { randomUUID } from 'node:crypto';
import { createBookingScenario, type BookingScenario } from './bookingFixtures';
import { uploadTestImage } from './mediaFixtures';
import { insertResort, insertSite } from './placeFixtures';
import { createTestComment, createTestPost } from './postFixtures';
import type { TestServer } from './testServer';

interface Activity {
  server: TestServer;
  member: MemberCaller;
  friend: MemberCaller;
  /** A unique word in every text that `member` writes. */
  marker: string;
  siteId: string;
}

export interface ActiveMember extends Activity {
  friendDiveId: string;
  friendPostId: string;
  bookingId: string;
}

const DIVE_FACTS = { date: '2024-05-01', bottomMin: 45, maxDepthM: 18 };

async function uploadImageKey(member: MemberCaller): Promise<string> {
  return (await uploadTestImage(member)).key;
}

async function logDives({ member, friend, marker, siteId }: Activity): Promise<string> {
  await member.call(allEndpoints.putDiveLog, {
    params: { id: randomUUID() },
    body: {
      ...DIVE_FACTS,
      siteId,
      notes: marker,
      buddyUserId: friend.id,
      media: [await uploadTestImage(member)],
      profile: { timeSec: [0, 60, 2700], depthM: [0, 18, 0] },
    },
  });
  await member.call(allEndpoints.putObservation, {
    params: { id: randomUUID() },
    body: {
      candidateLabel: marker,
      photoKey: await uploadImageKey(member),
      observedAt: '2024-05-01T10:00:00+09:00',
    },
  });
  await friend.call(allEndpoints.putDiveLog, {
    params: { id: randomUUID() },
    body: { ...DIVE_FACTS, buddyName: 'Sam', otherBuddies: [{ userId: member.id, name: marker }] },
  });
  const friendDive = await friend.call(allEndpoints.putDiveLog, {
    params: { id: randomUUID() },
    body: { ...DIVE_FACTS, notes: 'Two turtles', buddyUserId: member.id, buddyName: marker },
  });
  return friendDive.id;
}

async function publishPosts({ member, friend, marker, siteId }: Activity): Promise<string> {
  const mediaKeys = [await uploadImageKey(member)];
  const post = await createTestPost(member, {
    type: 'review',
    siteId,
    rating: 5,
    text: `#${marker}`,
    mediaKeys,
  });
  await createTestComment(friend, post.id);
  await friend.call(allEndpoints.likePost, { params: { id: post.id } });
  const params = { id: (await createTestPost(friend)).id };
  await createTestComment(member, params.id, { text: marker });
  await member.call(allEndpoints.savePost, { params });
  for (const caller of [member, friend]) await caller.call(allEndpoints.likePost, { params });
  return params.id;
}

async function interactWithMembers({ server, member, friend, marker }: Activity): Promise<void> {
  const stranger = await server.createMember();
  const thread = await member.call(allEndpoints.openDirectThread, {
    body: { memberId: friend.id },
  });
  for (const [sender, recipient] of [
    [member, friend],
    [friend, member],
  ] as const) {
    await sender.call(allEndpoints.followMember, { params: { id: recipient.id } });
    await sender.call(allEndpoints.sendMessage, {
      params: { id: thread.id },
      body: {
        id: randomUUID(),
        text: marker,
        photoKey: sender === member ? await uploadImageKey(member) : undefined,
      },
    });
    await sender.call(allEndpoints.createReport, {
      body: { targetType: 'member', targetId: recipient.id, reason: 'spam', note: marker },
    });
  }
  await member.call(allEndpoints.blockMember, { params: { id: stranger.id } });
}

async function contributePlaces({ server, member, marker, siteId }: Activity): Promise<void> {
  const params = { id: randomUUID() };
  await member.call(allEndpoints.putPrivateSite, {
    params,
    body: { name: marker, lat: 33.1, lng: 126.2 },
  });
  await member.call(allEndpoints.createSiteProposal, {
    body: { id: randomUUID(), siteId: params.id, note: marker },
  });
  await member.call(allEndpoints.addWishListSite, { params: { id: siteId } });
  await member.call(allEndpoints.createResortApplication, {
    body: {
      id: randomUUID(),
      resortId: await insertResort(server.db, []),
      evidence: `I am the owner, ${marker}.`,
    },
  });
}

async function moderateContent({ server, member, friend, siteId }: Activity): Promise<void> {
  const { db } = server;
  await db
    .updateTable('users')
    .set({ isModerator: true })
    .where('id', 'in', [member.id, friend.id])
    .execute();
  await member.call(allEndpoints.verifySite, { params: { id: siteId } });
  for (const [moderator, author] of [
    [member, friend],
    [friend, member],
  ] as const) {
    const params = await db
      .selectFrom('reportCases')
      .select('id')
      .where('authorId', '=', author.id)
      .executeTakeFirstOrThrow();
    await moderator.call(allEndpoints.decideReportCase, { params, body: { decision: 'dismiss' } });
  }
}

async function bookCourse(
  { server, member, marker }: Activity,
  scenario: BookingScenario,
): Promise<string> {
  const { resortId, operator } = scenario;
  const courseId = randomUUID();
  await operator.call(allEndpoints.putCourse, {
    params: { id: resortId, courseId },
    body: { name: 'Rescue Diver', agency: 'PADI', priceMinor: 500_000, currency: 'KRW' },
  });
  const license = await member.call(allEndpoints.putLicense, {
    params: { id: randomUUID() },
    body: {
      agency: 'PADI',
      level: 'Advanced',
      number: marker,
      issuedOn: '2023-01-01',
      photoKey: await uploadImageKey(member),
    },
  });
  const { id } = await scenario.createConfirmedBooking({
    courseId,
    note: marker,
    licenseIds: [license.id],
    emergencyContact: { name: marker, phone: '010-0000-0000' },
  });
  const thread = await member.call(allEndpoints.openBookingThread, { params: { id } });
  await member.call(allEndpoints.sendMessage, {
    params: { id: thread.id },
    body: { id: randomUUID(), text: marker },
  });
  await insertResort(server.db, [member.id, operator.id]);
  return id;
}

/** Creates a member who has used every feature, and a friend whom they have dived and talked with. */
export async function createActiveMember(server: TestServer): Promise<ActiveMember> {
  const scenario = await createBookingScenario(server);
  const member = scenario.diver;
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const activity = {
    server,
    member,
    marker,
    friend: await server.createMember(),
    siteId: await insertSite(server.db),
  };
  await member.call(allEndpoints.updateMe, {
    body: { displayName: marker, bio: marker, avatarKey: await uploadImageKey(member) },
  });
  const guide = await server.db.selectFrom('guides').select('slug').executeTakeFirstOrThrow();
  await member.call(allEndpoints.bookmarkGuide, { params: guide });
  await submitLocalReceipt(member, { buyerId: member.id });
  await interactWithMembers(activity);
  await contributePlaces(activity);
  await moderateContent(activity);
  return {
    ...activity,
    friendDiveId: await logDives(activity),
    friendPostId: await publishPosts(activity),
    bookingId: await bookCourse(activity, scenario),
  };
}
