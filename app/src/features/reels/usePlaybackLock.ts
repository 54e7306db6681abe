import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useRequesterIds = create<string[]>(() => []);

/**
 * Grants playback to the latest caller that requests it, so that a feed and the post beside it never
 * play at once.
 */
export function usePlaybackLock(isRequested: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isRequested) return;
    useRequesterIds.setState((ids) => [...ids, id], true);
    return () => useRequesterIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, isRequested]);
  return useRequesterIds((ids) => ids.at(-1) === id) && isRequested;
}
