import { guideEndpoints } from '@sumbi/core/guides/endpoints';
import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { handleEndpoint, takePage } from '../route';

/** The read-only lists. A test fills them through the store. */
export const catalogueRoutes = [
  handleEndpoint(placeEndpoints.listSites, ({ store, query }) => takePage(store.sites, query)),
  handleEndpoint(placeEndpoints.listResorts, ({ store, query }) => takePage(store.resorts, query)),
  // Every pull resends the whole catalogue, which the contract allows through isReset.
  handleEndpoint(placeEndpoints.pullPlaceChanges, ({ store }) => {
    const items = [...store.sites, ...store.resorts];
    return {
      items,
      removedIds: [],
      isReset: true,
      nextCursor: String(items.length),
      hasMore: false,
    };
  }),
  handleEndpoint(marineLifeEndpoints.listSpecies, ({ store, query }) =>
    takePage(store.species, query),
  ),
  handleEndpoint(guideEndpoints.listGuides, ({ store, query }) => {
    const articles = store.guides.filter(
      ({ locale, category }) =>
        locale === query.locale && category === (query.category ?? category),
    );
    return takePage(articles, query);
  }),
];
