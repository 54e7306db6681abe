import { setContentHidden } from '@sumbi/api/server/services/moderation/reportedContent';
import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { CLOSE_CODE_UNAUTHORIZED } from '@sumbi/core/contract/realtime';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { performAction } from '../support/bookingFixtures';
import { openTestThread, sendTestMessage } from '../support/messageFixtures';
import { createTestPost } from '../support/postFixtures';
import { openAuthenticatedSocket, openSocket, publishMarker } from '../support/socketClient';
import { createActors, MEMBER_ROLES } from './actors';
import { requestBooking } from './bookingCases';
import { excludeRoles, MEMBERS } from './endpointCase';
import { generateHostileValues } from './hostileValues';

const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_TOO_LARGE = 1009;

const server = await startSuiteServer();
const actors = await createActors(server);
const { owner, otherMember, operator } = actors;
const bookingId = await requestBooking(actors);
const directMessage = await sendDirectMessage();

async function sendDirectMessage() {
  return sendTestMessage(owner, await openTestThread(owner, otherMember), 'Hello');
}

async function sendBookingMessage() {
  const thread = await owner.call(allEndpoints.openBookingThread, { params: { id: bookingId } });
  await sendTestMessage(owner, thread.id, 'Hello');
}

function hideDirectMessage() {
  return setContentHidden(server.db, { type: 'message', id: directMessage.id }, true);
}

function mentionEveryMember() {
  return createTestPost(owner, {
    text: MEMBER_ROLES.map((role) => `@${actors[role].handle}`).join(' '),
  });
}

/** Returns the roles that receive each type of event while `causeEvents` runs. */
async function collectRecipients(causeEvents) {
  const clients = await Promise.all(
    MEMBER_ROLES.map(async (role) =>
      openAuthenticatedSocket(server.origin, await actors[role].getSession()),
    ),
  );
  await causeEvents();
  const rolesByType = {};
  for (const [index, role] of MEMBER_ROLES.entries()) {
    const marker = await publishMarker(server.db, actors[role]);
    let frame = await clients[index].readFrame();
    while (!isDeepStrictEqual(frame, marker)) {
      (rolesByType[frame.type] ??= []).push(role);
      frame = await clients[index].readFrame();
    }
  }
  return rolesByType;
}

test.each([
  [
    'a direct message',
    sendDirectMessage,
    { 'message.new': ['owner', 'otherMember'], 'notification.new': ['otherMember'] },
  ],
  [
    'a message to a resort',
    sendBookingMessage,
    { 'message.new': ['owner', 'operator'], 'notification.new': ['operator'] },
  ],
  [
    'a booking request',
    () => requestBooking(actors),
    { 'booking.updated': ['owner', 'operator'], 'notification.new': ['operator'] },
  ],
  [
    'a confirmation',
    () => performAction(operator, 'confirm', bookingId),
    { 'booking.updated': ['owner', 'operator'], 'notification.new': ['owner'] },
  ],
  [
    'a mention of every member',
    mentionEveryMember,
    { 'notification.new': excludeRoles(MEMBERS, 'owner', 'blockedMember') },
  ],
  ['a hidden message', hideDirectMessage, { 'message.updated': ['owner', 'otherMember'] }],
])('the events of %s reach its roles only', async (_name, causeEvents, expectedRecipients) => {
  expect(await collectRecipients(causeEvents)).toEqual(expectedRecipients);
});

test('a guest receives no event', async () => {
  const client = await openSocket(server.origin);
  await collectRecipients(sendDirectMessage);
  client.sendFrame({ type: 'ping' });
  expect(await client.readFrame()).toEqual({ type: 'pong' });
});

test('a member who awaits deletion cannot authenticate', async () => {
  const { accessToken } = await actors.deletingMember.getSession();
  const client = await openSocket(server.origin);
  client.sendFrame({ type: 'authenticate', accessToken });
  expect(await client.closeCode).toBe(CLOSE_CODE_UNAUTHORIZED);
});

test.each([
  ['frame', (value) => value],
  ['type', (type) => ({ type })],
  ['accessToken', (accessToken) => ({ type: 'authenticate', accessToken })],
])('a hostile %s closes the socket with a refusal', async (_name, buildFrame) => {
  const refusalCodes = [CLOSE_CODE_UNAUTHORIZED, CLOSE_CODE_POLICY_VIOLATION, CLOSE_CODE_TOO_LARGE];
  for (const value of generateHostileValues(1)) {
    const client = await openSocket(server.origin);
    client.sendFrame(buildFrame(value));
    expect(refusalCodes).toContain(await client.closeCode);
  }
});
