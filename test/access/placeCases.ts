import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { randomUUID } from 'node:crypto';
import { insertSite } from '../support/placeFixtures';
import type { Actors } from './actors';
import { allowOnResource, allowRoles, EVERYONE, MEMBERS, type EndpointCases } from './endpointCase';
import { PRIVATE_POSITION, PRIVATE_TEXT } from './privateValues';

function createCatalogueSite({ server }: Actors): Promise<string> {
  return insertSite(server.db);
}

function createPrivateSite({ server, owner }: Actors): Promise<string> {
  return insertSite(server.db, { ...PRIVATE_POSITION, name: PRIVATE_TEXT, ownerId: owner.id });
}

async function buildProposal(actors: Actors) {
  return {
    id: randomUUID(),
    siteId: await createCatalogueSite(actors),
    changes: { maxDepthM: 30 },
  };
}

async function createProposal(actors: Actors): Promise<string> {
  const body = await buildProposal(actors);
  await (await actors.server.createMember()).call(allEndpoints.createSiteProposal, { body });
  return body.id;
}

export const placeCases = {
  listSites: allowOnResource(EVERYONE, createPrivateSite),
  getSite: allowOnResource(['owner'], createPrivateSite),
  listResorts: allowRoles(EVERYONE),
  getResort: allowOnResource(EVERYONE, ({ resortId }) => resortId),
  pullPlaceChanges: allowOnResource(EVERYONE, createPrivateSite),
  getPersonalPlaces: allowOnResource(MEMBERS, createPrivateSite),
  putPrivateSite: {
    ...allowOnResource(['owner'], createPrivateSite, { name: 'Cove', lat: 1, lng: 2 }),
    refusalStatus: 409,
    isRepeatable: true,
  },
  deletePrivateSite: allowOnResource(['owner'], createPrivateSite),
  addWishListSite: allowOnResource(MEMBERS, createCatalogueSite),
  removeWishListSite: allowOnResource(MEMBERS, createCatalogueSite),
  createSiteProposal: {
    allowed: MEMBERS,
    prepare: async (actors) => ({ body: await buildProposal(actors) }),
  },
  listSiteProposals: allowOnResource(['moderator'], createProposal),
  decideSiteProposal: allowOnResource(['moderator'], createProposal, { decision: 'approved' }),
  verifySite: allowOnResource(['moderator'], createCatalogueSite),
} satisfies EndpointCases;
