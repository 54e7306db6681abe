import { z } from 'zod';
import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { placeSummarySchema } from './place';
import { siteProposalInputSchema, siteProposalSchema } from './proposal';
import { resortDetailSchema, resortSchema } from './resort';
import { siteDetailSchema, siteFieldsSchema, siteSchema } from './site';

const placeChangesSchema = z.object({
  items: z.array(placeSummarySchema),
  removedIds: z.array(idSchema),
  /** True if this page starts from the beginning, so the client must drop what it holds. */
  isReset: z.boolean(),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});
export type PlaceChanges = z.infer<typeof placeChangesSchema>;

const personalPlacesSchema = z.object({
  privateSites: z.array(siteSchema),
  wishListIds: z.array(idSchema),
});
export type PersonalPlaces = z.infer<typeof personalPlacesSchema>;

export const placeEndpoints = {
  listSites: defineEndpoint({
    method: 'GET',
    path: '/sites',
    summary: 'The sites of the catalogue.',
    access: 'public',
    query: pageQuerySchema.extend({ status: z.enum(['verified', 'unverified']).optional() }),
    response: createPageSchema(siteSchema),
  }),
  getSite: defineEndpoint({
    method: 'GET',
    path: '/sites/:id',
    summary: 'A site with its rating, monthly conditions and nearby resorts.',
    access: 'public',
    params: idParamsSchema,
    response: siteDetailSchema,
  }),
  listResorts: defineEndpoint({
    method: 'GET',
    path: '/resorts',
    summary: 'The resorts, including directory entries without an operator.',
    access: 'public',
    query: pageQuerySchema,
    response: createPageSchema(resortSchema),
  }),
  getResort: defineEndpoint({
    method: 'GET',
    path: '/resorts/:id',
    summary: 'A resort with its courses, rating and nearby sites.',
    access: 'public',
    params: idParamsSchema,
    response: resortDetailSchema,
  }),
  pullPlaceChanges: defineEndpoint({
    method: 'GET',
    path: '/places/changes',
    summary: 'Catalogue sites and resorts changed or removed after the cursor, in commit order.',
    access: 'public',
    query: pageQuerySchema.pick({ cursor: true }),
    response: placeChangesSchema,
  }),
  getPersonalPlaces: defineEndpoint({
    method: 'GET',
    path: '/me/places',
    summary: "The member's private sites and wish list.",
    access: 'member',
    response: personalPlacesSchema,
  }),
  putPrivateSite: defineEndpoint({
    method: 'PUT',
    path: '/sites/:id',
    summary: 'Creates or replaces a private site.',
    access: 'member',
    params: idParamsSchema,
    body: siteFieldsSchema.partial({ maxDepthM: true, difficulty: true, description: true }),
    response: siteSchema,
  }),
  deletePrivateSite: defineEndpoint({
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Deletes a private site and its proposals.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  addWishListSite: defineEndpoint({
    method: 'PUT',
    path: '/me/wish-list/:id',
    summary: 'Adds a site to the wish list.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  removeWishListSite: defineEndpoint({
    method: 'DELETE',
    path: '/me/wish-list/:id',
    summary: 'Removes a site from the wish list.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  createSiteProposal: defineEndpoint({
    method: 'POST',
    path: '/site-proposals',
    summary: 'Proposes a private site for the catalogue, or a correction of a catalogue site.',
    access: 'member',
    body: siteProposalInputSchema,
    response: emptyResponseSchema,
    rateLimit: { points: 60, durationSec: 3600 },
  }),
  listSiteProposals: defineEndpoint({
    method: 'GET',
    path: '/site-proposals',
    summary: 'Open proposals, oldest first.',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(siteProposalSchema),
  }),
  decideSiteProposal: defineEndpoint({
    method: 'POST',
    path: '/site-proposals/:id/decision',
    summary: 'Approves or rejects a proposal and notifies its proposer.',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ decision: z.enum(['approved', 'rejected']) }),
    response: emptyResponseSchema,
  }),
  verifySite: defineEndpoint({
    method: 'POST',
    path: '/sites/:id/verify',
    summary: 'Confirms the facts of a catalogue site.',
    access: 'moderator',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
