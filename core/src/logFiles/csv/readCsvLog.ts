import { decodeText } from '../../text/decodeText';
import { assertDiveCount } from '../limits';
import type { ImportedDive, LogFile, LogProblem, ReadOptions } from '../logFile';
import { mapInSlices, scaleProgress } from '../slices';
import { parseDate } from '../values/dates';
import { getExcerpt } from '../values/text';
import { isBlankValue } from '../values/valueReader';
import { splitTimeRange } from './cellParsers';
import { listMissingFields, type CsvColumn } from './columnFields';
import { resolveUnits } from './columnUnits';
import { hasSampleTable, readSampleTable } from './csvProfiles';
import { parseCsvTable, type CsvRow, type CsvTable } from './csvTable';
import { resolveDateOrder, type AmbiguousDate } from './dateOrder';
import { groupColumnsByField, readCsvRow } from './readCsvRow';
import { recognizeColumns } from './recognizeColumns';
import { applyUnitColumns, findStatedUnitSystem } from './statedUnits';

/** Fields and units are judged from this many rows, spread over the file. */
const SAMPLE_ROW_COUNT = 300;
const SUMMARY_LABEL =
  /^((grand |sub)?totals?|sum|summe|average|합계|총계|평균|合計|総計|合计|总计|平均)( ?[:(].*)?$/i;

function describeRow(code: LogProblem['code'], { rowNo, cells }: CsvRow): LogProblem {
  return { code, row: rowNo, value: getExcerpt(cells.filter(Boolean).join(', ')) };
}

/** Leaves out the rows whose values are not under their headers, or which are cut off. */
function selectAlignedRows(table: CsvTable, problems: LogProblem[]): CsvRow[] {
  const { headers, rows, endsWithNewline } = table;
  const expectedCellCount = Math.min(headers.length, rows.at(-2)?.cells.length ?? 0);
  return rows.filter((row) => {
    const hasExtraCells = row.cells.slice(headers.length).some(Boolean);
    const isCutOff =
      !endsWithNewline && row === rows.at(-1) && row.cells.length < expectedCellCount;
    if (hasExtraCells || isCutOff) problems.push(describeRow('misaligned_row', row));
    return !hasExtraCells && !isCutOff;
  });
}

function resolveColumns(
  { headers, rows }: CsvTable,
  options: ReadOptions,
  problems: LogProblem[],
): CsvColumn[] {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = rows.filter((_row, index) => index % stride === 0);
  const valuesByColumn = headers.map((_header, index) =>
    sampleRows.map(({ cells }) => cells[index] ?? '').filter((value) => !isBlankValue(value)),
  );
  const assignments = resolveUnits(
    options.assignments ?? recognizeColumns(headers, valuesByColumn),
    valuesByColumn,
    options.defaultUnits ?? 'metric',
    problems,
  );
  return assignments.map((assignment, index) => ({
    ...assignment,
    header: getExcerpt(headers[index] ?? ''),
    example: getExcerpt(valuesByColumn[index]?.[0] ?? ''),
  }));
}

function findAmbiguousDate({ rowNo, cells }: CsvRow, dateIndex: number): AmbiguousDate[] {
  const text = cells[dateIndex] ?? '';
  const dates = /^\d{4}\D/.test(text) ? undefined : parseDate(text)?.date;
  return typeof dates === 'object' ? [{ rowNo, text, dates }] : [];
}

/** False for a totals row, a repeated header or a remark below the table. */
function isDiveRow({ fields }: ImportedDive, { cells }: CsvRow): boolean {
  if (fields.date !== null) return true;
  const hasMeasurement = fields.bottomMin !== null || fields.maxDepthM !== null;
  return hasMeasurement && !cells.some((cell) => SUMMARY_LABEL.test(cell));
}

/** A merged cell leaves the later dives of a day without a date of their own. */
function inheritDate(
  dive: ImportedDive,
  dateCell: string,
  previousDate: string | null,
): ImportedDive {
  const { fields, problems } = dive;
  const isDescribed = fields.placeName !== null || fields.entryTime !== null;
  if (!previousDate || !isDescribed || dateCell !== '') return dive;
  return {
    ...dive,
    fields: { ...fields, date: previousDate },
    problems: problems.map((problem) =>
      problem.field === 'date'
        ? { ...problem, code: 'inherited_date', value: previousDate }
        : problem,
    ),
  };
}

export async function readCsvLog(bytes: Uint8Array, options: ReadOptions): Promise<LogFile> {
  const { onProgress } = options;
  const problems: LogProblem[] = [];
  const decoded = decodeText(bytes, options.encoding);
  if ('choices' in decoded) {
    return { format: 'csv', dives: [], problems, question: { kind: 'encoding', ...decoded } };
  }
  const { text, encoding } = decoded;
  await onProgress?.(0.05);
  const table = applyUnitColumns(await parseCsvTable(text, scaleProgress(onProgress, 0.05, 0.3)));
  await onProgress?.(0.3);
  const defaultUnits = findStatedUnitSystem(table) ?? options.defaultUnits ?? 'metric';
  const sampleRows = hasSampleTable(table) ? table.rows.splice(1) : [];
  const profile = readSampleTable(sampleRows, defaultUnits, problems);
  assertDiveCount(table.rows.length);
  const rows = selectAlignedRows(table, problems);
  const columns = resolveColumns({ ...table, rows }, { ...options, defaultUnits }, problems);
  const logFile: LogFile = { format: 'csv', dives: [], problems: [], columns, encoding };

  const hasTimeRange = columns.some(
    ({ field, example }) => field === 'entryTime' && splitTimeRange(example)[1],
  );
  const fields = listMissingFields(columns).filter(
    (field) => field !== 'duration' || !hasTimeRange,
  );
  if (fields.length > 0) return { ...logFile, question: { kind: 'missing_columns', fields } };

  const dateIndex = columns.findIndex(({ field }) => field === 'date');
  const ambiguousDates = await mapInSlices(
    rows,
    (row) => findAmbiguousDate(row, dateIndex),
    scaleProgress(onProgress, 0.3, 0.4),
  );
  const dateHeader = table.headers[dateIndex] ?? '';
  const dateOrder = resolveDateOrder(ambiguousDates.flat(), dateHeader, options.dateOrder);
  if (typeof dateOrder !== 'string') return { ...logFile, question: dateOrder };

  const columnsByField = groupColumnsByField(columns);
  let previousDate: string | null = null;
  const dives = await mapInSlices(
    rows,
    (row) => {
      const dive = readCsvRow(row, columnsByField, dateOrder, profile);
      if (!isDiveRow(dive, row)) {
        problems.push(describeRow('skipped_row', row));
        return [];
      }
      const datedDive = inheritDate(dive, row.cells[dateIndex] ?? '', previousDate);
      previousDate = datedDive.fields.date;
      return [datedDive];
    },
    scaleProgress(onProgress, 0.4, 1),
  );
  return { ...logFile, dives: dives.flat(), problems };
}
