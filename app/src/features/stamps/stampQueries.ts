import { MAX_PAGE_SIZE } from '@sumbi/core/contract/paging';
import { stampEndpoints } from '@sumbi/core/stamps/endpoints';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAllPages } from '../../lib/fetchAllPages';
import { callApi } from '../../services/api/api';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';

export const stampsQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: ['stamps'],
  queryFn: () =>
    fetchAllPages((cursor) =>
      callApi(stampEndpoints.listStamps, { query: { cursor, limit: MAX_PAGE_SIZE } }),
    ),
});

export function useStamps(): UseQueryResult<Stamp[]> {
  return useQuery({ ...stampsQuery, enabled: useCurrentUser() !== null });
}
