import type { DiveFields } from '../dives/dive';
import type { Position } from './distance';
import type { Difficulty, PlaceKind, PlaceSummary } from './place';
import { createNameMatcher, type SearchablePlace } from './placeSearch';

/** A member's dives at one site or at one free position. */
export interface DiveGroup extends Position {
  kind: 'dives';
  id: string;
  site: PlaceSummary | undefined;
  /** The place name of the latest dive that has one. */
  placeName: string | null;
  diveIds: string[];
}

export type MapItem = PlaceSummary | DiveGroup;

export const PERSONAL_LISTS = ['visited', 'wishList'] as const;
export type PersonalList = (typeof PERSONAL_LISTS)[number];
/** Only the lists that a filter selects are read. */
export type SiteIdsByList = Partial<Record<PersonalList, Iterable<string>>>;

/** A place must pass every field. Within a field any value passes, and an empty field passes all. */
export interface PlaceFilter {
  query: string;
  kinds: PlaceKind[];
  difficulties: Difficulty[];
  lists: PersonalList[];
}

export const EMPTY_PLACE_FILTER: PlaceFilter = {
  query: '',
  kinds: [],
  difficulties: [],
  lists: [],
};

// About 100 m, so that repeated GPS fixes at one mooring share a pin.
const GROUPING_FRACTION_DIGITS = 3;

export function isFilterActive({ query, kinds, difficulties, lists }: PlaceFilter): boolean {
  return [query.trim(), kinds, difficulties, lists].some((field) => field.length > 0);
}

export function createPlaceMatcher(
  { query, kinds, difficulties, lists }: PlaceFilter,
  siteIdsByList: SiteIdsByList,
): (place: SearchablePlace) => boolean {
  const matchesName = createNameMatcher(query);
  const listedIds = new Set(lists.flatMap((list) => [...(siteIdsByList[list] ?? [])]));
  return (place) =>
    (kinds.length === 0 || kinds.includes(place.kind)) &&
    (difficulties.length === 0 ||
      (place.difficulty !== null && difficulties.includes(place.difficulty))) &&
    (lists.length === 0 || listedIds.has(place.id)) &&
    matchesName(place);
}

/** Groups dives by site, or by position without one. A dive with neither is left out. */
export function groupDives(
  dives: readonly {
    id: string;
    fields: Pick<DiveFields, 'siteId' | 'lat' | 'lng' | 'placeName'>;
  }[],
  findSite: (siteId: string | null) => PlaceSummary | undefined,
): DiveGroup[] {
  const groupsById = new Map<string, DiveGroup>();
  for (const { id: diveId, fields } of dives) {
    const site = findSite(fields.siteId);
    const { lat, lng } = site ?? fields;
    if (lat === null || lng === null) continue;
    const id =
      site?.id ?? [lat, lng].map((degrees) => degrees.toFixed(GROUPING_FRACTION_DIGITS)).join();
    const group = groupsById.get(id) ?? {
      kind: 'dives',
      id,
      lat,
      lng,
      site,
      placeName: null,
      diveIds: [],
    };
    group.diveIds.push(diveId);
    group.placeName = fields.placeName || group.placeName;
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}

/** Replaces each dived site among `places` with its group, and appends the groups without a site. */
export function addDiveLayer(places: readonly PlaceSummary[], groups: DiveGroup[]): MapItem[] {
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  return [
    ...places.map((place) => groupsById.get(place.id) ?? place),
    ...groups.filter((group) => !group.site),
  ];
}
