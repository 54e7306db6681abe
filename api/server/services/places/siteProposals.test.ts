import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { putTestDive } from '@sumbi/test/support/diveFixtures';
import { insertSite } from '@sumbi/test/support/placeFixtures';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getStarterSiteId } from './starterSites';

const server = await startSuiteServer();
const { db, guest } = server;
const moderator = await server.createMember({ isModerator: true });
const member = await server.createMember();

const getSite = (id: string) => guest.call(placeEndpoints.getSite, { params: { id } });

async function proposeSite(siteId: string, content = {}) {
  const body = { id: randomUUID(), siteId, ...content };
  await member.call(placeEndpoints.createSiteProposal, { body });
  return body.id;
}

function decideProposal(id: string, decision: string) {
  return moderator.call(placeEndpoints.decideSiteProposal, { params: { id }, body: { decision } });
}

async function listQueuedIds() {
  const { items } = await moderator.call(placeEndpoints.listSiteProposals, {
    query: { limit: 200 },
  });
  return items.map((proposal) => proposal.id);
}

describe('a proposed private site', () => {
  const insertPrivateSite = () => insertSite(db, { ownerId: member.id, name: 'Ledge' });

  test('is published as it was proposed, not as it was edited afterwards', async () => {
    const siteId = await insertPrivateSite();
    const proposalId = await proposeSite(siteId);
    await member.call(placeEndpoints.putPrivateSite, {
      params: { id: siteId },
      body: { name: 'Unreviewed', lat: 1, lng: 1, description: 'Unreviewed' },
    });
    await decideProposal(proposalId, 'approved');
    expect(await getSite(siteId)).toMatchObject({
      name: 'Ledge',
      lat: 33.2,
      description: null,
      verifiedAt: expect.any(String),
    });
  });

  test.each([
    [1, 1],
    [0, 0],
  ])(
    'with %i logged dives earns its owner %i stamps on approval',
    async (diveCount, stampCount) => {
      const siteId = await insertPrivateSite();
      if (diveCount > 0) await putTestDive(member, { siteId });
      await decideProposal(await proposeSite(siteId), 'approved');
      expect(
        await db.selectFrom('stamps').select('id').where('refId', '=', siteId).execute(),
      ).toHaveLength(stampCount);
    },
  );

  test('stays private after a rejection', async () => {
    const siteId = await insertPrivateSite();
    await decideProposal(await proposeSite(siteId), 'rejected');
    await expect(getSite(siteId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a correction', () => {
  const DEPTH_CORRECTION = { changes: { maxDepthM: 22 } };

  test("changes a name only in the proposer's language", async () => {
    const siteId = getStarterSiteId('udo');
    await decideProposal(
      await proposeSite(siteId, { locale: 'ko', changes: { name: '소섬' } }),
      'approved',
    );
    expect(await getSite(siteId)).toMatchObject({ name: 'Udo', names: { ko: '소섬', en: 'Udo' } });
  });

  test('can make a fact unknown', async () => {
    const siteId = await insertSite(db, { maxDepthM: 30, difficulty: 'easy' });
    await decideProposal(await proposeSite(siteId, { changes: { maxDepthM: null } }), 'approved');
    expect(await getSite(siteId)).toMatchObject({ maxDepthM: null, difficulty: 'easy' });
  });

  test('that changes nothing is refused', async () => {
    const siteId = await insertSite(db, { maxDepthM: 22 });
    await expect(proposeSite(siteId, DEPTH_CORRECTION)).rejects.toMatchObject({
      code: 'site_proposal_empty',
    });
  });

  test('sent twice with one id is queued once', async () => {
    const [siteId, id] = [await insertSite(db), randomUUID()];
    await Promise.all([1, 2].map(() => proposeSite(siteId, { ...DEPTH_CORRECTION, id })));
    expect((await listQueuedIds()).filter((queuedId) => queuedId === id)).toHaveLength(1);
  });

  test("is refused while the member's earlier one is open", async () => {
    const siteId = await insertSite(db);
    await proposeSite(siteId, DEPTH_CORRECTION);
    await expect(proposeSite(siteId, DEPTH_CORRECTION)).rejects.toMatchObject({
      code: 'site_proposal_open',
    });
  });

  test('gets only one of two opposite decisions', async () => {
    const id = await proposeSite(await insertSite(db), DEPTH_CORRECTION);
    const results = await Promise.allSettled(
      ['approved', 'rejected'].map((decision) => decideProposal(id, decision)),
    );
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
      'site_proposal_decided',
    ]);
  });

  test('notifies its proposer once, even if the decision is repeated', async () => {
    const siteId = await insertSite(db);
    const id = await proposeSite(siteId, DEPTH_CORRECTION);
    await decideProposal(id, 'rejected');
    await decideProposal(id, 'rejected');
    const notifications = await db
      .selectFrom('notifications')
      .selectAll()
      .where('refId', '=', siteId)
      .execute();
    expect(notifications).toMatchObject([{ userId: member.id, kind: 'site_proposal_rejected' }]);
  });

  test('is recorded with the moderator who decided it', async () => {
    const id = await proposeSite(await insertSite(db), DEPTH_CORRECTION);
    await decideProposal(id, 'approved');
    const actions = await db
      .selectFrom('moderationActions')
      .selectAll()
      .where('targetId', '=', id)
      .execute();
    expect(actions).toMatchObject([{ moderatorId: moderator.id, action: 'approve' }]);
  });
});

test('the pages of the queue hold each proposal once', async () => {
  await proposeSite(await insertSite(db, { ownerId: member.id }));
  await proposeSite(await insertSite(db, { ownerId: member.id }));
  const firstPage = await moderator.call(placeEndpoints.listSiteProposals, { query: { limit: 1 } });
  const secondPage = await moderator.call(placeEndpoints.listSiteProposals, {
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map((proposal) => proposal.id)).toEqual(
    await listQueuedIds(),
  );
});

test('confirming a site records who and when', async () => {
  const id = await insertSite(db);
  await moderator.call(placeEndpoints.verifySite, { params: { id } });
  const site = await db.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirst();
  expect(site).toMatchObject({ verifiedBy: moderator.id, verifiedAt: expect.any(String) });
});
