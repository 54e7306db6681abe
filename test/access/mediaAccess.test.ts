import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { performAction } from '../support/bookingFixtures';
import { uploadTestImage } from '../support/mediaFixtures';
import { openTestThread, reportAsSpam, sendTestMessage } from '../support/messageFixtures';
import { createTestPost } from '../support/postFixtures';
import { ALL_ROLES, createActors } from './actors';
import { requestBooking } from './bookingCases';
import { EVERYONE, excludeRoles, sendCaseRequest } from './endpointCase';
import { DIVE, LICENSE } from './recordCases';

const server = await startSuiteServer();
const actors = await createActors(server);
const { owner, otherMember, operator, otherOperator, resortId } = actors;

function putRecord(endpoint, body) {
  return owner.call(endpoint, { params: { id: randomUUID() }, body });
}

function attachToPost({ key }) {
  return createTestPost(owner, { type: 'photo', mediaKeys: [key] });
}

async function attachToHiddenPost(photo) {
  const { id } = await attachToPost(photo);
  for (const reporter of [otherMember, operator, otherOperator])
    await reportAsSpam(reporter, 'post', id);
}

function attachToProfile({ key }) {
  return owner.call(allEndpoints.updateMe, { body: { avatarKey: key } });
}

function attachToResort({ key }) {
  return operator.call(allEndpoints.updateResort, {
    params: { id: resortId },
    body: { photoKeys: [key] },
  });
}

function attachToDive(photo) {
  return putRecord(allEndpoints.putDiveLog, {
    ...DIVE,
    buddyUserId: otherMember.id,
    media: [photo],
  });
}

function attachToObservation({ key }) {
  const body = { candidateLabel: 'Goby', photoKey: key, observedAt: '2026-03-01T09:00:00Z' };
  return putRecord(allEndpoints.putObservation, body);
}

function attachToLicense({ key }) {
  return putRecord(allEndpoints.putLicense, { ...LICENSE, photoKey: key });
}

async function attachToSharedLicense(photo) {
  return requestBooking(actors, [(await attachToLicense(photo)).id]);
}

async function attachToFormerlySharedLicense(photo) {
  await performAction(owner, 'cancel', await attachToSharedLicense(photo));
}

async function attachToDirectMessage({ key }) {
  return sendTestMessage(owner, await openTestThread(owner, otherMember), '', { photoKey: key });
}

async function attachToReportedMessage(photo) {
  await reportAsSpam(otherMember, 'message', (await attachToDirectMessage(photo)).id);
}

async function attachToBookingMessage({ key }) {
  const params = { id: await requestBooking(actors) };
  const thread = await owner.call(allEndpoints.openBookingThread, { params });
  await sendTestMessage(owner, thread.id, '', { photoKey: key });
}

async function listAdmittedRoles(endpoint, key) {
  const responses = await Promise.all(
    ALL_ROLES.map((role) => sendCaseRequest(actors, role, endpoint, { params: { key } })),
  );
  return ALL_ROLES.filter((_role, index) => responses[index].ok);
}

test.each([
  ['no target', owner, () => {}, ['owner']],
  ['a post', owner, attachToPost, excludeRoles(EVERYONE, 'blockedMember')],
  ['a hidden post', owner, attachToHiddenPost, ['owner', 'moderator']],
  ['a profile', owner, attachToProfile, EVERYONE],
  ['a resort', operator, attachToResort, EVERYONE],
  ['a dive with a tagged buddy', owner, attachToDive, ['owner']],
  ['an observation', owner, attachToObservation, ['owner']],
  ['a license', owner, attachToLicense, ['owner']],
  ['a license on a live booking', owner, attachToSharedLicense, ['owner', 'operator']],
  ['a license on a cancelled booking', owner, attachToFormerlySharedLicense, ['owner']],
  ['a direct message', owner, attachToDirectMessage, ['owner', 'otherMember']],
  ['a reported message', owner, attachToReportedMessage, ['owner', 'otherMember', 'moderator']],
  ['a message to a resort', owner, attachToBookingMessage, ['owner', 'operator']],
])(
  'the photo of %s is served and signed for its roles only',
  async (_name, uploader, attachPhoto, expectedRoles) => {
    const photo = await uploadTestImage(uploader);
    await attachPhoto(photo);
    expect(await listAdmittedRoles(allEndpoints.getMedia, photo.key)).toEqual(expectedRoles);
    expect(await listAdmittedRoles(allEndpoints.getMediaAccess, photo.key)).toEqual(expectedRoles);
  },
);
