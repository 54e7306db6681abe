import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { sortDives } from '@sumbi/core/dives/order';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { createSeededRandom } from '@sumbi/dev/sample/seededRandom';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { listServerDives, putTestDive } from '@sumbi/test/support/diveFixtures';
import { insertSite } from '@sumbi/test/support/placeFixtures';
import { describe, expect, test } from 'vitest';

const server = await startSuiteServer();

function listStamps(member) {
  return server.db
    .selectFrom('stamps')
    .select(['kind', 'refId'])
    .where('userId', '=', member.id)
    .orderBy('kind')
    .orderBy('refId')
    .execute();
}

describe('PUT /dive-logs/:id', () => {
  test('a depth of 400 m is refused with its field', async () => {
    await expect(
      putTestDive(await server.createMember(), { maxDepthM: 400 }),
    ).rejects.toMatchObject({
      status: 422,
      fields: { maxDepthM: 'too_big' },
    });
  });

  test('a future date is refused with its field', async () => {
    await expect(
      putTestDive(await server.createMember(), { date: '2999-01-01' }),
    ).rejects.toMatchObject({
      fields: { date: 'date_in_future' },
    });
  });

  test('a stale updatedAt answers 409 with the server copy', async () => {
    const member = await server.createMember();
    const { id, updatedAt } = await putTestDive(member);
    await putTestDive(member, { id, updatedAt, buddyName: 'Umi' });
    await expect(putTestDive(member, { id, updatedAt, notes: 'Turtle' })).rejects.toMatchObject({
      status: 409,
      details: { serverCopy: { buddyName: 'Umi', notes: '' } },
    });
  });

  test('repeating a create returns the same version', async () => {
    const member = await server.createMember();
    const created = await putTestDive(member);
    expect(await putTestDive(member, { id: created.id })).toEqual(created);
  });

  test('updatedAt rises when the server clock moves backwards', async () => {
    const member = await server.createMember();
    const { id, updatedAt } = await putTestDive(member);
    server.clock.advanceBy(-DAY_MS);
    const edited = await putTestDive(member, { id, updatedAt, notes: 'Edited' });
    expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  test("another member's dive cannot be overwritten", async () => {
    const { id, updatedAt } = await putTestDive(await server.createMember());
    await expect(putTestDive(await server.createMember(), { id, updatedAt })).rejects.toMatchObject(
      {
        status: 404,
      },
    );
  });
});

describe('numbering', () => {
  test('an earlier dive renumbers later ones without changing updatedAt', async () => {
    const member = await server.createMember();
    const { id, updatedAt } = await putTestDive(member, { date: '2026-03-02' });
    await putTestDive(member, { date: '2026-03-01' });
    expect((await listServerDives(member))[0]).toMatchObject({ id, updatedAt, diveNo: 2 });
  });

  test('a deletion closes the gap', async () => {
    const member = await server.createMember();
    const { id } = await putTestDive(member, { date: '2026-03-01' });
    await putTestDive(member, { date: '2026-03-02' });
    await member.call(diveEndpoints.deleteDiveLog, { params: { id }, query: {} });
    expect(await listServerDives(member)).toMatchObject([{ date: '2026-03-02', diveNo: 1 }]);
  });

  test('the count of earlier dives offsets diveNo', async () => {
    const member = await server.createMember();
    await member.call(accountEndpoints.updateMe, { body: { earlierDiveCount: 597 } });
    expect((await putTestDive(member)).diveNo).toBe(598);
  });

  test('random edits across the date line keep the order that a device computes', async () => {
    const member = await server.createMember();
    const random = createSeededRandom(1);
    let dives = [];
    for (let step = 0; step < 80; step += 1) {
      const editedDive = step % 3 === 2 ? random.pickItem(dives) : undefined;
      const fields = {
        updatedAt: editedDive?.updatedAt,
        date: `2026-03-${random.nextInteger(10, 19)}`,
        entryTime: random.pickItem([null, '00:30', '23:30']),
        utcOffsetMin: random.pickItem([null, -720, -720, 840, 840]),
      };
      await putTestDive(member, { ...fields, id: editedDive?.id });
      dives = (await listServerDives(member)).toReversed();
      const deviceOrder = sortDives(dives.map((dive) => ({ id: dive.id, fields: dive })));
      expect(dives.map(({ id, diveNo }) => [id, diveNo])).toEqual(
        deviceOrder.map(({ id }, index) => [id, index + 1]),
      );
    }
  });

  test('concurrent writes get distinct consecutive numbers', async () => {
    const member = await server.createMember();
    await Promise.all(Array.from({ length: 26 }, () => putTestDive(member)));
    const expected = Array.from({ length: 26 }, (_, index) => 26 - index);
    expect((await listServerDives(member)).map((dive) => dive.diveNo)).toEqual(expected);
  });
});

describe('stamps', () => {
  test('concurrent writes award each site and milestone stamp once', async () => {
    const member = await server.createMember();
    const siteId = await insertSite(server.db);
    await Promise.all(Array.from({ length: 26 }, () => putTestDive(member, { siteId })));
    expect(await listStamps(member)).toEqual([
      { kind: 'dive_milestone', refId: '10' },
      { kind: 'dive_milestone', refId: '25' },
      { kind: 'site_visit', refId: siteId },
    ]);
  });

  test('a private site earns no stamp', async () => {
    const member = await server.createMember();
    await putTestDive(member, { siteId: await insertSite(server.db, { ownerId: member.id }) });
    expect(await listStamps(member)).toEqual([]);
  });

  test('deleting a dive keeps its stamp', async () => {
    const member = await server.createMember();
    const { id } = await putTestDive(member, { siteId: await insertSite(server.db) });
    await member.call(diveEndpoints.deleteDiveLog, { params: { id }, query: {} });
    expect(await listStamps(member)).toHaveLength(1);
  });
});

test('pulling during concurrent writes skips no commit', async () => {
  const member = await server.createMember();
  const pulledIds = new Set();
  let cursor;
  async function pullChanges() {
    const page = await member.call(diveEndpoints.pullDiveChanges, { query: { cursor } });
    page.items.forEach((item) => pulledIds.add(item.id));
    cursor = page.nextCursor;
  }
  let isWriting = true;
  const writes = Promise.all(Array.from({ length: 40 }, () => putTestDive(member))).finally(
    () => (isWriting = false),
  );
  while (isWriting) await pullChanges();
  await pullChanges();
  expect(pulledIds).toEqual(new Set((await writes).map((dive) => dive.id)));
});
