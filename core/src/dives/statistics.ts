import { listBuddies } from './buddies';
import type { DiveFields } from './dive';
import { convertFromMetric, type Quantity, type UnitSystem } from './units';

const RANKING_LENGTH = 5;
const MAX_BIN_COUNT = 10;

/** A record goes to the dive with the highest score. A null score takes no part. */
const RECORD_SCORES = {
  deepest: (fields) => fields.maxDepthM,
  longest: (fields) => fields.bottomMin,
  coldest: ({ waterTempC }) => (waterTempC === null ? null : -waterTempC),
  warmest: (fields) => fields.waterTempC,
  clearest: (fields) => fields.visibilityM,
} satisfies Record<string, (fields: DiveFields) => number | null>;

export type RecordName = keyof typeof RECORD_SCORES;

/** The range from `start` up to, but not including, `end`, in the diver's units. */
export interface Bin {
  start: number;
  end: number;
  count: number;
}

export interface Ranked<Item> {
  item: Item;
  count: number;
}

export interface DiveStatistics<Dive> {
  /** January first. */
  monthCounts: number[];
  depthBins: Bin[];
  temperatureBins: Bin[];
  /** Each place is represented by the fields of its latest dive. */
  topPlaces: Ranked<DiveFields>[];
  topBuddyNames: Ranked<string>[];
  records: { name: RecordName; dive: Dive }[];
}

function countByKey<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Ranked<Item>> {
  const counts = new Map<Key, Ranked<Item>>();
  for (const item of items) {
    const key = getKey(item);
    counts.set(key, { item, count: (counts.get(key)?.count ?? 0) + 1 });
  }
  return counts;
}

function rankItems<Item>(items: Item[], getKey: (item: Item) => unknown): Ranked<Item>[] {
  return [...countByKey(items, getKey).values()]
    .sort((left, right) => right.count - left.count)
    .slice(0, RANKING_LENGTH);
}

/** Bins are `step` wide, or a multiple of it if the values need more than MAX_BIN_COUNT bins. */
function buildHistogram(values: number[], step: number): Bin[] {
  if (values.length === 0) return [];
  const counts = countByKey(values, (value) => Math.floor(value / step));
  const firstIndex = Math.min(...counts.keys());
  const binCount = Math.max(...counts.keys()) - firstIndex + 1;
  if (binCount > MAX_BIN_COUNT) return buildHistogram(values, step * 2);
  return Array.from({ length: binCount }, (_, offset) => {
    const index = firstIndex + offset;
    return { start: index * step, end: (index + 1) * step, count: counts.get(index)?.count ?? 0 };
  });
}

function findRecordDive<Dive extends { fields: DiveFields }>(
  dives: readonly Dive[],
  name: RecordName,
): Dive | undefined {
  let recordDive: Dive | undefined;
  let recordScore = -Infinity;
  for (const dive of dives) {
    const score = RECORD_SCORES[name](dive.fields);
    if (score === null || score <= recordScore) continue;
    recordDive = dive;
    recordScore = score;
  }
  return recordDive;
}

/** Returns the years that have dives, latest first. */
export function countDivesByYear(dives: readonly { fields: DiveFields }[]): Ranked<string>[] {
  const years = dives.map((dive) => dive.fields.date.slice(0, 4));
  return [...countByKey(years, String).values()].sort(
    (left, right) => Number(right.item) - Number(left.item),
  );
}

/** `dives` are oldest first. Of two equal dives, the earlier one holds a record. */
export function computeStatistics<Dive extends { fields: DiveFields }>(
  dives: readonly Dive[],
  units: UnitSystem,
): DiveStatistics<Dive> {
  const allFields = dives.map((dive) => dive.fields);
  const listValues = (name: 'maxDepthM' | 'waterTempC', quantity: Quantity): number[] =>
    allFields
      .map((fields) => fields[name])
      .filter((value) => value !== null)
      .map((value) => convertFromMetric(value, quantity, units));
  const months = countByKey(allFields, (fields) => Number(fields.date.slice(5, 7)));
  const topBuddies = rankItems(
    allFields.flatMap(listBuddies),
    (buddy) => buddy.userId ?? buddy.name.toLowerCase(),
  );
  return {
    monthCounts: Array.from({ length: 12 }, (_, index) => months.get(index + 1)?.count ?? 0),
    depthBins: buildHistogram(listValues('maxDepthM', 'length'), units === 'metric' ? 5 : 20),
    temperatureBins: buildHistogram(
      listValues('waterTempC', 'temperature'),
      units === 'metric' ? 2 : 5,
    ),
    topPlaces: rankItems(
      allFields.filter((fields) => fields.siteId || fields.placeName),
      (fields) => fields.siteId ?? fields.placeName?.toLowerCase(),
    ),
    topBuddyNames: topBuddies.map(({ item, count }) => ({ item: item.name, count })),
    records: (Object.keys(RECORD_SCORES) as RecordName[]).flatMap((name) => {
      const dive = findRecordDive(dives, name);
      return dive ? [{ name, dive }] : [];
    }),
  };
}
