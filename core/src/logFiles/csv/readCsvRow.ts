import type { Tank } from '../../dives/dive';
import type { DiveProfile } from '../../dives/profile';
import { createImportedDive, type StatedValues } from '../importedDive';
import type { DateOrder, ImportedDive, LogProblem } from '../logFile';
import { getLowestTemperature } from '../profileBuilder';
import { getMinuteOfDay } from '../values/clockTime';
import { parseDate } from '../values/dates';
import { convertToPercent, findCurrent, findDiveType, parseGas } from '../values/keywords';
import { parseNumber, parseQuantity } from '../values/measurement';
import { parseCoordinate, parsePosition } from '../values/position';
import { splitList } from '../values/text';
import type { Dimension, Unit } from '../values/units';
import { createValueReader, isBlankValue } from '../values/valueReader';
import {
  parseDiveNo,
  parseDurationCell,
  parseEstimate,
  parseRating,
  parseTankList,
  parseTankSize,
  parseTimeCell,
  splitTimeRange,
  unescapeFormula,
} from './cellParsers';
import { TANK_FIELDS, type ColumnAssignment, type ColumnField } from './columnFields';
import { parseJsonProfile } from './csvProfiles';
import type { CsvRow } from './csvTable';

const MINUTES_PER_HALF_DAY = 12 * 60;
/** Few dives start between 1:00 and 4:59, so such a time may be from a 12-hour clock. */
const POSSIBLE_AFTERNOON_TIME = /^[1-4]:\d{2}(:\d{2})?$/;

/** The columns of each field, from left to right. */
export type ColumnsByField = Partial<Record<ColumnField, { index: number; unit?: Unit }[]>>;

export function groupColumnsByField(assignments: ColumnAssignment[]): ColumnsByField {
  const columns: ColumnsByField = {};
  assignments.forEach(({ field, unit }, index) => {
    if (field) (columns[field] ??= []).push({ index, unit: unit ?? undefined });
  });
  return columns;
}

class RowReader {
  readonly problems: LogProblem[] = [];
  private readonly readValue = createValueReader(this.problems);

  constructor(
    private readonly cells: string[],
    readonly columns: ColumnsByField,
  ) {}

  getText(field: ColumnField, occurrence = 0): string | undefined {
    const text = this.cells[this.columns[field]?.[occurrence]?.index ?? this.cells.length];
    return !text || isBlankValue(text) ? undefined : unescapeFormula(text);
  }

  /** Returns the list items of every column that is assigned to `field`. */
  getItems(field: ColumnField): string[] {
    const columns = this.columns[field] ?? [];
    return columns.flatMap((_column, occurrence) => splitList(this.getText(field, occurrence)));
  }

  readCell<Value>(
    field: ColumnField,
    parse: (text: string, unit?: Unit) => Value | undefined,
    occurrence = 0,
  ): Value | null {
    const unit = this.columns[field]?.[occurrence]?.unit;
    return this.readValue(field, this.getText(field, occurrence), (text) => parse(text, unit));
  }

  readQuantity(field: ColumnField, dimension: Dimension, occurrence = 0): number | null {
    return this.readCell(field, (text, unit) => parseQuantity(text, dimension, unit), occurrence);
  }
}

function readTimes(reader: RowReader, dateOrder: DateOrder): StatedValues {
  const start = reader.readCell('date', (text) => {
    const parsed = parseDate(text);
    const date = typeof parsed?.date === 'string' ? parsed.date : parsed?.date[dateOrder];
    // Spreadsheets and databases append midnight to a date that has no time.
    const time = parsed?.time?.entryTime === '00:00' ? null : parsed?.time;
    return date ? { date, time } : undefined;
  });
  const entry =
    reader.readCell('entryTime', (text) => parseTimeCell(splitTimeRange(text)[0])) ?? start?.time;
  const [entryText, exitText = ''] = splitTimeRange(reader.getText('entryTime') ?? '');
  if (POSSIBLE_AFTERNOON_TIME.test(entryText)) {
    reader.problems.push({ code: 'ambiguous_time', field: 'entryTime', value: entryText });
  }
  const values = { date: start?.date, ...entry };
  // The longer of a runtime and a bottom time is the whole dive.
  const durationsSec = (reader.columns.duration ?? []).flatMap(
    (_column, occurrence) => reader.readCell('duration', parseDurationCell, occurrence) ?? [],
  );
  if (durationsSec.length > 0) return { ...values, durationSec: Math.max(...durationsSec) };
  if (reader.getText('duration') !== undefined || !entry) return values;
  const exit = reader.readCell('exitTime', parseTimeCell) ?? parseTimeCell(exitText);
  if (!exit) return values;
  const elapsedMin = getMinuteOfDay(exit.entryTime) - getMinuteOfDay(entry.entryTime);
  // The exit can be past midnight, or past noon on a 12-hour clock.
  const durationMin = (elapsedMin + 2 * MINUTES_PER_HALF_DAY) % MINUTES_PER_HALF_DAY;
  return { ...values, durationSec: durationMin * 60 };
}

function readTanks(reader: RowReader): Tank[] {
  const tankCount = Math.max(...TANK_FIELDS.map((field) => reader.columns[field]?.length ?? 0));
  const tanks = Array.from({ length: tankCount }, (_tank, index) => {
    const gas = reader.readCell('o2', parseGas, index);
    const helium = reader.readCell('he', (text) => parseNumber(text.replace('%', '')), index);
    return {
      sizeL: reader.readCell('tankSize', parseTankSize, index),
      o2Percent: gas?.o2Percent ?? null,
      hePercent: helium === null ? (gas?.hePercent ?? null) : convertToPercent(helium),
      startBar: reader.readQuantity('startPressure', 'pressure', index),
      endBar: reader.readQuantity('endPressure', 'pressure', index),
    };
  });
  return [...tanks, ...(reader.readCell('tanks', parseTankList) ?? [])];
}

export function readCsvRow(
  row: CsvRow,
  columns: ColumnsByField,
  dateOrder: DateOrder,
  tableProfile: DiveProfile | null,
): ImportedDive {
  const reader = new RowReader(row.cells, columns);
  const times = readTimes(reader, dateOrder);
  const maxDepthM = reader.readQuantity('maxDepth', 'length');
  const profile =
    tableProfile ?? reader.readCell('profile', (text) => parseJsonProfile(text, maxDepthM));
  const typeNames = reader.getItems('diveType');
  const knownTypeName = typeNames.find(findDiveType);
  const values: StatedValues = {
    ...times,
    maxDepthM,
    avgDepthM: reader.readQuantity('avgDepth', 'length'),
    waterTempC:
      reader.readCell('waterTemp', (text, unit) => parseEstimate(text, 'temperature', unit)) ??
      getLowestTemperature(null, profile),
    visibilityM: reader.readCell('visibility', (text, unit) => parseEstimate(text, 'length', unit)),
    placeName: reader.getText('place'),
    lat: reader.readCell('lat', parseCoordinate),
    lng: reader.readCell('lng', parseCoordinate),
    ...reader.readCell('position', parsePosition),
    buddyNames: [...reader.getItems('buddies'), ...reader.getItems('guide')],
    equipment: reader.getItems('equipment'),
    tanks: readTanks(reader),
    weightKg: reader.readQuantity('weight', 'weight'),
    suit: reader.getText('suit'),
    diveType: knownTypeName ? findDiveType(knownTypeName) : null,
    current: reader.readCell('current', findCurrent),
    // A dive has one type. Any other name in that column is kept as a tag.
    tags: [...reader.getItems('tags'), ...typeNames.filter((name) => name !== knownTypeName)],
    rating: reader.readCell('rating', parseRating),
    tripName: reader.getText('trip'),
    resortName: reader.getText('resort'),
    notes: reader.getText('notes'),
    importedNo: reader.readCell('diveNo', parseDiveNo),
    computerModel: reader.getText('computer'),
  };
  const dive = createImportedDive(values, profile, reader.problems);
  return { ...dive, problems: dive.problems.map((problem) => ({ ...problem, row: row.rowNo })) };
}
