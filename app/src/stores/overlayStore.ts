import { create } from 'zustand';

/** The number of sheets and viewers that cover the screens on a phone. */
export const useOverlayCount = create<number>(() => 0);

/** Counts an overlay until the returned function is called. */
export function registerOverlay(): () => void {
  useOverlayCount.setState((count) => count + 1);
  return () => useOverlayCount.setState((count) => count - 1);
}
