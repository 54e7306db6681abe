import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../../lib/database';
import { CONTENT_DIRECTORY } from '../../paths';
import { importSpeciesCsv } from './importSpecies';

export async function loadStarterSpecies(db: Database): Promise<void> {
  await importSpeciesCsv(db, await readFile(join(CONTENT_DIRECTORY, 'species.csv')));
}
