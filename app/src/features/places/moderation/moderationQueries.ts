import { placeEndpoints } from '@sumbi/core/places/endpoints';
import type { SiteProposal } from '@sumbi/core/places/proposal';
import type { Site } from '@sumbi/core/places/site';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';
import { callApi } from '../../../services/api/api';
import { showToast } from '../../../services/toast';
import { placeKeys, refreshPlaces } from '../placeQueries';

type Decision = 'approved' | 'rejected';

export function useSiteProposals(): PagedQuery<SiteProposal> {
  return usePagedQuery({
    queryKey: placeKeys.proposals,
    fetchPage: (cursor) => callApi(placeEndpoints.listSiteProposals, { query: { cursor } }),
  });
}

export function useUnverifiedSites(): PagedQuery<Site> {
  return usePagedQuery({
    queryKey: placeKeys.unverifiedSites,
    fetchPage: (cursor) =>
      callApi(placeEndpoints.listSites, { query: { cursor, status: 'unverified' } }),
  });
}

export function useDecideProposal(id: string): UseMutationResult<unknown, Error, Decision> {
  const { t } = useTranslation('places');
  return useMutation({
    mutationFn: (decision: Decision) =>
      callApi(placeEndpoints.decideSiteProposal, { params: { id }, body: { decision } }),
    onSuccess: (_response, decision) => showToast(t(`queue.${decision}`)),
    onSettled: refreshPlaces,
  });
}

export function useVerifySite(id: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation('places');
  return useMutation({
    mutationFn: () => callApi(placeEndpoints.verifySite, { params: { id } }),
    onSuccess: () => showToast(t('queue.confirmed')),
    onSettled: refreshPlaces,
  });
}
