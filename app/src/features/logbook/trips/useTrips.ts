import type { LocalDive } from '@sumbi/core/dives/localDive';
import { listTrips, type Trip } from '@sumbi/core/dives/trips';
import { useMemo } from 'react';
import { useLogbookState } from '../useLogbook';

export function useTrips(): Trip<LocalDive>[] {
  const { orderedDives } = useLogbookState();
  return useMemo(() => listTrips(orderedDives), [orderedDives]);
}
