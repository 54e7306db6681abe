import { normalizeSearchText } from '@sumbi/core/text/normalize';
import { sql, type RawBuilder } from 'kysely';

/**
 * Substring search that also serves one- and two-character Korean, Japanese and Chinese words. A
 * searchable table has `search_text text` and a GIN-indexed `search_ngrams text[]`.
 */
export interface SearchColumns {
  searchText: string;
  searchNgrams: string[];
}

function listBigrams(word: string): string[] {
  const characters = [...word];
  return characters.slice(1).map((character, index) => characters[index] + character);
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(' ');
}

export function buildSearchColumns(text: string): SearchColumns {
  const words = splitWords(text);
  const ngrams = words.flatMap((word) => [...word, ...listBigrams(word)]);
  return { searchText: words.join(' '), searchNgrams: [...new Set(ngrams)] };
}

/** Holds when the row contains every word of `query`. It uses no index. */
export function buildSubstringCondition(tableAlias: string, query: string): RawBuilder<boolean> {
  const conditions = splitWords(query).map(
    (word) => sql`strpos(${sql.table(tableAlias)}.search_text, ${word}) > 0`,
  );
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

/** Finds candidates in the n-gram index and rechecks that they contain every word of `query`. */
export function buildSearchCondition(tableAlias: string, query: string): RawBuilder<boolean> {
  const ngrams = splitWords(query).flatMap((word) =>
    [...word].length > 1 ? listBigrams(word) : [word],
  );
  return sql`(${sql.table(tableAlias)}.search_ngrams @> ${ngrams}::text[]
    AND ${buildSubstringCondition(tableAlias, query)})`;
}
