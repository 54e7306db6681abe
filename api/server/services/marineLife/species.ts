import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Species } from '@sumbi/core/marineLife/species';
import type { SpeciesEntry } from '@sumbi/core/marineLife/speciesTable';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../lib/database';
import { buildPage, decodeCursor } from '../../lib/paging';

export async function listSpecies(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<Species>> {
  const rows = await db
    .selectFrom('species')
    .select(['id', 'scientificName', 'commonNames', 'regions', 'credit', 'sequenceNo'])
    .where('sequenceNo', '>', decodeCursor(cursor, z.int()) ?? 0)
    .orderBy('sequenceNo')
    .limit(limit + 1)
    .execute();
  const page = buildPage(rows, limit, (row) => row.sequenceNo);
  return { ...page, items: page.items.map(({ sequenceNo, ...species }) => species) };
}

/** Adds new species, and the missing names and regions of known ones. Nothing is overwritten. */
export async function mergeSpecies(
  db: Database,
  entries: SpeciesEntry[],
  credit: string | null,
): Promise<void> {
  await sql`
    INSERT INTO species AS stored (scientific_name, common_names, regions, credit)
    SELECT "scientificName", "commonNames", regions, ${credit}
    FROM jsonb_to_recordset(${JSON.stringify(entries)})
      AS entry ("scientificName" text, "commonNames" jsonb, regions text[])
    ON CONFLICT (scientific_name) DO UPDATE SET
      common_names = excluded.common_names || stored.common_names,
      regions = stored.regions || array(
        SELECT region FROM unnest(excluded.regions) AS region WHERE region <> ALL (stored.regions)),
      credit = coalesce(excluded.credit, stored.credit)`.execute(db);
}
