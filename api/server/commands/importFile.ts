import { readOsmFeatures } from '@sumbi/core/places/osmFeatures';
import { readFile } from 'node:fs/promises';
import { extname, resolve } from 'node:path';
import type { Database } from '../lib/database';
import { SetupError } from '../lib/settings';
import { importSpeciesCsv } from '../services/marineLife/importSpecies';
import { importPlaces } from '../services/places/importPlaces';
import { parseOptions } from './parseOptions';

export const IMPORT_USAGE = 'import FILE [--credit TEXT]';

const MAX_PRINTED_PROBLEMS = 20;
const KIND_LABELS = { site: 'Sites', resort: 'Dive centres' };

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new SetupError(`The file is not valid JSON: ${(error as Error).message}`);
  }
}

async function importGeoJson(
  db: Database,
  bytes: Uint8Array,
  credit: string | null,
): Promise<string> {
  const file = readOsmFeatures(parseJson(bytes));
  if (!file) throw new SetupError('The file is not a GeoJSON FeatureCollection.');
  const lines = file.problems.slice(0, MAX_PRINTED_PROBLEMS);
  if (file.places.length === 0) {
    throw new SetupError([...lines, 'The file has no dive sites or dive centres.'].join('\n'));
  }

  const appliedCredit = credit ?? file.credit;
  for (const [kind, counts] of await importPlaces(db, file.places, appliedCredit)) {
    const figures = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
    lines.push(`${KIND_LABELS[kind]}: ${figures.join(', ')}.`);
  }
  return [...lines, `Skipped features: ${file.problems.length}.`, `Credit: ${appliedCredit}`].join(
    '\n',
  );
}

/** Imports species from a .csv file, and sites or dive centres from any other file as GeoJSON. */
export async function importFile(db: Database, args: string[]): Promise<string> {
  const { values, positionals } = parseOptions(args, ['credit']);
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new SetupError(`Usage: ${IMPORT_USAGE}`);

  // npm runs scripts at the project root, and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath)).catch(
    (error: Error) => {
      throw new SetupError(`Cannot read ${filePath}: ${error.message}`);
    },
  );
  const importBytes = extname(filePath).toLowerCase() === '.csv' ? importSpeciesCsv : importGeoJson;
  return importBytes(db, bytes, values.credit || null);
}
