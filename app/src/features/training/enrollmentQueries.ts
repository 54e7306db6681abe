import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import type { Enrollment, EnrollmentState } from '@sumbi/core/training/enrollment';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useRealtime } from '../../hooks/useRealtime';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';

const ENROLLMENTS_KEY = ['enrollments'];

function refreshEnrollments(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ENROLLMENTS_KEY });
}

/** A confirmed booking or an operator's update changes enrollments while another screen is open. */
export function useEnrollmentEvents(): void {
  useRealtime(({ type }) => {
    if (type !== 'pong' && type !== 'message.new') void refreshEnrollments();
  });
}

/** Returns the member's enrollments, or with `resortId` that resort's students. */
export function useEnrollments(resortId?: string): PagedQuery<Enrollment> {
  return usePagedQuery({
    queryKey: [...ENROLLMENTS_KEY, { resortId }],
    fetchPage: (cursor) =>
      callApi(trainingEndpoints.listEnrollments, { query: { resortId, cursor } }),
    persisted: resortId === undefined,
  });
}

export function useEnrollment(id: string): UseQueryResult<Enrollment> {
  return useQuery({
    queryKey: [...ENROLLMENTS_KEY, id],
    queryFn: () => callApi(trainingEndpoints.getEnrollment, { params: { id } }),
  });
}

export function useSetEnrollmentState(
  id: string,
): UseMutationResult<Enrollment, Error, EnrollmentState> {
  return useMutation({
    mutationFn: (state: EnrollmentState) =>
      callApi(trainingEndpoints.updateEnrollment, { params: { id }, body: { state } }),
    onSuccess: refreshEnrollments,
  });
}
