import Papa from 'papaparse';
import { createTextSchema, LOCALES, type LocalizedText } from '../contract/fields';
import { MARINE_REGIONS, type MarineRegion } from '../places/regions';
import type { Species } from './species';

export type SpeciesEntry = Pick<Species, 'scientificName' | 'commonNames' | 'regions'>;

export interface SpeciesTable {
  entries: SpeciesEntry[];
  /** The rows that were not read, each with its cause. */
  problems: string[];
}

const SCIENTIFIC_NAME_COLUMN = 'scientificname';
const LOCALES_BY_LANGUAGE_NAME = new Map([
  ['english', 'en'],
  ['korean', 'ko'],
  ['japanese', 'ja'],
  ['chinese', 'zh'],
]);
const nameSchema = createTextSchema(200);

/** Reduces "Scientific name" or "Central Indo-Pacific" to lowercase letters. */
function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[^a-z]/g, '');
}

const REGIONS_BY_LABEL = new Map(MARINE_REGIONS.map((region) => [normalizeLabel(region), region]));

function parseName(text: string): string {
  const { data } = nameSchema.safeParse(text);
  if (data === undefined) throw new Error('a name has over 200 characters or holds NUL');
  return data.replace(/\s+/g, ' ');
}

function parseRegion(label: string): MarineRegion {
  const region = REGIONS_BY_LABEL.get(normalizeLabel(label));
  if (!region) throw new Error(`region "${label}" is not one of ${MARINE_REGIONS.join(', ')}`);
  return region;
}

function parseEntry(getCell: (column: string) => string): SpeciesEntry {
  const name = parseName(getCell(SCIENTIFIC_NAME_COLUMN));
  if (!/^[a-z]/i.test(name))
    throw new Error(`scientificName "${name}" does not start with a Latin letter`);
  const commonNames: LocalizedText = {};
  for (const locale of LOCALES) {
    if (getCell(locale) !== '') commonNames[locale] = parseName(getCell(locale));
  }
  return {
    scientificName: name.charAt(0).toUpperCase() + name.slice(1).toLowerCase(),
    commonNames,
    regions: getCell('regions')
      .split(/[|;,]/)
      .filter((label) => label.trim() !== '')
      .map(parseRegion),
  };
}

/** Reads CSV with the columns scientificName, en, ko, ja, zh and regions. Repeated species are merged. */
export function parseSpeciesTable(text: string): SpeciesTable {
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) =>
    normalizeLabel(line).includes(SCIENTIFIC_NAME_COLUMN),
  );
  if (headerIndex === -1)
    return { entries: [], problems: ['No row has a "scientificName" column.'] };
  // The header alone decides the delimiter, because region cells contain "|".
  const {
    data: [header = []],
    meta,
  } = Papa.parse<string[]>(lines[headerIndex] ?? '');
  const columns = header
    .map(normalizeLabel)
    .map((label) => LOCALES_BY_LANGUAGE_NAME.get(label) ?? label);
  const { data: rows, errors } = Papa.parse<string[]>(lines.slice(headerIndex + 1).join('\n'), {
    delimiter: meta.delimiter,
  });
  const describeProblem = (rowIndex: number, cause: string): string =>
    `Row ${headerIndex + rowIndex + 2}: ${cause}`;

  const problems = errors.map((error) => describeProblem(error.row ?? 0, error.message));
  const entries = new Map<string, SpeciesEntry>();
  rows.forEach((cells, rowIndex) => {
    if (cells.every((cell) => cell.trim() === '')) return;
    try {
      if (cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
        throw new Error('it has more cells than the header');
      }
      const entry = parseEntry((column) => cells[columns.indexOf(column)]?.trim() ?? '');
      const earlier = entries.get(entry.scientificName) ?? entry;
      entries.set(entry.scientificName, {
        scientificName: entry.scientificName,
        commonNames: { ...entry.commonNames, ...earlier.commonNames },
        regions: [...new Set([...earlier.regions, ...entry.regions])],
      });
    } catch (error) {
      problems.push(describeProblem(rowIndex, (error as Error).message));
    }
  });
  return { entries: [...entries.values()], problems };
}
