import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import type { License, LicenseInput } from '@sumbi/core/training/license';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '../../services/api/api';
import { refreshLicenses } from './useLicenses';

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
