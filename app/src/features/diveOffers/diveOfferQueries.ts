import type { DiveOffer } from '@sumbi/core/diveOffers/diveOffer';
import { diveOfferEndpoints } from '@sumbi/core/diveOffers/endpoints';
import { MAX_PAGE_SIZE } from '@sumbi/core/contract/paging';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useRealtime } from '../../hooks/useRealtime';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { useLogbookState } from '../logbook/useLogbook';

const DIVE_OFFERS_KEY = ['diveOffers'];

export function refreshDiveOffers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: DIVE_OFFERS_KEY });
}

/** `openOffers` omits offers that were accepted on this device, whether or not it has synced. */
export function useDiveOffers(): { query: PagedQuery<DiveOffer>; openOffers: DiveOffer[] } {
  const { divesById } = useLogbookState();
  const query = usePagedQuery({
    queryKey: DIVE_OFFERS_KEY,
    fetchPage: (cursor) =>
      callApi(diveOfferEndpoints.listDiveOffers, { query: { cursor, limit: MAX_PAGE_SIZE } }),
    persisted: true,
  });
  useRealtime((frame) => {
    if (frame.type === 'notification.new') void refreshDiveOffers();
  });
  return { query, openOffers: query.data?.filter((offer) => !divesById.has(offer.id)) ?? [] };
}

export function useDismissDiveOffer(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi(diveOfferEndpoints.dismissDiveOffer, { params: { id } }),
    onSuccess: refreshDiveOffers,
  });
}
