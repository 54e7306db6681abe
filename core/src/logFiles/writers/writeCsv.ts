import { listBuddies } from '../../dives/buddies';
import type { DiveFields } from '../../dives/dive';
import {
  convertFromMetric,
  getUnitSymbol,
  type Quantity,
  type UnitSystem,
} from '../../dives/units';
import { BYTE_ORDER_MARK, writeCsvRow } from '../../text/csv';
import { roundToDigits } from '../../text/decimal';
import type { ColumnField } from '../csv/columnFields';
import { mapInSlices } from '../slices';
import { getDurationSec, type ExportedLog } from './writerInput';

export interface CsvFormat {
  units: UnitSystem;
  /** The texts must be ones that the importer recognizes. */
  getFieldLabel(field: ColumnField): string;
  getDiveTypeLabel(diveType: NonNullable<DiveFields['diveType']>): string;
  getCurrentLabel(current: NonNullable<DiveFields['current']>): string;
}

type CellReader = (fields: DiveFields, diveNo: number) => string | number | null;
type Column = [header: string, readCell: CellReader];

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

/** Returns one row for each dive, without profiles. */
export async function writeCsv(log: ExportedLog, format: CsvFormat): Promise<string> {
  const tankCount = log.dives.reduce(
    (count, { fields }) => Math.max(count, fields.tanks.length),
    1,
  );
  const columns = listColumns(format, tankCount);
  const rows = await mapInSlices(
    log.dives,
    ({ fields, diveNo }) => writeCsvRow(columns.map(([, readCell]) => readCell(fields, diveNo))),
    log.onProgress,
  );
  return BYTE_ORDER_MARK + writeCsvRow(columns.map(([header]) => header)) + rows.join('');
}
