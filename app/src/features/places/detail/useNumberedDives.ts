import type { LocalDive } from '@sumbi/core/dives/localDive';
import { useMemo } from 'react';
import { usePreference } from '../../../stores/preferenceStore';
import { useLogbookState } from '../../logbook/useLogbook';

export interface NumberedDive {
  dive: LocalDive;
  diveNo: number;
}

/** Returns the member's dives that pass `isIncluded`, newest first. */
export function useNumberedDives(isIncluded: (dive: LocalDive) => boolean): NumberedDive[] {
  const { orderedDives } = useLogbookState();
  const firstDiveNo = usePreference('earlierDiveCount') + 1;
  return useMemo(
    () =>
      orderedDives
        .flatMap((dive, index) => (isIncluded(dive) ? { dive, diveNo: firstDiveNo + index } : []))
        .reverse(),
    [orderedDives, firstDiveNo, isIncluded],
  );
}
