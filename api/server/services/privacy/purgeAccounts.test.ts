import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { createPasswordMember, TEST_PASSWORD } from '@sumbi/test/support/accountFixtures';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { uploadTestImage } from '@sumbi/test/support/mediaFixtures';
import { createActiveMember } from '@sumbi/test/support/memberActivity';
import { readdir } from 'node:fs/promises';
import { beforeAll, describe, expect, test, vi } from 'vitest';

const server = await startSuiteServer();
const { pool } = server.context;

async function runPurgeAfter(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.runScheduledJob('purge_due_accounts');
}

/** Returns the tables of every schema, the job queue included, that hold one of `texts`. */
async function findTablesContaining(texts) {
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const matchingTables = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS record WHERE record::text ILIKE ANY($1)`,
      [texts.map((text) => `%${text}%`)],
    );
    if (rowCount > 0) matchingTables.push(name);
  }
  return matchingTables;
}

async function listStoredFiles() {
  const entries = await readdir(server.environment.MEDIA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

describe('the purge of a member who has used every feature', () => {
  let activity;
  let beforePurge;

  beforeAll(async () => {
    activity = await createActiveMember(server);
    const { member, friend } = activity;
    beforePurge = {
      tables: await findTablesContaining([member.id]),
      files: await listStoredFiles(),
      friendSync: await friend.call(allEndpoints.pullDiveChanges, { query: {} }),
    };
    await member.call(allEndpoints.requestDeletion, { body: {} });
    await server.guest.call(allEndpoints.requestMagicLink, { body: { email: member.email } });
    await server.runQueuedJobs();
    await runPurgeAfter(30);
  });

  test('starts from rows in every table that refers to members', async () => {
    const { rows } = await pool.query(
      `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`,
    );
    const unusedTables = rows
      .map((row) => row.name)
      .filter((name) => !beforePurge.tables.includes(name));
    expect(unusedTables, 'Extend createActiveMember to write to these tables').toEqual([]);
  });

  test('leaves no id, address, handle or text of the member in any table', async () => {
    const { member, marker } = activity;
    expect(await findTablesContaining([member.id, member.email, member.handle, marker])).toEqual(
      [],
    );
  });

  test('leaves no file in the media store', async () => {
    expect(beforePurge.files).not.toEqual([]);
    expect(await listStoredFiles()).toEqual([]);
  });

  test('corrects the like and comment counts of other posts', async () => {
    const post = await activity.friend.call(allEndpoints.getPost, {
      params: { id: activity.friendPostId },
    });
    expect(post).toMatchObject({ likeCount: 1, commentCount: 0 });
  });

  test('sends the devices of a buddy their dive without the member', async () => {
    const { friend, friendDiveId } = activity;
    const { items } = await friend.call(allEndpoints.pullDiveChanges, {
      query: { cursor: beforePurge.friendSync.nextCursor },
    });
    expect(items.find((change) => change.id === friendDiveId).serverCopy.fields).toMatchObject({
      maxDepthM: 18,
      notes: 'Two turtles',
      buddyUserId: null,
      buddyName: null,
    });
  });

  test('leaves the resort an anonymous booking', async () => {
    const booking = await server.db
      .selectFrom('bookings')
      .selectAll()
      .where('id', '=', activity.bookingId)
      .executeTakeFirst();
    expect(booking).toMatchObject({ userId: null, divers: 1, course: { name: 'Rescue Diver' } });
  });
});

describe('the purge job', () => {
  async function createLeavingMember() {
    const member = await createPasswordMember(server);
    await uploadTestImage(member);
    await member.call(allEndpoints.requestDeletion, { body: {} });
    return member;
  }

  function signIn({ email }) {
    return server.guest.call(allEndpoints.signIn, { body: { email, password: TEST_PASSWORD } });
  }

  async function runInterruptedPurge() {
    vi.spyOn(server.context.mediaStore, 'deleteObject').mockRejectedValueOnce(new Error('EIO'));
    await runPurgeAfter(30);
  }

  test('keeps an account for 29 days', async () => {
    const member = await createLeavingMember();
    await runPurgeAfter(29);
    expect((await signIn(member)).user.id).toBe(member.id);
  });

  test('keeps an account whose request was cancelled', async () => {
    const member = await createLeavingMember();
    await signIn(member);
    await runPurgeAfter(31);
    expect((await signIn(member)).user.id).toBe(member.id);
  });

  test('completes an interrupted purge on its next run', async () => {
    const member = await createLeavingMember();
    await runInterruptedPurge();
    expect(await findTablesContaining([member.id])).toContain('users');
    await runPurgeAfter(0);
    expect(await findTablesContaining([member.id])).toEqual([]);
  });

  test('allows no sign-in to a partly purged account', async () => {
    const member = await createLeavingMember();
    await runInterruptedPurge();
    await expect(signIn(member)).rejects.toMatchObject({ code: 'invalid_credentials' });
  });
});
