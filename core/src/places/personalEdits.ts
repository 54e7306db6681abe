import { findDiveAreaId } from './diveAreas';
import type { PersonalPlaces } from './endpoints';
import { estimateMarineRegion } from './regionEstimate';
import type { Site, SiteFields } from './site';

/** A change to a member's private sites or wish list. Applying it twice equals applying it once. */
export type PersonalEdit =
  | { type: 'putSite'; siteId: string; fields: SiteFields }
  | { type: 'deleteSite'; siteId: string }
  | { type: 'addToWishList'; siteId: string }
  | { type: 'removeFromWishList'; siteId: string };

function buildPrivateSite(id: string, fields: SiteFields): Site {
  return {
    ...fields,
    id,
    kind: 'site',
    names: {},
    descriptions: {},
    region: estimateMarineRegion(fields),
    areaId: findDiveAreaId(fields),
    // Only the server has time zone boundaries.
    timeZone: null,
    isPrivate: true,
    isBookable: false,
    credit: null,
    verifiedAt: null,
  };
}

export function applyPersonalEdit(places: PersonalPlaces, edit: PersonalEdit): PersonalPlaces {
  const otherSites = places.privateSites.filter((site) => site.id !== edit.siteId);
  const otherWishListIds = places.wishListIds.filter((id) => id !== edit.siteId);
  switch (edit.type) {
    case 'putSite':
      return {
        ...places,
        privateSites: [...otherSites, buildPrivateSite(edit.siteId, edit.fields)],
      };
    case 'deleteSite':
      return { privateSites: otherSites, wishListIds: otherWishListIds };
    case 'addToWishList':
      return { ...places, wishListIds: [...otherWishListIds, edit.siteId] };
    case 'removeFromWishList':
      return { ...places, wishListIds: otherWishListIds };
  }
}
