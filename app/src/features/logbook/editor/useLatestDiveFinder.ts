import type { DiveFields } from '@sumbi/core/dives/dive';
import { useActiveLogbook } from '../useLogbook';

type DiveFinder = (matches: (fields: DiveFields) => boolean) => DiveFields | undefined;

/** Returns a function that finds the latest matching dive, without subscribing to the log. */
export function useLatestDiveFinder(): DiveFinder {
  const active = useActiveLogbook();
  return (matches) => {
    const dives = active?.logbook.store.getState().orderedDives ?? [];
    return [...dives].reverse().find((dive) => matches(dive.fields))?.fields;
  };
}
