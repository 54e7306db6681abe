import type { LocalDive } from '@sumbi/core/dives/localDive';
import { filterDives, type DiveFilter } from '@sumbi/core/dives/search';
import { useDeferredValue, useMemo } from 'react';
import { useLogbookState } from '../useLogbook';

/** Returns the matching dives, oldest first. Filtering is deferred, so that typing comes first. */
export function useFilteredDives(filter: DiveFilter): readonly LocalDive[] {
  const { orderedDives } = useLogbookState();
  const deferredFilter = useDeferredValue(filter);
  return useMemo(
    () => filterDives(orderedDives, deferredFilter, new Map()),
    [orderedDives, deferredFilter],
  );
}
