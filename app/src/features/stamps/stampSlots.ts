import { getDistanceKm } from '@sumbi/core/places/distance';
import { DIVE_MILESTONES, type Stamp, type StampKind } from '@sumbi/core/stamps/stamp';
import type { PlaceSummary } from '@sumbi/core/places/place';

const NEARBY_SLOT_COUNT = 8;
const MAX_NEARBY_DISTANCE_KM = 1500;

export interface StampSlot {
  kind: StampKind;
  refId: string;
  /** Null for a stamp that is not earned yet. */
  earnedAt: string | null;
}

export type StampSectionName = 'milestones' | 'earned' | 'wishList' | 'nearby';

interface SlotSources {
  stamps: Stamp[];
  /** The places that can give a stamp. */
  places: PlaceSummary[];
  wishListIds: ReadonlySet<string>;
  /** The point that "nearby" is measured from. */
  origin: { lat: number; lng: number };
}

function createPlaceSlot(place: PlaceSummary): StampSlot {
  return {
    kind: place.kind === 'site' ? 'site_visit' : 'resort_checkin',
    refId: place.id,
    earnedAt: null,
  };
}

export function buildStampSections({
  stamps,
  places,
  wishListIds,
  origin,
}: SlotSources): Record<StampSectionName, StampSlot[]> {
  const earnedAtByRefId = new Map(stamps.map((stamp) => [stamp.refId, stamp.earnedAt]));
  const unearnedPlaces = places.filter((place) => !earnedAtByRefId.has(place.id));
  const nearbyPlaces = unearnedPlaces
    .map((place) => ({ place, distanceKm: getDistanceKm(origin, place) }))
    .filter(
      ({ place, distanceKm }) => distanceKm <= MAX_NEARBY_DISTANCE_KM && !wishListIds.has(place.id),
    )
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .slice(0, NEARBY_SLOT_COUNT);
  return {
    milestones: DIVE_MILESTONES.map(String).map((refId) => ({
      kind: 'dive_milestone',
      refId,
      earnedAt: earnedAtByRefId.get(refId) ?? null,
    })),
    earned: stamps.filter((stamp) => stamp.kind !== 'dive_milestone'),
    wishList: unearnedPlaces.filter((place) => wishListIds.has(place.id)).map(createPlaceSlot),
    nearby: nearbyPlaces.map(({ place }) => createPlaceSlot(place)),
  };
}
