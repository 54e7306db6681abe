import { normalizeSearchText } from '../text/normalize';
import { DIVE_AREAS } from './diveAreas';
import type { PlaceSummary } from './place';
import { listPlaceNames, type NamedPlace } from './placeName';

/** A place with its names folded for searching. Folding is slow, so a device stores the result. */
export interface SearchablePlace extends PlaceSummary {
  searchText: string;
}

// Spacing and punctuation vary between spellings: "블루 코너" and "블루코너", "Crystal-Bay".
function foldName(name: string): string {
  return normalizeSearchText(name).replace(/[ '’.·・-]/g, '');
}

function buildSearchText(place: NamedPlace): string {
  return listPlaceNames(place).map(foldName).join(' ');
}

export function addSearchText<Place extends PlaceSummary>(place: Place): Place & SearchablePlace {
  return { ...place, searchText: buildSearchText(place) };
}

let searchableAreas: { id: string; searchText: string }[] | undefined;

function findMatchingAreaIds(word: string): Set<string | null> {
  searchableAreas ??= DIVE_AREAS.map(({ id, names }) => ({
    id,
    searchText: buildSearchText({ name: names.en, names }),
  }));
  const areas = searchableAreas.filter((area) => area.searchText.includes(word));
  return new Set(areas.map((area) => area.id));
}

/** Returns a predicate: every word of `query` occurs in a name of the place or of its dive area. */
export function createNameMatcher(
  query: string,
): (place: Pick<SearchablePlace, 'searchText' | 'areaId'>) => boolean {
  const words = normalizeSearchText(query).split(' ').map(foldName).filter(Boolean);
  if (words.length === 0) return () => true;
  const terms = words.map((word) => ({ word, areaIds: findMatchingAreaIds(word) }));
  return (place) =>
    terms.every(
      ({ word, areaIds }) => place.searchText.includes(word) || areaIds.has(place.areaId),
    );
}
