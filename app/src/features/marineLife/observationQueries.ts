import type { Page } from '@sumbi/core/contract/paging';
import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import type { Observation, ObservationInput } from '@sumbi/core/marineLife/observation';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { PERSISTED_QUERY, queryClient } from '../../services/queryClient';

const OBSERVATION_LISTS_KEY = ['observations'];

function getObservationKey(id: string): string[] {
  return ['observation', id];
}

function refreshObservationLists(): void {
  void queryClient.invalidateQueries({ queryKey: OBSERVATION_LISTS_KEY });
}

export function useObservations(diveLogId?: string): PagedQuery<Observation> {
  return usePagedQuery({
    queryKey: [...OBSERVATION_LISTS_KEY, { diveLogId }],
    fetchPage: (cursor) =>
      callApi(marineLifeEndpoints.listObservations, { query: { diveLogId, cursor } }),
    persisted: true,
  });
}

function findListedObservation(id: string): Observation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Observation>>>({ queryKey: OBSERVATION_LISTS_KEY })
    .flatMap(([_queryKey, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((observation) => observation.id === id);
}

/** Starts from the copy in a list, so that every listed observation opens at once and offline. */
export function useObservation(id: string): UseQueryResult<Observation> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: getObservationKey(id),
    initialData: () => findListedObservation(id),
    initialDataUpdatedAt: 0,
    queryFn: () => callApi(marineLifeEndpoints.getObservation, { params: { id } }),
  });
}

export function useSaveObservation(
  id: string,
): UseMutationResult<Observation, Error, ObservationInput> {
  return useMutation({
    mutationFn: (body: ObservationInput) =>
      callApi(marineLifeEndpoints.putObservation, { params: { id }, body }),
    onSuccess: (observation) => {
      queryClient.setQueryData(getObservationKey(id), observation);
      refreshObservationLists();
    },
  });
}

export function useDeleteObservation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi(marineLifeEndpoints.deleteObservation, { params: { id } }),
    onSuccess: refreshObservationLists,
  });
}
