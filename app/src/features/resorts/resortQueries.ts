import type { ResortApplication } from '@sumbi/core/resorts/application';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import type { ResortSettings, ResortUpdate } from '@sumbi/core/resorts/settings';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';
import { refreshBookings } from '../bookings/bookingQueries';
import { refreshPlaces } from '../places/placeQueries';

const RESORTS_KEY = 'resorts';

/** Refreshes everything that shows a resort: its settings, public page, map pin and calendars. */
export async function refreshResorts(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [RESORTS_KEY] }),
    refreshPlaces(),
    refreshBookings(),
  ]);
}

export function useResortSettings(id: string): UseQueryResult<ResortSettings> {
  return useQuery({
    queryKey: [RESORTS_KEY, 'settings', id],
    queryFn: () => callApi(resortEndpoints.getResortSettings, { params: { id } }),
    enabled: useCurrentUser() !== null,
  });
}

export function useUpdateResort(
  id: string,
): UseMutationResult<ResortSettings, Error, ResortUpdate> {
  return useMutation({
    mutationFn: (body: ResortUpdate) =>
      callApi(resortEndpoints.updateResort, { params: { id }, body }),
    onSuccess: refreshResorts,
  });
}

export function useOwnApplications(): PagedQuery<ResortApplication> {
  return usePagedQuery({
    queryKey: [RESORTS_KEY, 'ownApplications'],
    fetchPage: (cursor) =>
      callApi(resortEndpoints.listOwnResortApplications, { query: { cursor } }),
  });
}

export function useOpenApplications(): PagedQuery<ResortApplication> {
  return usePagedQuery({
    queryKey: [RESORTS_KEY, 'openApplications'],
    fetchPage: (cursor) =>
      callApi(resortEndpoints.listOpenResortApplications, { query: { cursor } }),
  });
}
