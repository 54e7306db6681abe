import { parseSpeciesTable } from '@sumbi/core/marineLife/speciesTable';
import type { Database } from '../../lib/database';
import { SetupError } from '../../lib/settings';
import { mergeSpecies } from './species';

/** Merges a species CSV into the catalogue and returns the report to print. It is safe to repeat. */
export async function importSpeciesCsv(
  db: Database,
  text: string,
  credit: string | null = null,
): Promise<string> {
  const { entries, problems } = parseSpeciesTable(text);
  if (entries.length === 0)
    throw new SetupError(['The file has no species.', ...problems].join('\n'));
  await mergeSpecies(db, entries, credit);
  return [...problems, `Imported ${entries.length} species; skipped ${problems.length} rows.`].join(
    '\n',
  );
}
