import Papa from 'papaparse';
import { listBuddies } from '../../dives/buddies';
import type { DiveFields } from '../../dives/dive';
import {
  convertFromMetric,
  getUnitSymbol,
  type Quantity,
  type UnitSystem,
} from '../../dives/units';
import { roundToDigits } from '../../text/decimal';
import type { ColumnField } from '../csv/columnFields';
import { mapInSlices } from '../slices';
import { getDurationSec, type ExportedLog } from './exportedLog';

export interface CsvFormat {
  units: UnitSystem;
  /** The texts must be ones that the importer recognizes. */
  getFieldLabel(field: ColumnField): string;
  getDiveTypeLabel(diveType: NonNullable<DiveFields['diveType']>): string;
  getCurrentLabel(current: NonNullable<DiveFields['current']>): string;
}

type CellReader = (fields: DiveFields, diveNo: number) => string | number | null;
type Column = [header: string, readCell: CellReader];

// Without this mark, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// East Asian Excel also starts a formula at the full-width signs.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

function listColumns(format: CsvFormat, tankCount: number): Column[] {
  const { units, getFieldLabel: getLabel } = format;
  function createMeasurementColumn(
    label: string,
    quantity: Quantity,
    readValue: (fields: DiveFields) => number | null | undefined,
  ): Column {
    return [
      `${label} (${getUnitSymbol(quantity, units)})`,
      (fields) => {
        const value = readValue(fields) ?? null;
        return value === null ? null : convertFromMetric(value, quantity, units);
      },
    ];
  }
  function listTankColumns(index: number): Column[] {
    const getTankLabel = (field: ColumnField): string =>
      tankCount > 1 ? `${getLabel(field)} (${index + 1})` : getLabel(field);
    return [
      [`${getTankLabel('tankSize')} (L)`, ({ tanks }) => tanks[index]?.sizeL ?? null],
      [`${getTankLabel('o2')} (%)`, ({ tanks }) => tanks[index]?.o2Percent ?? null],
      [`${getTankLabel('he')} (%)`, ({ tanks }) => tanks[index]?.hePercent ?? null],
      createMeasurementColumn(
        getTankLabel('startPressure'),
        'pressure',
        ({ tanks }) => tanks[index]?.startBar,
      ),
      createMeasurementColumn(
        getTankLabel('endPressure'),
        'pressure',
        ({ tanks }) => tanks[index]?.endBar,
      ),
    ];
  }
  return [
    [getLabel('diveNo'), (_fields, diveNo) => diveNo],
    [getLabel('date'), ({ date }) => date],
    [getLabel('entryTime'), ({ entryTime }) => entryTime],
    [getLabel('place'), ({ placeName }) => placeName],
    [`${getLabel('duration')} (min)`, (fields) => roundToDigits(getDurationSec(fields) / 60, 2)],
    createMeasurementColumn(getLabel('maxDepth'), 'length', ({ maxDepthM }) => maxDepthM),
    createMeasurementColumn(getLabel('avgDepth'), 'length', ({ avgDepthM }) => avgDepthM),
    createMeasurementColumn(getLabel('waterTemp'), 'temperature', ({ waterTempC }) => waterTempC),
    createMeasurementColumn(getLabel('visibility'), 'length', ({ visibilityM }) => visibilityM),
    [
      getLabel('buddies'),
      (fields) =>
        listBuddies(fields)
          .map(({ name }) => name)
          .join(', '),
    ],
    ...Array.from({ length: tankCount }, (_tank, index) => listTankColumns(index)).flat(),
    createMeasurementColumn(getLabel('weight'), 'weight', ({ weightKg }) => weightKg),
    [getLabel('suit'), ({ suit }) => suit],
    [getLabel('equipment'), ({ equipment }) => equipment.join(', ')],
    [getLabel('diveType'), ({ diveType }) => diveType && format.getDiveTypeLabel(diveType)],
    [getLabel('current'), ({ current }) => current && format.getCurrentLabel(current)],
    [getLabel('tags'), ({ tags }) => tags.join(', ')],
    [getLabel('rating'), ({ rating }) => rating],
    [getLabel('trip'), ({ tripName }) => tripName],
    [getLabel('resort'), ({ resortName }) => resortName],
    [getLabel('computer'), ({ computerModel }) => computerModel],
    [getLabel('lat'), ({ lat }) => lat],
    [getLabel('lng'), ({ lng }) => lng],
    [getLabel('notes'), ({ notes }) => notes],
  ];
}

/** Text is always quoted, so that no spreadsheet splits it at a semicolon and runs the rest. */
function writeRow(cells: (string | number | null)[]): string {
  const quotes = cells.map((cell) => typeof cell === 'string' && cell !== '');
  return `${Papa.unparse([cells], { quotes, escapeFormulae: FORMULA_START })}\r\n`;
}

/** Returns one row for each dive, without profiles. */
export async function writeCsv(log: ExportedLog, format: CsvFormat): Promise<string> {
  const tankCount = log.dives.reduce(
    (count, { fields }) => Math.max(count, fields.tanks.length),
    1,
  );
  const columns = listColumns(format, tankCount);
  const rows = await mapInSlices(
    log.dives,
    ({ fields, diveNo }) => writeRow(columns.map(([, readCell]) => readCell(fields, diveNo))),
    log.onProgress,
  );
  return BYTE_ORDER_MARK + writeRow(columns.map(([header]) => header)) + rows.join('');
}
