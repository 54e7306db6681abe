import type { LocalDive } from '@sumbi/core/dives/localDive';
import { useMemo } from 'react';
import { useLogbookState } from './useLogbook';

/** Deleted dives are included, because a deletion can wait or conflict too. */
export function useUnsyncedDives(): LocalDive[] {
  const { divesById } = useLogbookState();
  return useMemo(
    () => [...divesById.values()].filter((dive) => dive.syncState !== 'synced'),
    [divesById],
  );
}
