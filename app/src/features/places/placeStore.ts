import type { PlaceSummary } from '@sumbi/core/places/place';
import { addSearchText, type SearchablePlace } from '@sumbi/core/places/placeSearch';
import type { Site } from '@sumbi/core/places/site';
import { useCallback, useMemo } from 'react';
import { useCatalogueStore } from './sync/catalogue';
import { usePersonalRecord } from './sync/personalPlaces';

/** Returns the member's private sites, without those that have entered the catalogue since. */
export function usePrivateSites(): Site[] {
  const placesById = useCatalogueStore((state) => state.placesById);
  const { privateSites } = usePersonalRecord().places;
  return useMemo(
    () => privateSites.filter((site) => !placesById.has(site.id)),
    [privateSites, placesById],
  );
}

/** Returns every place on this device: the member's private sites, then the catalogue. */
export function usePlaces(): SearchablePlace[] {
  const placesById = useCatalogueStore((state) => state.placesById);
  const privateSites = usePrivateSites();
  return useMemo(
    () => [...privateSites.map(addSearchText), ...placesById.values()],
    [privateSites, placesById],
  );
}

export type PlaceLookup = (id: string | null | undefined) => PlaceSummary | undefined;

/** Returns a function that finds a place by id without scanning the catalogue. */
export function usePlaceLookup(): PlaceLookup {
  const placesById = useCatalogueStore((state) => state.placesById);
  const { privateSites } = usePersonalRecord().places;
  return useCallback(
    (id) => (id ? (placesById.get(id) ?? privateSites.find((site) => site.id === id)) : undefined),
    [placesById, privateSites],
  );
}

export function usePlace(id: string | null | undefined): PlaceSummary | undefined {
  return usePlaceLookup()(id);
}

export function useWishListIds(): string[] {
  return usePersonalRecord().places.wishListIds;
}
