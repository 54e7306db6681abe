import Papa from 'papaparse';

/** Without this mark, Excel reads UTF-8 in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

// East Asian Excel also starts a formula at the full-width signs.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Text is always quoted, so that no spreadsheet splits it at a semicolon and runs the rest. */
export function writeCsvRow(cells: (string | number | null)[]): string {
  const quotes = cells.map((cell) => typeof cell === 'string' && cell !== '');
  return `${Papa.unparse([cells], { quotes, escapeFormulae: FORMULA_START })}\r\n`;
}
