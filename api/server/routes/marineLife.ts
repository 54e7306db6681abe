import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import {
  deleteObservation,
  getObservation,
  listObservations,
  putObservation,
} from '../services/marineLife/observations';
import { listSpecies } from '../services/marineLife/species';

export function createMarineLifeRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(marineLifeEndpoints.listSpecies, ({ query }) => listSpecies(db, query)),
    handleEndpoint(marineLifeEndpoints.listObservations, ({ viewer, query }) =>
      listObservations(db, viewer.id, query),
    ),
    handleEndpoint(marineLifeEndpoints.getObservation, ({ viewer, params }) =>
      getObservation(db, viewer.id, params.id),
    ),
    handleEndpoint(marineLifeEndpoints.putObservation, ({ viewer, params, body }) =>
      putObservation(context, viewer.id, params.id, body),
    ),
    handleEndpoint(marineLifeEndpoints.deleteObservation, async ({ viewer, params }) => {
      await deleteObservation(db, viewer.id, params.id);
      return {};
    }),
  ];
}
