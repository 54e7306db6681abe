import type { MarineRegion } from '../places/regions';
import { normalizeSearchText } from '../text/normalize';
import type { Species } from './species';

interface IndexedSpecies {
  species: Species;
  /** The normalized names, each between two line breaks. */
  searchText: string;
}

/** The species with their search text, those named in the most languages first. */
export type SpeciesIndex = IndexedSpecies[];

const EXACT_MATCH_RANK = 0;
const NAME_PREFIX_RANK = 1;
const WORD_PREFIX_RANK = 2;
const SUBSTRING_RANK = 3;
const TEXT_RANK_COUNT = 4;

export function buildSpeciesIndex(speciesList: Species[]): SpeciesIndex {
  return speciesList
    .map((species) => {
      const names = [...Object.values(species.commonNames), species.scientificName];
      return {
        species,
        nameCount: names.length,
        searchText: `\n${names.map(normalizeSearchText).join('\n')}\n`,
      };
    })
    .sort((left, right) => right.nameCount - left.nameCount);
}

function getTextRank(searchText: string, query: string): number {
  if (searchText.includes(`\n${query}\n`)) return EXACT_MATCH_RANK;
  if (searchText.includes(`\n${query}`)) return NAME_PREFIX_RANK;
  return searchText.includes(` ${query}`) ? WORD_PREFIX_RANK : SUBSTRING_RANK;
}

/** Lower is better: an exact name, then presence in the region, text match, and commonness there. */
function getRank(
  { species, searchText }: IndexedSpecies,
  query: string,
  region: MarineRegion | null,
): number {
  const textRank = getTextRank(searchText, query);
  const regionIndex = region ? species.regions.indexOf(region) : 0;
  const isDemoted = regionIndex === -1 && textRank !== EXACT_MATCH_RANK;
  return (textRank + (isDemoted ? TEXT_RANK_COUNT : 0)) * 2 + (regionIndex === 0 ? 0 : 1);
}

/** Returns the species that match every word of `searchText` in any language, best first. */
export function rankSpecies(
  index: SpeciesIndex,
  searchText: string,
  region: MarineRegion | null,
): Species[] {
  const query = normalizeSearchText(searchText);
  const words = query.split(' ');
  // Buckets replace a sort, which is slow without a JIT.
  const speciesByRank: Species[][] = [];
  for (const entry of index) {
    if (!words.every((word) => entry.searchText.includes(word))) continue;
    (speciesByRank[getRank(entry, query, region)] ??= []).push(entry.species);
  }
  return speciesByRank.flat();
}
