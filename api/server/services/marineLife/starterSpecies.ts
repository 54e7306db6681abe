import { parseSpeciesTable } from '@sumbi/core/marineLife/speciesTable';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../../lib/database';
import { CONTENT_DIRECTORY } from '../../paths';
import { mergeSpecies } from './species';

export async function loadStarterSpecies(db: Database): Promise<void> {
  const { entries } = parseSpeciesTable(
    await readFile(join(CONTENT_DIRECTORY, 'species.csv'), 'utf8'),
  );
  await mergeSpecies(db, entries, null);
}
