import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { insertBooking } from '@sumbi/test/support/bookingFixtures';
import { openTestThread, sendTestMessage } from '@sumbi/test/support/messageFixtures';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { createTestPost } from '@sumbi/test/support/postFixtures';
import { expect, test } from 'vitest';

const server = await startSuiteServer();

const listNotifications = async (member) =>
  (await member.call(notificationEndpoints.listNotifications, { query: {} })).items;
const getUnreadCounts = (member) => member.call(notificationEndpoints.getUnreadCounts, {});

async function addFollower(member) {
  const follower = await server.createMember();
  await follower.call(memberEndpoints.followMember, { params: { id: member.id } });
  return follower;
}

test('like, unlike and like notifies once', async () => {
  const [author, reader] = await Promise.all([server.createMember(), server.createMember()]);
  const params = { id: (await createTestPost(author)).id };
  await reader.call(postEndpoints.likePost, { params });
  await reader.call(postEndpoints.unlikePost, { params });
  await reader.call(postEndpoints.likePost, { params });

  expect(await listNotifications(author)).toMatchObject([
    { kind: 'like', refId: params.id, actor: { id: reader.id }, read: false },
  ]);
});

test('follow, unfollow and follow notifies once', async () => {
  const member = await server.createMember();
  const follower = await addFollower(member);
  await follower.call(memberEndpoints.unfollowMember, { params: { id: member.id } });
  await follower.call(memberEndpoints.followMember, { params: { id: member.id } });

  expect(await listNotifications(member)).toMatchObject([{ kind: 'follow', refId: follower.id }]);
});

test("a booking notification names the resort in the reader's language", async () => {
  const [guest, operator] = [
    await server.createMember({ locale: 'ko' }),
    await server.createMember(),
  ];
  const resortId = await insertResort(server.db, [operator.id], {
    names: '{"ko":"바다 다이버스"}',
  });
  const id = await insertBooking(server.db, { userId: guest.id, resortId });
  await operator.call(bookingEndpoints.confirmBooking, { params: { id }, body: {} });

  expect(await listNotifications(guest)).toMatchObject([{ subjectName: '바다 다이버스' }]);
});

test('a muted category creates no notification, and its messages still arrive', async () => {
  const recipient = await server.createMember({ mutedNotifications: ['messages'] });
  const sender = await server.createMember();
  await sendTestMessage(sender, await openTestThread(sender, recipient), 'Hello');

  expect(await getUnreadCounts(recipient)).toEqual({ notifications: 0, messages: 1 });
});

test('the messages of a thread share one notification, which reading the thread clears', async () => {
  const [sender, recipient] = await Promise.all([server.createMember(), server.createMember()]);
  const threadId = await openTestThread(sender, recipient);
  await sendTestMessage(sender, threadId, 'One');
  await sendTestMessage(sender, threadId, 'Two');
  expect(await getUnreadCounts(recipient)).toEqual({ notifications: 1, messages: 2 });

  await recipient.call(messageEndpoints.markThreadRead, { params: { id: threadId }, body: {} });
  expect(await getUnreadCounts(recipient)).toEqual({ notifications: 0, messages: 0 });
});

test("a block hides the blocked member's earlier notifications", async () => {
  const member = await server.createMember();
  const follower = await addFollower(member);
  await member.call(memberEndpoints.blockMember, { params: { id: follower.id } });

  expect(await listNotifications(member)).toEqual([]);
  expect((await getUnreadCounts(member)).notifications).toBe(0);
});

test('only the recipient can fetch a notification or mark it as read', async () => {
  const member = await server.createMember();
  const follower = await addFollower(member);
  const params = { id: (await listNotifications(member))[0].id };
  const { getNotification, markNotificationRead } = notificationEndpoints;

  await expect(follower.call(getNotification, { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(follower.call(markNotificationRead, { params })).rejects.toMatchObject({
    code: 'not_found',
  });
  await member.call(markNotificationRead, { params });
  expect((await member.call(getNotification, { params })).read).toBe(true);
});

test('marking all as read leaves a later notification unread', async () => {
  const member = await server.createMember();
  await addFollower(member);
  const [{ createdAt: until }] = await listNotifications(member);
  await addFollower(member);
  await member.call(notificationEndpoints.markAllNotificationsRead, { body: { until } });

  expect((await listNotifications(member)).map(({ read }) => read)).toEqual([false, true]);
});

test('notifications are deleted after a year', async () => {
  const member = await server.createMember();
  await addFollower(member);
  server.clock.advanceBy(364 * DAY_MS);
  await server.runScheduledJob('delete_expired_notifications');
  expect(await listNotifications(member)).toHaveLength(1);

  server.clock.advanceBy(2 * DAY_MS);
  await server.runScheduledJob('delete_expired_notifications');
  expect(await listNotifications(member)).toEqual([]);
});
