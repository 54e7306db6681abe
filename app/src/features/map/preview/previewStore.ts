import type { PlaceSummary } from '@sumbi/core/places/place';
import { create } from 'zustand';
import { usePlace } from '../../places/placeStore';

const usePreviewStore = create<{ placeId: string | null }>(() => ({ placeId: null }));

export function openPreview(placeId: string): void {
  usePreviewStore.setState({ placeId });
}

export function closePreview(): void {
  usePreviewStore.setState({ placeId: null });
}

/** Looks the place up by id, so a private site's preview ends with its deletion or a sign-out. */
export function usePreviewedPlace(): PlaceSummary | undefined {
  return usePlace(usePreviewStore((state) => state.placeId));
}
