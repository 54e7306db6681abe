import { buildRequestPath } from '@sumbi/core/contract/endpoint';
import { DELETION_GRACE_DAYS, type SoleOperatedResort } from '@sumbi/core/privacy/deletion';
import { privacyEndpoints } from '@sumbi/core/privacy/endpoints';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { routes } from '../../config/routes';
import { openTab } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { getApiUrl } from '../../services/api/serverOrigin';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../services/toast';
import { clearSession } from '../../stores/sessionStore';

const DELETION_PREVIEW_KEY = ['deletionPreview'];

function refreshDeletionPreview(): void {
  void queryClient.invalidateQueries({ queryKey: DELETION_PREVIEW_KEY });
}

/** The system browser downloads the archive, which can hold gigabytes of video. */
export function useDataDownload(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const query = await callApi(privacyEndpoints.createDataExport, {});
      await openURL(getApiUrl(buildRequestPath(privacyEndpoints.downloadDataExport, { query })));
    },
  });
}

export function useSoleOperatedResorts(): UseQueryResult<SoleOperatedResort[]> {
  return useQuery({
    queryKey: DELETION_PREVIEW_KEY,
    queryFn: async () => (await callApi(privacyEndpoints.previewDeletion, {})).soleOperatedResorts,
    staleTime: 0,
  });
}

/** Makes the member whose id is passed to `mutate` an operator of the resort. */
export function useResortHandover(resortId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId: string) =>
      callApi(resortEndpoints.addStaffMember, { params: { id: resortId, userId } }),
    onSuccess: refreshDeletionPreview,
  });
}

export function useDeletionRequest(): UseMutationResult<void, Error, { leavesResorts: boolean }> {
  const { t } = useTranslation('privacy');
  return useMutation({
    mutationFn: async (body) => {
      await callApi(privacyEndpoints.requestDeletion, { body });
      await clearSession('signedOut');
    },
    onSuccess: () => {
      openTab(routes.feed);
      showToast(t('deletion.requested', { dayCount: DELETION_GRACE_DAYS }));
    },
    onError: refreshDeletionPreview,
  });
}
