import type { LocalDive } from '@sumbi/core/dives/localDive';
import { cacheSearchTexts } from '@sumbi/core/dives/search';
import { useEffect, useState } from 'react';

const DIVES_PER_SLICE = 1000;

/**
 * Normalizes the texts of a large log one slice at a time, so that key presses are handled in
 * between. Returns true once at most one slice is left, which the search itself then normalizes.
 */
export function useSearchIndex(dives: readonly LocalDive[], isEnabled: boolean): boolean {
  const [indexedCount, setIndexedCount] = useState(0);
  const sliceEnd = indexedCount + DIVES_PER_SLICE;
  const isReady = !isEnabled || sliceEnd >= dives.length;
  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => {
      cacheSearchTexts(dives.slice(indexedCount, sliceEnd));
      setIndexedCount(sliceEnd);
    });
    return () => clearTimeout(timer);
  }, [dives, indexedCount, sliceEnd, isReady]);
  return isReady;
}
