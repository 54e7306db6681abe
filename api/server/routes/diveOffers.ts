import { diveOfferEndpoints } from '@sumbi/core/diveOffers/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { dismissDiveOffer, listDiveOffers } from '../services/diveOffers/diveOffers';

export function createDiveOfferRoutes({ db }: ServerContext): Route[] {
  return [
    handleEndpoint(diveOfferEndpoints.listDiveOffers, ({ viewer, query }) =>
      listDiveOffers(db, viewer.id, query),
    ),
    handleEndpoint(diveOfferEndpoints.dismissDiveOffer, async ({ viewer, params }) => {
      await dismissDiveOffer(db, viewer.id, params.id);
      return {};
    }),
  ];
}
