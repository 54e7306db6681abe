import { normalizeSearchText } from '../text/normalize';
import { getDistanceKm, type Position } from './distance';
import { listPlaceNames, type NamedPlace } from './placeName';

const MAX_MATCH_DISTANCE_KM = 3;
const GENERIC_WORDS =
  /\b(the|dive|diving|site|reef|island|wreck|shipwreck|ss|ms|mv|uss|usat)\b|潛水區/g;

type Candidate = NamedPlace & Position;

function listNameKeys(place: NamedPlace): string[] {
  return listPlaceNames(place)
    .map((name) =>
      normalizeSearchText(name)
        .replace(GENERIC_WORDS, '')
        .replace(/[ '’.()-]/g, ''),
    )
    .filter(Boolean);
}

/**
 * Pairs incoming with existing places that share a name in any language, ignoring generic words,
 * and lie within MAX_MATCH_DISTANCE_KM. Each place is in at most one pair, the closest first.
 */
export function matchPlaces<Incoming extends Candidate, Existing extends Candidate>(
  incomingPlaces: Incoming[],
  existingPlaces: Existing[],
): Map<Incoming, Existing> {
  const existingByKey = new Map<string, Existing[]>();
  for (const place of existingPlaces) {
    for (const key of listNameKeys(place))
      existingByKey.set(key, [...(existingByKey.get(key) ?? []), place]);
  }
  const pairs = incomingPlaces
    .flatMap((incoming) =>
      listNameKeys(incoming)
        .flatMap((key) => existingByKey.get(key) ?? [])
        .map((existing) => ({ incoming, existing, distanceKm: getDistanceKm(incoming, existing) })),
    )
    .filter((pair) => pair.distanceKm <= MAX_MATCH_DISTANCE_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);

  const matches = new Map<Incoming, Existing>();
  const matchedExisting = new Set<Existing>();
  for (const { incoming, existing } of pairs) {
    if (matches.has(incoming) || matchedExisting.has(existing)) continue;
    matches.set(incoming, existing);
    matchedExisting.add(existing);
  }
  return matches;
}
