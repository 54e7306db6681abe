import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import type { License } from '@sumbi/core/training/license';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../../services/api/api';
import { ESSENTIAL_QUERY } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';

export const LICENSES_KEY = ['licenses'];

export function useLicenses(): UseQueryResult<License[]> {
  return useQuery({
    ...ESSENTIAL_QUERY,
    queryKey: LICENSES_KEY,
    queryFn: async () => (await callApi(trainingEndpoints.listLicenses, {})).items,
    enabled: useCurrentUser() !== null,
  });
}
