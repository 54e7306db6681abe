import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import type { License } from '@sumbi/core/training/license';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../../services/api/api';
import { ESSENTIAL_QUERY, queryClient } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';

const LICENSES_KEY = ['licenses'];

export function refreshLicenses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LICENSES_KEY });
}

export function useLicenses(): UseQueryResult<License[]> {
  return useQuery({
    ...ESSENTIAL_QUERY,
    queryKey: LICENSES_KEY,
    queryFn: async () => (await callApi(trainingEndpoints.listLicenses, {})).items,
    enabled: useCurrentUser() !== null,
  });
}
