import { parseSpeciesTable } from '@sumbi/core/marineLife/speciesTable';
import { decodeText } from '@sumbi/core/text/decodeText';
import type { Database } from '../../lib/database';
import { SetupError } from '../../lib/settings';
import { mergeSpecies } from './species';

/** Merges a species CSV into the catalogue and returns the report to print. It is safe to repeat. */
export async function importSpeciesCsv(
  db: Database,
  bytes: Uint8Array,
  credit: string | null = null,
): Promise<string> {
  const { entries, problems } = parseSpeciesTable(decodeText(bytes));
  if (entries.length === 0)
    throw new SetupError(['The file has no species.', ...problems].join('\n'));
  await mergeSpecies(db, entries, credit);
  return [...problems, `Imported ${entries.length} species; skipped ${problems.length} rows.`].join(
    '\n',
  );
}
