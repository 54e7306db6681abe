import Papa from 'papaparse';
import { LogFileError } from '../logFileError';
import { getExcerpt } from '../values/text';
import { createVocabulary } from '../values/vocabulary';
import { matchHeader } from './headers';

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

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount = 0,
): { rows: CsvRow[]; errors: Papa.ParseError[] } {
  const { data, errors } = Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const rows = data
    .map((cells, index) => ({
      rowNo: index + 1,
      cells: joinBracketedCells(cells, delimiter).map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  return { rows, errors };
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
    for (const row of parseRows(text, delimiter, HEADER_SEARCH_ROWS).rows) {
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
function expandDittoMarks(rows: CsvRow[]): CsvRow[] {
  const expandedRows: CsvRow[] = [];
  for (const { rowNo, cells } of rows) {
    const previousCells = expandedRows.at(-1)?.cells ?? cells;
    expandedRows.push({
      rowNo,
      cells: cells.map((cell, index) =>
        DITTO_MARK.test(cell) ? (previousCells[index] ?? '') : cell,
      ),
    });
  }
  return expandedRows;
}

export function parseCsvTable(rawText: string): CsvTable {
  const text = rawText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new LogFileError('empty_file');
  const { delimiter, rowNo } = locateHeader(text);
  const { rows: allRows, errors } = parseRows(text, delimiter);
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
    rows: expandDittoMarks(rows),
    endsWithNewline: text.endsWith('\n'),
  });
}
