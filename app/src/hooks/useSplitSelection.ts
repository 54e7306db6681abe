import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useWindowLayout } from './useWindowLayout';

export interface SplitSelection {
  selectedId: string | undefined;
  /** Selects the item beside the list on a wide window, and pushes its screen otherwise. */
  openItem(id: string): void;
  closeItem(): void;
}

function closeItem(): void {
  router.setParams({ selected: undefined });
}

/** The state of a SplitView. It is kept in the URL, so a reload or a resize keeps the selection. */
export function useSplitSelection(getDetailHref: (id: string) => Href): SplitSelection {
  const { isSplit } = useWindowLayout();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const openItem = useCallback(
    (id: string) => (isSplit ? router.setParams({ selected: id }) : router.push(getDetailHref(id))),
    [isSplit, getDetailHref],
  );
  return { selectedId: selected, openItem, closeItem };
}
