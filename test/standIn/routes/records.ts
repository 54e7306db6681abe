import { ApiError } from '@sumbi/core/contract/errors';
import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import { paymentEndpoints } from '@sumbi/core/payments/endpoints';
import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { handleEndpoint, takePage } from '../route';
import { findById, getTimestamp, saveItem, type Account } from '../store';

function listOwnRecords<Item extends { ownerId: string }>(items: Item[], viewer: Account): Item[] {
  return items.filter(({ ownerId }) => ownerId === viewer.id);
}

function assertWritable(record: { ownerId: string } | undefined, viewer: Account): void {
  if (record && record.ownerId !== viewer.id) throw new ApiError('not_found');
}

/** A member's private observations, licenses and payments. */
export const recordRoutes = [
  handleEndpoint(marineLifeEndpoints.listObservations, ({ store, viewer, query }) => {
    const observations = listOwnRecords(store.observations, viewer).filter(
      ({ diveLogId }) => !query.diveLogId || diveLogId === query.diveLogId,
    );
    return takePage(observations, query);
  }),
  handleEndpoint(marineLifeEndpoints.putObservation, ({ store, viewer, params: { id }, body }) => {
    assertWritable(findById(store.observations, id), viewer);
    return saveItem(store.observations, {
      ...body,
      id,
      ownerId: viewer.id,
      photo: store.getOwnMedia(viewer.id, body.photoKey),
      species: findById(store.species, body.speciesId) ?? null,
    });
  }),
  handleEndpoint(trainingEndpoints.listLicenses, ({ store, viewer }) => ({
    items: listOwnRecords(store.licenses, viewer),
    nextCursor: null,
  })),
  handleEndpoint(trainingEndpoints.putLicense, ({ store, viewer, params: { id }, body }) => {
    const previous = findById(store.licenses, id);
    assertWritable(previous, viewer);
    return saveItem(store.licenses, {
      ...body,
      id,
      ownerId: viewer.id,
      photo: body.photoKey ? store.getOwnMedia(viewer.id, body.photoKey) : null,
      revision: (previous?.revision ?? 0) + 1,
      verified: false,
      verification: null,
    });
  }),
  handleEndpoint(paymentEndpoints.listPayments, ({ store, viewer, query }) =>
    takePage(
      store.payments.filter(({ userId }) => userId === viewer.id),
      query,
    ),
  ),
  handleEndpoint(paymentEndpoints.recordFailedPayment, ({ store, viewer, body }) =>
    saveItem(store.payments, {
      ...body,
      userId: viewer.id,
      kind: body.planId ? 'membership' : 'donation',
      providerOrderId: null,
      state: 'failed',
      createdAt: getTimestamp(),
    }),
  ),
];
