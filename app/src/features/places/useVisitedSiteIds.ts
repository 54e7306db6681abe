import { useMemo } from 'react';
import { useLogbookState } from '../logbook/useLogbook';

/** Returns the sites of the member's logged dives, the most recently dived first. */
export function useVisitedSiteIds(): ReadonlySet<string> {
  const { orderedDives } = useLogbookState();
  return useMemo(
    () => new Set(orderedDives.flatMap((dive) => dive.fields.siteId ?? []).reverse()),
    [orderedDives],
  );
}
