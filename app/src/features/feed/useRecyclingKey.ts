import { useCallback, useState } from 'react';

interface RecyclingKey {
  key: number;
  /** The reader has interacted with the current content. */
  isDirty: boolean;
  markDirty(): void;
}

/**
 * Returns the key for a stateful child of a recycled row. It changes with `contentId` only after
 * `markDirty`, so a child in its initial state is reused instead of remounted.
 */
export function useRecyclingKey(contentId: string): RecyclingKey {
  const [state, setState] = useState({ contentId, key: 0, isDirty: false });
  if (state.contentId !== contentId) {
    setState({ contentId, key: state.isDirty ? state.key + 1 : state.key, isDirty: false });
  }
  const markDirty = useCallback(
    () => setState((current) => (current.isDirty ? current : { ...current, isDirty: true })),
    [],
  );
  return { key: state.key, isDirty: state.isDirty, markDirty };
}
