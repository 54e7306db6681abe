import { placeEndpoints } from '@sumbi/core/places/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import {
  addWishListSite,
  deletePrivateSite,
  getPersonalPlaces,
  putPrivateSite,
  removeWishListSite,
} from '../services/places/personalPlaces';
import { pullPlaceChanges } from '../services/places/placeChanges';
import { getResortDetail, getSiteDetail } from '../services/places/placeDetails';
import { listResorts } from '../services/places/resortQueries';
import { decideSiteProposal, verifySite } from '../services/places/siteModeration';
import { createSiteProposal, listSiteProposals } from '../services/places/siteProposals';
import { listSites } from '../services/places/siteQueries';

export function createPlaceRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(placeEndpoints.listSites, ({ query }) => listSites(db, query)),
    handleEndpoint(placeEndpoints.getSite, ({ viewer, params }) =>
      getSiteDetail(db, params.id, viewer?.id ?? null),
    ),
    handleEndpoint(placeEndpoints.listResorts, ({ query }) => listResorts(db, query)),
    handleEndpoint(placeEndpoints.getResort, ({ viewer, params }) =>
      getResortDetail(db, params.id, viewer?.id ?? null),
    ),
    handleEndpoint(placeEndpoints.pullPlaceChanges, ({ query }) =>
      pullPlaceChanges(db, query.cursor),
    ),
    handleEndpoint(placeEndpoints.getPersonalPlaces, ({ viewer }) =>
      getPersonalPlaces(db, viewer.id),
    ),
    handleEndpoint(placeEndpoints.putPrivateSite, ({ viewer, params, body }) =>
      putPrivateSite(db, viewer.id, params.id, body),
    ),
    handleEndpoint(placeEndpoints.deletePrivateSite, async ({ viewer, params }) => {
      await deletePrivateSite(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(placeEndpoints.addWishListSite, async ({ viewer, params }) => {
      await addWishListSite(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(placeEndpoints.removeWishListSite, async ({ viewer, params }) => {
      await removeWishListSite(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(placeEndpoints.createSiteProposal, async ({ viewer, body }) => {
      await createSiteProposal(context, viewer.id, body);
      return {};
    }),
    handleEndpoint(placeEndpoints.listSiteProposals, ({ query }) => listSiteProposals(db, query)),
    handleEndpoint(placeEndpoints.decideSiteProposal, async ({ viewer, params, body }) => {
      await decideSiteProposal(context, viewer.id, params.id, body.decision);
      return {};
    }),
    handleEndpoint(placeEndpoints.verifySite, async ({ viewer, params }) => {
      await verifySite(context, viewer.id, params.id);
      return {};
    }),
  ];
}
