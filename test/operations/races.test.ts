import { issueChallenge } from '@sumbi/api/server/services/accounts/mailChallenges';
import { replacePassword } from '@sumbi/api/server/services/accounts/passwordSignIn';
import {
  lockContent,
  setContentHidden,
} from '@sumbi/api/server/services/moderation/reportedContent';
import { createComment } from '@sumbi/api/server/services/posts/comments';
import { deletePost } from '@sumbi/api/server/services/posts/writePosts';
import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createPasswordMember, createTestEmail, TEST_PASSWORD } from '../support/accountFixtures';
import { startSuiteServer } from '../support/apiSuite';
import { createBookingScenario } from '../support/bookingFixtures';
import { putTestDive } from '../support/diveFixtures';
import { insertSite } from '../support/placeFixtures';
import { createTestComment, createTestPost } from '../support/postFixtures';
import { runRace } from '../support/races';

const server = await startSuiteServer();

function lockRow(transaction, table, id) {
  return transaction.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
}

function deleteRow(transaction, table, id) {
  return transaction.deleteFrom(table).where('id', '=', id).execute();
}

// These call the services directly, because the router would retry after a deadlock.
describe('lock order', () => {
  test('deleting a post while its comment is being hidden succeeds', async () => {
    const author = await server.createMember();
    const post = await createTestPost(author);
    const target = { type: 'comment', id: (await createTestComment(author, post.id)).id };
    const deletion = runRace(server, {
      takeLocks: (transaction) => lockContent(transaction, target),
      startWrite: () => deletePost(server.db, author, post.id),
      finishTransaction: (transaction) => setContentHidden(transaction, target, true),
    });
    await expect(deletion).resolves.toBeUndefined();
  });

  test('answering a reply while its thread is being deleted is refused', async () => {
    const author = await server.createMember();
    const post = await createTestPost(author);
    const comment = await createTestComment(author, post.id);
    const reply = await createTestComment(author, post.id, { parentId: comment.id });
    const answer = { id: randomUUID(), text: 'Agreed', parentId: reply.id };
    const creation = runRace(server, {
      takeLocks: (transaction) => lockRow(transaction, 'comments', comment.id),
      startWrite: () => createComment(server.context, author.id, post.id, answer),
      finishTransaction: (transaction) => deleteRow(transaction, 'comments', comment.id),
    });
    await expect(creation).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a reference to a concurrently deleted row is refused', () => {
  test('following a member who is being purged', async () => {
    const [follower, { id }] = [await server.createMember(), await server.createMember()];
    const follow = runRace(server, {
      takeLocks: (transaction) => deleteRow(transaction, 'users', id),
      startWrite: () => follower.call(allEndpoints.followMember, { params: { id } }),
    });
    await expect(follow).rejects.toMatchObject({ code: 'not_found' });
  });

  test('adding a private site to the wish list', async () => {
    const owner = await server.createMember();
    const id = await insertSite(server.db, { ownerId: owner.id });
    const addition = runRace(server, {
      takeLocks: (transaction) => deleteRow(transaction, 'sites', id),
      startWrite: () => owner.call(allEndpoints.addWishListSite, { params: { id } }),
    });
    await expect(addition).rejects.toMatchObject({ code: 'not_found' });
  });

  test('sharing a license on a booking', async () => {
    const { diver, requestBooking } = await createBookingScenario(server);
    const { id } = await diver.call(allEndpoints.putLicense, {
      params: { id: randomUUID() },
      body: { agency: 'SSI', level: 'Open Water', number: 'A1', issuedOn: '2020-01-01' },
    });
    const booking = runRace(server, {
      takeLocks: (transaction) => deleteRow(transaction, 'licenses', id),
      startWrite: () => requestBooking({ licenseIds: [id] }),
    });
    await expect(booking).rejects.toMatchObject({ code: 'license_unavailable' });
  });
});

test("a booking is refused after its member's concurrent deletion request", async () => {
  const { diver, requestBooking } = await createBookingScenario(server);
  const booking = runRace(server, {
    takeLocks: (transaction) =>
      transaction
        .updateTable('users')
        .set({ deletedRequestedAt: new Date() })
        .where('id', '=', diver.id)
        .execute(),
    startWrite: () => requestBooking(),
  });
  await expect(booking).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a magic link does not open the account of a concurrent sign-up', async () => {
  const email = createTestEmail();
  const { token } = await issueChallenge(server.context, email, 'sign_in');
  const signIn = runRace(server, {
    takeLocks: (transaction) => transaction.insertInto('users').values({ email }).execute(),
    startWrite: () => server.guest.call(allEndpoints.verifyMagicLink, { body: { token } }),
  });
  await expect(signIn).rejects.toMatchObject({ code: 'address_unconfirmed' });
});

test.each([
  ['changePassword', { newPassword: 'a different passphrase' }],
  ['changeEmail', { email: createTestEmail() }],
])('%s is refused after a concurrent password reset', async (name, change) => {
  const member = await createPasswordMember(server);
  const request = runRace(server, {
    takeLocks: (transaction) => replacePassword(transaction, member.id, 'new hash', undefined),
    startWrite: () =>
      member.call(allEndpoints[name], { body: { ...change, password: TEST_PASSWORD } }),
  });
  await expect(request).rejects.toMatchObject({ code: 'wrong_password' });
});

test('a dive id that another member inserts concurrently is refused', async () => {
  const [member, { id: ownerId }] = [await server.createMember(), await server.createMember()];
  const row = { id: randomUUID(), ownerId, editIds: [], changeNo: 1, updatedAt: new Date() };
  const write = runRace(server, {
    takeLocks: (transaction) => transaction.insertInto('diveLogs').values(row).execute(),
    startWrite: () => putTestDive(member, { id: row.id }),
  });
  await expect(write).rejects.toMatchObject({ code: 'id_taken' });
});
