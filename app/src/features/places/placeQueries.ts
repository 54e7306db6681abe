import { placeEndpoints } from '@sumbi/core/places/endpoints';
import type { ResortDetail } from '@sumbi/core/places/resort';
import type { SiteDetail } from '@sumbi/core/places/site';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../../services/api/api';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { usePersonalRecord } from './sync/personalPlaces';

export const placeKeys = {
  all: ['places'],
  site: (id: string) => ['places', 'site', id],
  resort: (id: string) => ['places', 'resort', id],
  proposals: ['places', 'proposals'],
  unverifiedSites: ['places', 'unverifiedSites'],
};

/** Returns true while the device holds a version of the private site that the server lacks. */
export function useIsSiteUnsynced(siteId: string): boolean {
  const { pendingEdits } = usePersonalRecord();
  return pendingEdits.some((edit) => edit.type === 'putSite' && edit.siteId === siteId);
}

export function useSiteDetail(id: string): UseQueryResult<SiteDetail> {
  return useQuery({
    queryKey: placeKeys.site(id),
    queryFn: () => callApi(placeEndpoints.getSite, { params: { id } }),
    enabled: !useIsSiteUnsynced(id),
    ...PERSISTED_QUERY,
  });
}

export function useResortDetail(id: string): UseQueryResult<ResortDetail> {
  return useQuery({
    queryKey: placeKeys.resort(id),
    queryFn: () => callApi(placeEndpoints.getResort, { params: { id } }),
    ...PERSISTED_QUERY,
  });
}
