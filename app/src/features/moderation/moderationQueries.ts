import {
  moderationEndpoints,
  type ModerationAction,
  type ReportCase,
  type ReportCaseState,
} from '@sumbi/core/moderation/endpoints';
import type { ReportDecision } from '@sumbi/core/moderation/report';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../services/toast';

const MODERATION_KEY = ['moderation'];

export function useReportCases(state: ReportCaseState): PagedQuery<ReportCase> {
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, 'cases', state],
    fetchPage: (cursor) =>
      callApi(moderationEndpoints.listReportCases, { query: { state, cursor } }),
  });
}

export function useModerationActions(): PagedQuery<ModerationAction> {
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, 'actions'],
    fetchPage: (cursor) =>
      callApi(moderationEndpoints.listModerationActions, { query: { cursor } }),
  });
}

/** Makes the cases and the history load again when they are next shown. */
export function markModerationStale(): void {
  void queryClient.invalidateQueries({ queryKey: MODERATION_KEY, refetchType: 'none' });
}

interface CaseDecision {
  id: string;
  decision: ReportDecision;
}

export function useDecideReportCase(): UseMutationResult<ReportCase, Error, CaseDecision> {
  const { t } = useTranslation('moderation');
  return useMutation({
    mutationFn: ({ id, decision }: CaseDecision) =>
      callApi(moderationEndpoints.decideReportCase, { params: { id }, body: { decision } }),
    onSuccess: (_reportCase, { decision }) => showToast(t(`decided.${decision}`)),
    // The content can be on any screen. A refusal means that the queue has changed too.
    onSettled: () => queryClient.invalidateQueries(),
  });
}
