import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { insertBooking } from '@sumbi/test/support/bookingFixtures';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { openTestThread, sendTestMessage } from '@sumbi/test/support/messageFixtures';
import { insertResort } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();
const NOT_FOUND = { code: 'not_found' };

async function createConversation() {
  const [sender, recipient] = await Promise.all([server.createMember(), server.createMember()]);
  return { sender, recipient, threadId: await openTestThread(sender, recipient) };
}

const listMessages = (member, id, query = {}) =>
  member.call(messageEndpoints.listMessages, { params: { id }, query });
const listThreads = (member, query = {}) => member.call(messageEndpoints.listThreads, { query });
const markRead = (member, id, sequence) =>
  member.call(messageEndpoints.markThreadRead, { params: { id }, body: { sequence } });
const getUnreadCount = async (member) =>
  (await member.call(notificationEndpoints.getUnreadCounts, {})).messages;

describe('direct threads', () => {
  test('two members who open a thread at once get the same one', async () => {
    const [first, second] = await Promise.all([server.createMember(), server.createMember()]);
    const threadIds = await Promise.all([
      openTestThread(first, second),
      openTestThread(second, first),
    ]);
    expect(threadIds[0]).toBe(threadIds[1]);
  });

  test('a thread is listed once it has a message', async () => {
    const { sender, recipient, threadId } = await createConversation();
    expect((await listThreads(recipient)).items).toEqual([]);

    const message = await sendTestMessage(sender, threadId, 'Saturday?');
    expect((await listThreads(recipient)).items).toMatchObject([
      { id: threadId, peer: { id: sender.id }, unreadCount: 1, lastMessage: message },
    ]);
  });

  test('threads are paged by their latest message', async () => {
    const { sender, threadId: olderThreadId } = await createConversation();
    const newerThreadId = await openTestThread(sender, await server.createMember());
    await sendTestMessage(sender, olderThreadId, 'First');
    server.clock.advanceBy(1000);
    await sendTestMessage(sender, newerThreadId, 'Second');

    const firstPage = await listThreads(sender, { limit: 1 });
    const secondPage = await listThreads(sender, { limit: 1, cursor: firstPage.nextCursor });
    expect(firstPage.items[0].id).toBe(newerThreadId);
    expect(secondPage).toMatchObject({ items: [{ id: olderThreadId }], nextCursor: null });
  });

  test('simultaneous messages get consecutive sequence numbers', async () => {
    const { sender, recipient, threadId } = await createConversation();
    await Promise.all(
      ['a', 'b', 'c'].flatMap((text) => [
        sendTestMessage(sender, threadId, text),
        sendTestMessage(recipient, threadId, text),
      ]),
    );

    const firstPage = await listMessages(sender, threadId, { limit: 4 });
    const secondPage = await listMessages(sender, threadId, { cursor: firstPage.nextCursor });
    const sequences = [...firstPage.items, ...secondPage.items].map(({ sequence }) => sequence);
    expect(sequences).toEqual([6, 5, 4, 3, 2, 1]);
  });

  test('a retried and double-tapped message is stored once', async () => {
    const { sender, recipient, threadId } = await createConversation();
    const values = { id: randomUUID(), photoKey: (await uploadTestImage(sender)).key };
    const sendAttempt = () => sendTestMessage(sender, threadId, 'Once', values);
    const [original, ...repeats] = [
      ...(await Promise.all([sendAttempt(), sendAttempt()])),
      await sendAttempt(),
    ];

    expect(repeats).toEqual([original, original]);
    expect((await listMessages(recipient, threadId)).items).toEqual([original]);
    expect(await getUnreadCount(recipient)).toBe(1);
  });

  test("another member's message id is refused", async () => {
    const { sender, recipient, threadId } = await createConversation();
    const { id } = await sendTestMessage(sender, threadId, 'Mine');
    await expect(sendTestMessage(recipient, threadId, 'Copy', { id })).rejects.toMatchObject({
      code: 'id_taken',
    });
  });

  test.each([
    ['blank', ' \n', 'required'],
    ['overlong', '🐢'.repeat(2001), 'too_long'],
  ])('a %s message is refused', async (_name, text, reason) => {
    const { sender, threadId } = await createConversation();
    await expect(sendTestMessage(sender, threadId, text)).rejects.toMatchObject({
      fields: { text: reason },
    });
  });

  test('the read position covers only the given sequence and never moves back', async () => {
    const { sender, recipient, threadId } = await createConversation();
    for (const text of ['a', 'b', 'c']) await sendTestMessage(sender, threadId, text);
    await markRead(recipient, threadId, 2);
    await markRead(recipient, threadId, 1);
    expect(await getUnreadCount(recipient)).toBe(1);
  });

  test('a read position beyond the thread does not cover later messages', async () => {
    const { sender, recipient, threadId } = await createConversation();
    await markRead(recipient, threadId, 99);
    await sendTestMessage(sender, threadId, 'Later');
    expect(await getUnreadCount(recipient)).toBe(1);
  });

  test('an outsider can neither read nor write, moderator or not', async () => {
    const { threadId } = await createConversation();
    const outsider = await server.createMember({ isModerator: true });
    await expect(listMessages(outsider, threadId)).rejects.toMatchObject(NOT_FOUND);
    await expect(sendTestMessage(outsider, threadId, 'Hi')).rejects.toMatchObject(NOT_FOUND);
  });

  test('a photo is served to the participants only', async () => {
    const { sender, recipient, threadId } = await createConversation();
    const { key } = await uploadTestImage(sender);
    await sendTestMessage(sender, threadId, '', { photoKey: key });
    const viewers = [
      sender,
      recipient,
      await server.createMember({ isModerator: true }),
      server.guest,
    ];

    const responses = await Promise.all(viewers.map((viewer) => viewer.fetch(`/media/${key}`)));
    expect(responses.map(({ ok }) => ok)).toEqual([true, true, false, false]);
  });

  test('a block hides the thread and stops messages in both directions', async () => {
    const { sender, recipient, threadId } = await createConversation();
    await sendTestMessage(sender, threadId, 'Unwelcome');
    await recipient.call(memberEndpoints.blockMember, { params: { id: sender.id } });

    expect((await listThreads(recipient)).items).toEqual([]);
    expect(await getUnreadCount(recipient)).toBe(0);
    await expect(sendTestMessage(sender, threadId, 'Hi')).rejects.toMatchObject(NOT_FOUND);
    await expect(sendTestMessage(recipient, threadId, 'Hi')).rejects.toMatchObject(NOT_FOUND);
  });

  test("deleting an account releases the other side's photos to the sweep", async () => {
    const { sender, recipient, threadId } = await createConversation();
    const { key } = await uploadTestImage(sender);
    await sendTestMessage(sender, threadId, '', { photoKey: key });
    await server.db.deleteFrom('users').where('id', '=', recipient.id).execute();

    const media = await server.db
      .selectFrom('media')
      .selectAll()
      .where('key', '=', key)
      .executeTakeFirst();
    expect(media).toMatchObject({ targetId: null, detachedAt: expect.any(String) });
  });
});

describe('booking threads', () => {
  const openBookingThread = (member, id) =>
    member.call(messageEndpoints.openBookingThread, { params: { id } });

  async function createBookingConversation() {
    const [guest, operator] = await Promise.all([server.createMember(), server.createMember()]);
    const resortId = await insertResort(server.db, [operator.id]);
    const bookingId = await insertBooking(server.db, { userId: guest.id, resortId });
    const { id: threadId } = await openBookingThread(guest, bookingId);
    await sendTestMessage(guest, threadId, 'Do you rent drysuits?');
    return { guest, operator, resortId, bookingId, threadId };
  }

  test('the guest writes to the resort, and its staff to the guest', async () => {
    const { guest, operator, resortId, bookingId } = await createBookingConversation();
    const booking = { id: bookingId, resort: { id: resortId } };
    expect((await listThreads(guest)).items).toMatchObject([{ booking, peer: null }]);
    expect((await listThreads(operator)).items).toMatchObject([
      { booking, peer: { id: guest.id }, unreadCount: 1 },
    ]);
  });

  test('access follows the current staff', async () => {
    const { operator, resortId, threadId } = await createBookingConversation();
    const successor = await server.createMember();
    await server.db
      .updateTable('resortOperators')
      .set({ userId: successor.id })
      .where('resortId', '=', resortId)
      .execute();

    expect((await listMessages(successor, threadId)).items).toHaveLength(1);
    await expect(listMessages(operator, threadId)).rejects.toMatchObject(NOT_FOUND);
  });

  test("a colleague's reply marks the thread as read for all staff", async () => {
    const { guest, operator, resortId, threadId } = await createBookingConversation();
    const colleague = await server.createMember();
    await server.db
      .insertInto('resortOperators')
      .values({ resortId, userId: colleague.id })
      .execute();
    await sendTestMessage(colleague, threadId, 'We do.');

    expect([await getUnreadCount(operator), await getUnreadCount(guest)]).toEqual([0, 1]);
  });

  test("another resort's operator cannot open the thread", async () => {
    const { bookingId } = await createBookingConversation();
    const { operator: otherOperator } = await createBookingConversation();
    await expect(openBookingThread(otherOperator, bookingId)).rejects.toMatchObject(NOT_FOUND);
  });

  test('a guest who joins the staff sees their own thread once, as its guest', async () => {
    const { guest, resortId } = await createBookingConversation();
    await server.db.insertInto('resortOperators').values({ resortId, userId: guest.id }).execute();
    expect((await listThreads(guest)).items).toMatchObject([{ peer: null, unreadCount: 0 }]);
  });

  test('a message that no staff member can receive is refused', async () => {
    const { guest, operator, threadId } = await createBookingConversation();
    await operator.call(memberEndpoints.blockMember, { params: { id: guest.id } });
    await expect(sendTestMessage(guest, threadId, 'Hello?')).rejects.toMatchObject({
      code: 'recipient_unavailable',
    });
  });
});
