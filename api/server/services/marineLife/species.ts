import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Species } from '@sumbi/core/marineLife/species';
import type { SpeciesEntry } from '@sumbi/core/marineLife/speciesTable';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../lib/database';
import { fetchPage, mapPage, type PageOrder } from '../../lib/paging';

const SPECIES_ORDER: PageOrder = {
  columns: ['sequenceNo'],
  direction: 'asc',
  keySchema: z.tuple([z.int()]),
};

export async function listSpecies(db: Database, pageQuery: PageQuery): Promise<Page<Species>> {
  const query = db
    .selectFrom('species')
    .select(['id', 'scientificName', 'commonNames', 'regions', 'credit', 'sequenceNo']);
  const page = await fetchPage(query, SPECIES_ORDER, pageQuery, (row) => [row.sequenceNo]);
  return mapPage(page, ({ sequenceNo, ...species }) => species);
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
