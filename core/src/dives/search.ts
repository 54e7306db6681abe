import { normalizeSearchText } from '../text/normalize';
import { listBuddies } from './buddies';
import type { DiveFields } from './dive';

/** Blank text and null match every dive. Ranges are inclusive. */
export interface DiveFilter {
  /** Every word must occur somewhere in the dive's texts. */
  text: string;
  place: string;
  buddy: string;
  tag: string;
  fromDate: string | null;
  toDate: string | null;
  minDepthM: number | null;
  maxDepthM: number | null;
}

export const EMPTY_DIVE_FILTER: DiveFilter = {
  text: '',
  place: '',
  buddy: '',
  tag: '',
  fromDate: null,
  toDate: null,
  minDepthM: null,
  maxDepthM: null,
};

interface SearchTexts {
  place: string;
  buddies: string[];
  tags: string[];
  all: string;
}

// Stored text cannot contain NUL, and normalization keeps it.
const SECTION_SEPARATOR = '\0';
const ITEM_SEPARATOR = '\x1f';

// An edit replaces the fields object, which invalidates its entry.
const searchTextCache = new WeakMap<DiveFields, SearchTexts>();

function buildSearchTexts(fields: DiveFields): SearchTexts {
  const { placeName, tripName, resortName, suit, equipment, notes } = fields;
  const sections = [
    placeName,
    listBuddies(fields)
      .map((buddy) => buddy.name)
      .join(ITEM_SEPARATOR),
    fields.tags.join(ITEM_SEPARATOR),
    [tripName, resortName, suit, ...equipment, notes].join(' '),
  ];
  // One call per dive, because normalization is the slow step on Hermes.
  const all = normalizeSearchText(sections.join(SECTION_SEPARATOR));
  const [place = '', buddies = '', tags = ''] = all.split(SECTION_SEPARATOR, 3);
  return { place, buddies: buddies.split(ITEM_SEPARATOR), tags: tags.split(ITEM_SEPARATOR), all };
}

function getSearchTexts(fields: DiveFields): SearchTexts {
  const texts = searchTextCache.get(fields) ?? buildSearchTexts(fields);
  searchTextCache.set(fields, texts);
  return texts;
}

/** Normalizes the texts of `dives` ahead of a search, which otherwise does so on first use. */
export function cacheSearchTexts(dives: readonly { fields: DiveFields }[]): void {
  for (const { fields } of dives) getSearchTexts(fields);
}

function isInRange<Value>(value: Value, min: Value | null, max: Value | null): boolean {
  return value >= (min ?? value) && value <= (max ?? value);
}

/** A `query` that is a whole name in `dives` matches only that name, so "Jun" leaves out "Junko". */
function createNameMatcher(
  dives: readonly { fields: DiveFields }[],
  listName: 'buddies' | 'tags',
  query: string,
): (texts: SearchTexts) => boolean {
  const name = normalizeSearchText(query);
  if (name === '') return () => true;
  const hasWholeName = (texts: SearchTexts): boolean => texts[listName].includes(name);
  if (dives.some(({ fields }) => hasWholeName(getSearchTexts(fields)))) return hasWholeName;
  return (texts) => texts[listName].some((item) => item.includes(name));
}

export function countActiveCriteria(filter: DiveFilter): number {
  return Object.values(filter).filter((value) => value !== null && value !== '').length;
}

export function hasTextCriteria({ text, place, buddy, tag }: DiveFilter): boolean {
  return Boolean(text || place || buddy || tag);
}

/** `siteTexts` maps a site id to its normalized names in every language. */
export function filterDives<Dive extends { fields: DiveFields }>(
  dives: readonly Dive[],
  filter: DiveFilter,
  siteTexts: ReadonlyMap<string | null, string>,
): readonly Dive[] {
  const words = normalizeSearchText(filter.text).split(' ');
  const place = normalizeSearchText(filter.place);
  const matchesBuddy = createNameMatcher(dives, 'buddies', filter.buddy);
  const matchesTag = createNameMatcher(dives, 'tags', filter.tag);
  const searchesText = hasTextCriteria(filter);
  return dives.filter(({ fields }) => {
    if (!isInRange(fields.date, filter.fromDate, filter.toDate)) return false;
    if (!isInRange(fields.maxDepthM, filter.minDepthM, filter.maxDepthM)) return false;
    if (!searchesText) return true;
    const texts = getSearchTexts(fields);
    const siteText = siteTexts.get(fields.siteId) ?? '';
    return (
      (texts.place.includes(place) || siteText.includes(place)) &&
      matchesBuddy(texts) &&
      matchesTag(texts) &&
      words.every((word) => texts.all.includes(word) || siteText.includes(word))
    );
  });
}
