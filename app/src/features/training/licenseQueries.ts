import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import type { License, LicenseInput } from '@sumbi/core/training/license';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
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

export function useSaveLicense(id: string): UseMutationResult<License, Error, LicenseInput> {
  return useMutation({
    mutationFn: (body: LicenseInput) =>
      callApi(trainingEndpoints.putLicense, { params: { id }, body }),
    onSuccess: refreshLicenses,
  });
}

export function useDeleteLicense(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi(trainingEndpoints.deleteLicense, { params: { id } }),
    onSuccess: () => void refreshLicenses(),
  });
}

export function useVerifyLicense(
  { id, revision }: License,
  resortId: string,
): UseMutationResult<License, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi(trainingEndpoints.verifyLicense, { params: { id }, body: { resortId, revision } }),
  });
}
