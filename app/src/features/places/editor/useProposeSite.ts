import { placeEndpoints } from '@sumbi/core/places/endpoints';
import type { SiteProposalInput } from '@sumbi/core/places/proposal';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/useLocale';
import { callApi } from '../../../services/api/api';
import { queryClient } from '../../../services/queryClient';
import { showToast } from '../../../services/toast';
import { placeKeys } from '../placeQueries';

type ProposalContent = Partial<Pick<SiteProposalInput, 'changes' | 'note'>>;

export function useProposeSite(siteId: string): UseMutationResult<unknown, Error, ProposalContent> {
  const { t } = useTranslation('places');
  const locale = useLocale();
  // A retry reuses the id, so a lost response creates no second proposal.
  const [id, setId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (content: ProposalContent) =>
      callApi(placeEndpoints.createSiteProposal, { body: { ...content, id, siteId, locale } }),
    onSuccess: () => {
      setId(randomUUID());
      showToast(t('proposal.sent'));
      void queryClient.invalidateQueries({ queryKey: placeKeys.site(siteId) });
    },
  });
}
