// Units that a file states outside the header and the cell of a measurement.
import type { UnitSystem } from '../../dives/units';
import { findUnit, parseNumber } from '../values/measurement';
import type { Dimension, Unit } from '../values/units';
import { createVocabulary } from '../values/vocabulary';
import { COLUMN_DIMENSIONS } from './columnFields';
import type { CsvTable } from './csvTable';
import { matchHeader, splitHeader } from './headers';

const UNIT_HEADER_SUFFIX = /(units?|단위|単位|单位|單位)$/;
const SYSTEM_UNITS: Record<UnitSystem, Partial<Record<Dimension, Unit>>> = {
  metric: { length: 'm', temperature: '°C', pressure: 'bar', weight: 'kg' },
  imperial: { length: 'ft', temperature: '°F', pressure: 'psi', weight: 'lb' },
};

const findUnitSystem = createVocabulary<UnitSystem>({
  metric: 'metric 미터법 メートル法 公制',
  imperial: 'imperial 야드파운드법 ヤードポンド法 英制',
});

/** Returns the system in Shearwater Cloud's "Imperial Units" column, or in a title such as "Depths in feet". */
export function findStatedUnitSystem({ title, headers, rows }: CsvTable): UnitSystem | undefined {
  const index = headers.findIndex((header) => splitHeader(header).name === 'imperialunits');
  if (index !== -1) return /^(true|1)$/i.test(rows[0]?.cells[index] ?? '') ? 'imperial' : 'metric';
  const titleWords = title.normalize('NFKC').split(/[\s,.:;/()[\]]+/);
  return titleWords.some((word) => findUnit(word, 'length') === 'ft') ? 'imperial' : undefined;
}

interface UnitColumn {
  index: number;
  dimension: Dimension;
}

/** Returns the column that holds the unit of `header`: "Depth unit" for "Max depth", else "Units". */
function findUnitColumn(header: string, headerNames: string[]): UnitColumn | undefined {
  const match = matchHeader(header).find(({ field }) => COLUMN_DIMENSIONS[field]);
  const dimension = match && COLUMN_DIMENSIONS[match.field];
  if (!dimension || match.unit) return undefined;
  const { name } = splitHeader(header);
  const [unitHeaderName] = headerNames
    .filter((candidate) => UNIT_HEADER_SUFFIX.test(candidate))
    .filter((candidate) => name.includes(candidate.replace(UNIT_HEADER_SUFFIX, '')))
    .sort((left, right) => right.length - left.length);
  return unitHeaderName ? { index: headerNames.indexOf(unitHeaderName), dimension } : undefined;
}

/** `unitText` names a unit or a unit system. A cell that is not a bare number is returned as is. */
function appendUnit(cell: string, unitText: string, dimension: Dimension): string {
  const system = findUnitSystem(unitText);
  const unit = system ? SYSTEM_UNITS[system][dimension] : findUnit(unitText, dimension);
  return unit && parseNumber(cell) !== undefined ? `${cell} ${unit}` : cell;
}

/** Copies the units of a "Depth unit" or "Units" column into the measurements of the same row. */
export function applyUnitColumns(table: CsvTable): CsvTable {
  const headerNames = table.headers.map((header) => splitHeader(header).name);
  const unitColumns = table.headers.map((header) => findUnitColumn(header, headerNames));
  if (!unitColumns.some(Boolean)) return table;
  const rows = table.rows.map(({ rowNo, cells }) => ({
    rowNo,
    cells: cells.map((cell, index) => {
      const column = unitColumns[index];
      return column ? appendUnit(cell, cells[column.index] ?? '', column.dimension) : cell;
    }),
  }));
  return { ...table, rows };
}
