import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { openTestThread, reportAsSpam, sendTestMessage } from '@sumbi/test/support/messageFixtures';
import { createTestComment, createTestPost } from '@sumbi/test/support/postFixtures';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();
const moderator = await server.createMember({ isModerator: true });
const reporters = await Promise.all([1, 2, 3].map(() => server.createMember()));

const reportByAll = (targetType, targetId) =>
  Promise.all(reporters.map((reporter) => reportAsSpam(reporter, targetType, targetId)));
const listCases = (query) => moderator.call(moderationEndpoints.listReportCases, { query });
const findOpenCase = async (targetId) =>
  (await listCases({ limit: 200 })).items.find((reportCase) => reportCase.targetId === targetId);
const decideCase = ({ id }, decision) =>
  moderator.call(moderationEndpoints.decideReportCase, { params: { id }, body: { decision } });
const isPostPublic = async ({ id }) => (await server.guest.fetch(`/posts/${id}`)).ok;

async function listNotificationKinds(member) {
  const { items } = await member.call(notificationEndpoints.listNotifications, { query: {} });
  return items.map(({ kind }) => kind);
}

async function createAuthoredPost() {
  const author = await server.createMember();
  return { author, post: await createTestPost(author, { text: 'Cheap fins, click here' }) };
}

describe('reports', () => {
  test('three simultaneous reports hide a post once and tell its author', async () => {
    const { author, post } = await createAuthoredPost();
    await reportByAll('post', post.id);

    expect(await isPostPublic(post)).toBe(false);
    expect(await listNotificationKinds(author)).toEqual(['post_under_review']);
  });

  test('repeated reports by one member count once', async () => {
    const { post } = await createAuthoredPost();
    const first = await reportAsSpam(reporters[0], 'post', post.id);
    const repeat = await reportAsSpam(reporters[0], 'post', post.id);
    await reportAsSpam(reporters[1], 'post', post.id);

    expect(repeat).toEqual(first);
    expect(await isPostPublic(post)).toBe(true);
  });

  test('three reports hide a comment', async () => {
    const { post } = await createAuthoredPost();
    const comment = await createTestComment(await server.createMember(), post.id);
    await reportByAll('comment', comment.id);

    const request = { params: { id: post.id }, query: {} };
    expect((await server.guest.call(postEndpoints.listComments, request)).items).toEqual([]);
  });

  test('three reports do not hide a member', async () => {
    const member = await server.createMember();
    await reportByAll('member', member.id);
    expect(await findOpenCase(member.id)).toMatchObject({ reportCount: 3, isHidden: false });
  });

  test('dismissed reports do not count again', async () => {
    const { post } = await createAuthoredPost();
    await reportByAll('post', post.id);
    await decideCase(await findOpenCase(post.id), 'restore');
    await reportByAll('post', post.id);
    await reportAsSpam(await server.createMember(), 'post', post.id);

    expect(await findOpenCase(post.id)).toMatchObject({ reportCount: 1, isHidden: false });
  });

  test('a member can be reported again after a dismissal', async () => {
    const member = await server.createMember();
    await reportAsSpam(reporters[0], 'member', member.id);
    await decideCase(await findOpenCase(member.id), 'dismiss');
    await reportAsSpam(reporters[0], 'member', member.id);

    expect((await findOpenCase(member.id)).reportCount).toBe(1);
  });

  test('an author cannot report their own post', async () => {
    const { author, post } = await createAuthoredPost();
    await expect(reportAsSpam(author, 'post', post.id)).rejects.toMatchObject({
      code: 'target_is_self',
    });
  });

  test("an outsider's report does not expose a message", async () => {
    const [sender, recipient] = reporters;
    const message = await sendTestMessage(
      sender,
      await openTestThread(sender, recipient),
      'Private',
    );

    await expect(reportAsSpam(moderator, 'message', message.id)).rejects.toMatchObject({
      code: 'not_found',
    });
    const { items } = await listCases({ state: 'closed', limit: 200 });
    expect(items.map(({ targetId }) => targetId)).not.toContain(message.id);
  });
});

describe('the queue', () => {
  test('a case shows the content, its author and the reasons', async () => {
    const { author, post } = await createAuthoredPost();
    const body = { targetType: 'post', targetId: post.id, reason: 'other', note: 'A shop link' };
    await reporters[0].call(moderationEndpoints.createReport, { body });

    expect(await findOpenCase(post.id)).toMatchObject({
      text: post.text,
      author: { id: author.id },
      reports: [{ reason: 'other', note: 'A shop link' }],
    });
  });

  test.each(['open', 'closed'])('%s cases are paged without repeats', async (state) => {
    for (const { post } of [await createAuthoredPost(), await createAuthoredPost()]) {
      await reportAsSpam(reporters[0], 'post', post.id);
      if (state === 'closed') await decideCase(await findOpenCase(post.id), 'dismiss');
    }
    const firstPage = await listCases({ state, limit: 1 });
    const remainder = await listCases({ state, limit: 200, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...remainder.items]).toEqual(
      (await listCases({ state, limit: 200 })).items,
    );
  });

  test('hiding and restoring a post tells its author each time', async () => {
    const { author, post } = await createAuthoredPost();
    await reportAsSpam(reporters[0], 'post', post.id);
    const reportCase = await decideCase(await findOpenCase(post.id), 'hide');
    expect(await isPostPublic(post)).toBe(false);

    await decideCase(reportCase, 'restore');
    expect(await isPostPublic(post)).toBe(true);
    expect(await listNotificationKinds(author)).toEqual(['post_restored', 'post_hidden']);
  });

  test('a decision is recorded with its moderator and time', async () => {
    const { author, post } = await createAuthoredPost();
    await reportAsSpam(reporters[0], 'post', post.id);
    server.clock.setNow('2099-05-01T09:00:00Z');
    await decideCase(await findOpenCase(post.id), 'dismiss');

    const { items } = await moderator.call(moderationEndpoints.listModerationActions, {
      query: {},
    });
    expect(items[0]).toMatchObject({
      action: 'dismiss',
      targetId: post.id,
      subjectName: author.handle,
      moderator: { id: moderator.id },
      createdAt: expect.stringMatching(/^2099-05-01T09/),
    });
  });

  test('of two simultaneous identical decisions, one is refused', async () => {
    const { post } = await createAuthoredPost();
    await reportAsSpam(reporters[0], 'post', post.id);
    const reportCase = await findOpenCase(post.id);
    const results = await Promise.allSettled([
      decideCase(reportCase, 'hide'),
      decideCase(reportCase, 'hide'),
    ]);

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
      'report_already_decided',
    ]);
  });

  test('a hidden message loses its text and photo for all but moderators', async () => {
    const [sender, recipient] = [await server.createMember(), reporters[0]];
    const { key } = await uploadTestImage(sender);
    const threadId = await openTestThread(sender, recipient);
    const message = await sendTestMessage(sender, threadId, 'Rude', { photoKey: key });
    await reportAsSpam(recipient, 'message', message.id);
    const reportCase = await decideCase(await findOpenCase(message.id), 'hide');

    const { items } = await recipient.call(messageEndpoints.listMessages, {
      params: { id: threadId },
      query: {},
    });
    expect(items).toMatchObject([{ status: 'hidden', text: '', photo: null }]);
    expect((await recipient.fetch(`/media/${key}`)).ok).toBe(false);
    expect(reportCase).toMatchObject({ text: 'Rude', media: [{ key }] });
    expect((await moderator.fetch(`/media/${key}`)).ok).toBe(true);
  });

  test('hiding a profile clears it, and restoring keeps what the member wrote since', async () => {
    const member = await server.createMember({ displayName: 'Fins Outlet', bio: 'Buy now' });
    const { key: avatarKey } = await uploadTestImage(member);
    await member.call(accountEndpoints.updateMe, { body: { avatarKey } });
    await reportAsSpam(reporters[0], 'member', member.id);
    const reportCase = await decideCase(await findOpenCase(member.id), 'hide');
    expect(await member.call(accountEndpoints.getMe, {})).toMatchObject({
      displayName: member.handle,
      bio: '',
      avatarKey: null,
    });

    await member.call(accountEndpoints.updateMe, { body: { bio: 'A new start' } });
    await decideCase(reportCase, 'restore');
    expect(await member.call(accountEndpoints.getMe, {})).toMatchObject({
      displayName: 'Fins Outlet',
      bio: 'A new start',
      avatarKey,
    });
  });
});
