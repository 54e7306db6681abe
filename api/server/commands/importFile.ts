import { readOsmFeatures } from '@sumbi/core/places/osmFeatures';
import { decodeText } from '@sumbi/core/text/decodeText';
import { describeEncodingChoices, ENCODINGS, findEncoding } from '@sumbi/core/text/encodings';
import { readFile } from 'node:fs/promises';
import { extname, resolve } from 'node:path';
import type { Database } from '../lib/database';
import { SetupError } from '../lib/settings';
import { importSpeciesCsv } from '../services/marineLife/importSpecies';
import { importPlaces } from '../services/places/importPlaces';
import { parseOptions } from './parseOptions';

export const IMPORT_USAGE = 'import FILE [--credit TEXT] [--encoding LABEL]';

const MAX_PRINTED_PROBLEMS = 20;
const KIND_LABELS = { site: 'Sites', resort: 'Dive centres' };

async function readTextFile(filePath: string, encodingLabel: string | undefined): Promise<string> {
  const encoding = findEncoding(encodingLabel);
  if (encodingLabel !== undefined && !encoding) {
    throw new SetupError(`--encoding must be one of ${ENCODINGS.join(', ')}.`);
  }
  // npm runs scripts at the project root, and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath)).catch(
    (error: Error) => {
      throw new SetupError(`Cannot read ${filePath}: ${error.message}`);
    },
  );
  const decoded = decodeText(bytes, encoding);
  if ('choices' in decoded) throw new SetupError(describeEncodingChoices(decoded.choices));
  return decoded.text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SetupError(`The file is not valid JSON: ${(error as Error).message}`);
  }
}

async function importGeoJson(db: Database, text: string, credit: string | null): Promise<string> {
  const file = readOsmFeatures(parseJson(text));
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
  const { values, positionals } = parseOptions(args, ['credit', 'encoding']);
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new SetupError(`Usage: ${IMPORT_USAGE}`);

  const text = await readTextFile(filePath, values.encoding);
  const importText = extname(filePath).toLowerCase() === '.csv' ? importSpeciesCsv : importGeoJson;
  return importText(db, text, values.credit || null);
}
