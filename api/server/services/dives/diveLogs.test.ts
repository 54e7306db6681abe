import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { sortDives } from '@sumbi/core/dives/order';
import { DAY_MS } from '@sumbi/core/time/calendar';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { insertSite } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createSeededRandom } from '../../../../dev/sample/seededRandom';

const server = await startSuiteServer();
const BASIC_DIVE = { date: '2026-03-01', bottomMin: 45, maxDepthM: 18 };

function putDive(member, fields = {}, id = randomUUID()) {
  return member.call(diveEndpoints.putDiveLog, {
    params: { id },
    body: { ...BASIC_DIVE, ...fields },
  });
}

async function listDives(member) {
  return (await member.call(diveEndpoints.listDiveLogs, { query: { limit: 200 } })).items;
}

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
    await expect(putDive(await server.createMember(), { maxDepthM: 400 })).rejects.toMatchObject({
      status: 422,
      fields: { maxDepthM: 'too_big' },
    });
  });

  test('a future date is refused with its field', async () => {
    await expect(
      putDive(await server.createMember(), { date: '2999-01-01' }),
    ).rejects.toMatchObject({
      fields: { date: 'date_in_future' },
    });
  });

  test('a stale updatedAt answers 409 with the server copy', async () => {
    const member = await server.createMember();
    const { id, updatedAt } = await putDive(member);
    await putDive(member, { updatedAt, buddyName: 'Umi' }, id);
    await expect(putDive(member, { updatedAt, notes: 'Turtle' }, id)).rejects.toMatchObject({
      status: 409,
      details: { serverCopy: { buddyName: 'Umi', notes: '' } },
    });
  });

  test('repeating a create returns the same version', async () => {
    const member = await server.createMember();
    const created = await putDive(member);
    expect(await putDive(member, {}, created.id)).toEqual(created);
  });

  test('updatedAt rises when the server clock moves backwards', async () => {
    const member = await server.createMember();
    const { id, updatedAt } = await putDive(member);
    server.clock.advanceBy(-DAY_MS);
    const edited = await putDive(member, { updatedAt, notes: 'Edited' }, id);
    expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  test("another member's dive cannot be overwritten", async () => {
    const { id, updatedAt } = await putDive(await server.createMember());
    await expect(putDive(await server.createMember(), { updatedAt }, id)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('numbering', () => {
  test('an earlier dive renumbers later ones without changing updatedAt', async () => {
    const member = await server.createMember();
    const { id, updatedAt } = await putDive(member, { date: '2026-03-02' });
    await putDive(member, { date: '2026-03-01' });
    expect((await listDives(member))[0]).toMatchObject({ id, updatedAt, diveNo: 2 });
  });

  test('a deletion closes the gap', async () => {
    const member = await server.createMember();
    const { id } = await putDive(member, { date: '2026-03-01' });
    await putDive(member, { date: '2026-03-02' });
    await member.call(diveEndpoints.deleteDiveLog, { params: { id }, query: {} });
    expect(await listDives(member)).toMatchObject([{ date: '2026-03-02', diveNo: 1 }]);
  });

  test('the count of earlier dives offsets diveNo', async () => {
    const member = await server.createMember();
    await member.call(accountEndpoints.updateMe, { body: { earlierDiveCount: 597 } });
    expect((await putDive(member)).diveNo).toBe(598);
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
      await putDive(member, fields, editedDive?.id);
      dives = (await listDives(member)).toReversed();
      const deviceOrder = sortDives(dives.map((dive) => ({ id: dive.id, fields: dive })));
      expect(dives.map(({ id, diveNo }) => [id, diveNo])).toEqual(
        deviceOrder.map(({ id }, index) => [id, index + 1]),
      );
    }
  });

  test('concurrent writes get distinct consecutive numbers', async () => {
    const member = await server.createMember();
    await Promise.all(Array.from({ length: 26 }, () => putDive(member)));
    const expected = Array.from({ length: 26 }, (_, index) => 26 - index);
    expect((await listDives(member)).map((dive) => dive.diveNo)).toEqual(expected);
  });
});

describe('stamps', () => {
  test('concurrent writes award each site and milestone stamp once', async () => {
    const member = await server.createMember();
    const siteId = await insertSite(server.db);
    await Promise.all(Array.from({ length: 26 }, () => putDive(member, { siteId })));
    expect(await listStamps(member)).toEqual([
      { kind: 'dive_milestone', refId: '10' },
      { kind: 'dive_milestone', refId: '25' },
      { kind: 'site_visit', refId: siteId },
    ]);
  });

  test('a private site earns no stamp', async () => {
    const member = await server.createMember();
    await putDive(member, { siteId: await insertSite(server.db, { ownerId: member.id }) });
    expect(await listStamps(member)).toEqual([]);
  });

  test('deleting a dive keeps its stamp', async () => {
    const member = await server.createMember();
    const { id } = await putDive(member, { siteId: await insertSite(server.db) });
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
  const writes = Promise.all(Array.from({ length: 40 }, () => putDive(member))).finally(
    () => (isWriting = false),
  );
  while (isWriting) await pullChanges();
  await pullChanges();
  expect(pulledIds).toEqual(new Set((await writes).map((dive) => dive.id)));
});
