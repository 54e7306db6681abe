import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { throwStorageError } from '../../../services/storage/storageError';
import type { ActiveLogbook } from '../sync/activeLogbook';

/** Reads the dive's samples from the device, and again after each change that can replace them. */
export function useDiveProfile(
  { logbook }: ActiveLogbook,
  { id, updatedAt, profileEditId }: LocalDive,
): UseQueryResult<DiveProfile | null> {
  return useQuery({
    queryKey: ['diveProfile', id, updatedAt, profileEditId],
    async queryFn() {
      const profiles = await logbook.storage.readProfiles([id]).catch(throwStorageError);
      return profiles.get(id) ?? null;
    },
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
