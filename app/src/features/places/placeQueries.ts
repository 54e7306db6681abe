import { placeEndpoints } from '@sumbi/core/places/endpoints';
import type { ResortDetail } from '@sumbi/core/places/resort';
import { getSiteFields, type Site, type SiteDetail } from '@sumbi/core/places/site';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { callApi } from '../../services/api/api';
import { hasErrorCode } from '../../services/api/apiClient';
import { PERSISTED_QUERY, queryClient } from '../../services/queryClient';
import { usePrivateSites } from './placeStore';
import { usePersonalRecord } from './sync/personalPlaces';
import { refreshCatalogue } from './sync/syncTasks';

export const placeKeys = {
  all: ['places'],
  site: (id: string) => ['places', 'site', id],
  resort: (id: string) => ['places', 'resort', id],
  proposals: ['places', 'proposals'],
  unverifiedSites: ['places', 'unverifiedSites'],
};

export function refreshPlaces(): Promise<void> {
  void refreshCatalogue();
  return queryClient.invalidateQueries({ queryKey: placeKeys.all });
}

/** Returns true while the device holds a version of the private site that the server lacks. */
export function useIsSiteUnsynced(siteId: string): boolean {
  const { pendingEdits } = usePersonalRecord();
  return pendingEdits.some((edit) => edit.type === 'putSite' && edit.siteId === siteId);
}

interface SiteState {
  query: UseQueryResult<SiteDetail>;
  /** The device's copy of a private site, else the server's. Undefined until it has loaded. */
  site: Site | undefined;
  /** In the language on screen. */
  description: string | null | undefined;
}

export function useSite(id: string): SiteState {
  const locale = useLocale();
  const privateSite = usePrivateSites().find((site) => site.id === id);
  const query = useQuery({
    queryKey: placeKeys.site(id),
    queryFn: () => callApi(placeEndpoints.getSite, { params: { id } }),
    enabled: !useIsSiteUnsynced(id),
    ...PERSISTED_QUERY,
  });

  const wasPublished = privateSite !== undefined && query.data?.isPrivate === false;
  useEffect(() => {
    if (wasPublished) void refreshCatalogue();
  }, [wasPublished]);

  const site = privateSite ?? (hasErrorCode(query.error, 'not_found') ? undefined : query.data);
  return { query, site, description: site && getSiteFields(site, locale).description };
}

export function useResortDetail(id: string): UseQueryResult<ResortDetail> {
  return useQuery({
    queryKey: placeKeys.resort(id),
    queryFn: () => callApi(placeEndpoints.getResort, { params: { id } }),
    ...PERSISTED_QUERY,
  });
}
