import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/**
 * Refetches after a change on the server. A request in flight may predate the change, so it is
 * awaited first. A burst of calls therefore shares one further request.
 */
export async function refreshQueries(queryKey: QueryKey): Promise<void> {
  const joinRequestInFlight = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, joinRequestInFlight);
  await queryClient.invalidateQueries({ queryKey }, joinRequestInFlight);
}
