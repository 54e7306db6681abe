import { normalizeSearchText } from '../text/normalize';
import { listBuddies } from './buddies';
import type { DiveFields } from './dive';

const VALUE_READERS = {
  placeName: (fields) => [fields.placeName],
  buddyName: (fields) => listBuddies(fields).map((buddy) => buddy.name),
  equipment: (fields) => fields.equipment,
  tags: (fields) => fields.tags,
  suit: (fields) => [fields.suit],
  tripName: (fields) => [fields.tripName],
  resortName: (fields) => [fields.resortName],
} satisfies Record<string, (fields: DiveFields) => (string | null)[]>;

export type SuggestionSource = keyof typeof VALUE_READERS;

export interface UsedValue {
  value: string;
  searchText: string;
}

const MAX_SUGGESTION_COUNT = 8;

/** Returns each value of `source` once, most recently used first. `dives` are oldest first. */
export function listUsedValues(
  dives: readonly { fields: DiveFields }[],
  source: SuggestionSource,
): UsedValue[] {
  const values = new Set<string>();
  for (const { fields } of [...dives].reverse()) {
    for (const value of VALUE_READERS[source](fields)) if (value) values.add(value);
  }
  return [...values].map((value) => ({ value, searchText: normalizeSearchText(value) }));
}

/** Returns the first values that contain `typedText` and are not among `chosenValues`. */
export function findSuggestions(
  usedValues: UsedValue[],
  typedText: string,
  chosenValues: string[],
): string[] {
  const query = normalizeSearchText(typedText);
  return usedValues
    .filter(({ value, searchText }) => searchText.includes(query) && !chosenValues.includes(value))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ value }) => value);
}
