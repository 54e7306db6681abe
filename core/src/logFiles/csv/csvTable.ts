import Papa from 'papaparse';
import type { ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import { mapInSlices, scaleProgress } from '../slices';
import { getExcerpt } from '../values/text';
import { createVocabulary } from '../values/vocabulary';
import { matchHeader } from './headers';
import { createMySsiSplitter } from './mySsiColumn';

export interface CsvRow {
  /** The row as a spreadsheet numbers it. */
  rowNo: number;
  cells: string[];
}

export interface CsvTable {
  /** The text of the rows above the header. */
  title: string;
  headers: string[];
  /** The rows below the header, without the empty ones. */
  rows: CsvRow[];
  endsWithNewline: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 500;
const DITTO_MARK = /^(["〃↑]|同上|상동|ditto)$/i;

/** Papa Parse takes a quote literally if a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** Rejoins an unquoted "[[a,b],[c,d]]" that the delimiter has split. */
function joinBracketedCells(cells: string[], delimiter: string): string[] {
  const start = cells.findIndex((cell) => cell.includes('[[') && !cell.includes(']]'));
  if (start === -1) return cells;
  const end = cells.findIndex((cell, index) => index > start && cell.includes(']]')) + 1;
  if (end === 0) return cells;
  return [...cells.slice(0, start), cells.slice(start, end).join(delimiter), ...cells.slice(end)];
}

function splitRows(text: string, delimiter: string, maxRowCount = 0): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
}

function buildRow(rawCells: string[], index: number, delimiter: string): CsvRow {
  return {
    rowNo: index + 1,
    cells: joinBracketedCells(rawCells, delimiter).map((cell) => cell.trim()),
  };
}

function hasContent({ cells }: CsvRow): boolean {
  return cells.some(Boolean);
}

/** Recognized names count most. Without any, the first of the widest rows is the header. */
function scoreHeaderRow({ cells }: CsvRow): number {
  const names = cells.slice(0, MAX_COLUMNS).filter((cell) => /^[^\d+-]/.test(cell));
  const recognizedCount = names.filter((name) => matchHeader(name).length > 0).length;
  return (recognizedCount > 1 ? recognizedCount * MAX_COLUMNS : 0) + names.length;
}

/** Papa Parse's own guess of the delimiter fails on title rows and on decimal commas. */
function locateHeader(text: string): { delimiter: string; rowNo: number } {
  let best = { delimiter: ',', rowNo: 0, score: -1 };
  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const { data } = splitRows(text, delimiter, HEADER_SEARCH_ROWS);
    const rows = data.map((cells, index) => buildRow(cells, index, delimiter));
    for (const row of rows.filter(hasContent)) {
      const score = scoreHeaderRow(row);
      if (score > best.score) best = { delimiter, rowNo: row.rowNo, score };
    }
  }
  return best;
}

/** Joins a second header row of units ("m") or of names under a merged cell ("max", "avg"). */
function joinSubheaders(headers: string[], subheaders: string[]): string[] {
  let groupName = '';
  return headers.map((header, index) => {
    groupName = header || groupName;
    const subheader = subheaders[index];
    if (!subheader) return header;
    const spellings = [`${groupName} ${subheader}`, `${header} (${subheader})`, subheader];
    return spellings.find((spelling) => matchHeader(spelling).length > 0) ?? (header || subheader);
  });
}

const findDatePart = createVocabulary({
  y: 'year 년 연 연도 년도 年',
  m: 'month 월 月',
  d: 'day 일 日',
});

/** Joins adjacent year, month and day columns into one date column. */
function joinDateColumns(table: CsvTable): CsvTable {
  const index = table.headers
    .map((header) => findDatePart(header) ?? ' ')
    .join('')
    .indexOf('ymd');
  if (index === -1) return table;
  const replaceParts = (cells: string[], date: string): string[] => [
    ...cells.slice(0, index),
    date,
    ...cells.slice(index + 3),
  ];
  return {
    ...table,
    headers: replaceParts(table.headers, 'Date (y-m-d)'),
    rows: table.rows.map(({ rowNo, cells }) => ({
      rowNo,
      cells: replaceParts(cells, cells.slice(index, index + 3).join('-')),
    })),
  };
}

/** Replaces each ditto mark with the value of the cell above it. */
function expandDittoMarks(rows: CsvRow[], onProgress: ProgressListener): Promise<CsvRow[]> {
  let previousCells = rows[0]?.cells ?? [];
  function expandRow(row: CsvRow): CsvRow {
    const cells = row.cells.map((cell, index) =>
      DITTO_MARK.test(cell) ? (previousCells[index] ?? '') : cell,
    );
    previousCells = cells;
    return { ...row, cells };
  }
  return mapInSlices(rows, expandRow, onProgress);
}

export async function parseCsvTable(
  rawText: string,
  onProgress: ProgressListener,
): Promise<CsvTable> {
  const text = rawText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new LogFileError('empty_file');
  const { delimiter, rowNo } = locateHeader(text);
  const { data, errors } = splitRows(text, delimiter);
  const splitMySsiColumn = createMySsiSplitter(data[rowNo - 1] ?? []);
  const parsedRows = await mapInSlices(
    data,
    (cells, index) => buildRow(splitMySsiColumn(cells), index, delimiter),
    scaleProgress(onProgress, 0, 0.5),
  );
  const allRows = parsedRows.filter(hasContent);
  const [headerRow, ...rows] = allRows.filter((row) => row.rowNo >= rowNo);
  let headers = headerRow?.cells ?? [];
  if (headers.length < 2 || headers.length > MAX_COLUMNS) throw new LogFileError('foreign_format');
  // After a stray quote, the rows that follow are read as one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError?.code === 'MissingQuotes') throw new LogFileError('truncated');
  if (quoteError) {
    const row = allRows.find((candidate) => candidate.rowNo === (quoteError.row ?? 0) + 1);
    throw new LogFileError('malformed', `CSV: ${getExcerpt(row?.cells.join(delimiter) ?? '')}`);
  }
  const nextCells = rows[0]?.cells ?? [];
  const isSubheader =
    nextCells.filter(Boolean).length > 1 && !nextCells.some((cell) => /^[\d０-９]/.test(cell));
  if (isSubheader) {
    headers = joinSubheaders(headers, nextCells);
    rows.shift();
  }
  const title = allRows
    .filter((row) => row.rowNo < rowNo)
    .flatMap(({ cells }) => cells)
    .join(' ');
  return joinDateColumns({
    title,
    headers,
    rows: await expandDittoMarks(rows, scaleProgress(onProgress, 0.5, 1)),
    endsWithNewline: text.endsWith('\n'),
  });
}
