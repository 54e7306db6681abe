import { defineEndpoint } from '../contract/endpoint';
import { emptyResponseSchema, idParamsSchema } from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { diveOfferSchema } from './diveOffer';

export const diveOfferEndpoints = {
  listDiveOffers: defineEndpoint({
    method: 'GET',
    path: '/dive-offers',
    summary: "Open offers from buddies and resorts. Saving a dive with an offer's id accepts it.",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(diveOfferSchema),
  }),
  dismissDiveOffer: defineEndpoint({
    method: 'DELETE',
    path: '/dive-offers/:id',
    summary: 'Dismisses an offer. The sender is not told.',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
