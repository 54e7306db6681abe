import { DATE_ORDERS, type CsvQuestion, type DateOrder } from '../logFile';
import type { DatesByOrder } from '../values/dates';

export interface AmbiguousDate {
  rowNo: number;
  text: string;
  dates: DatesByOrder;
}

const HEADER_PATTERNS: Record<DateOrder, RegExp> = {
  dmy: /\b[dtj]+[./-]m+[./-][yja]+\b/i,
  mdy: /\bm+[./-]d+[./-]y+\b/i,
  ymd: /\by+[./-]?m+[./-]?d+\b/i,
};
const KOREAN_JAPANESE_OR_CHINESE = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/;

function getSpanMs(cells: AmbiguousDate[], order: DateOrder): number {
  const dates = cells.flatMap((cell) => cell.dates[order] ?? []).sort();
  return Date.parse(dates.at(-1)!) - Date.parse(dates[0]!);
}

/**
 * Nearly every date with a two-digit year is also valid from the other end. So the end that is
 * customary in the header's language stands, unless the other one brings the dives closer together.
 */
function removeUnlikelyOrders(
  orders: DateOrder[],
  cells: AmbiguousDate[],
  header: string,
): DateOrder[] {
  const isYearFirstLanguage = KOREAN_JAPANESE_OR_CHINESE.test(header);
  const customaryOrders = orders.filter((order) => (order === 'ymd') === isYearFirstLanguage);
  const customarySpanMs = Math.min(...customaryOrders.map((order) => getSpanMs(cells, order)));
  return orders.filter(
    (order) => customaryOrders.includes(order) || getSpanMs(cells, order) < customarySpanMs,
  );
}

/** Returns the order that the file settles, else `answer`, else the question to ask. */
export function resolveDateOrder(
  cells: AmbiguousDate[],
  header: string,
  answer: DateOrder | undefined,
): DateOrder | CsvQuestion {
  if (cells.length === 0) return 'ymd';
  const fittingOrders = DATE_ORDERS.filter((order) => cells.every(({ dates }) => dates[order]));
  const statedOrder = fittingOrders.find((order) => HEADER_PATTERNS[order].test(header));
  if (statedOrder) return statedOrder;
  const isConsistent = fittingOrders.length > 0;
  const orders = isConsistent ? removeUnlikelyOrders(fittingOrders, cells, header) : DATE_ORDERS;
  const countReadings = ({ dates }: AmbiguousDate): number =>
    new Set(orders.flatMap((order) => dates[order] ?? [])).size;
  const ambiguousCell = cells.find((cell) => countReadings(cell) > 1);
  if (isConsistent && !ambiguousCell) return orders[0]!;
  if (answer) return answer;
  const example = ambiguousCell ?? cells[0]!;
  const dates: DatesByOrder = {};
  for (const order of orders) {
    const date = example.dates[order] ?? cells.find((cell) => cell.dates[order])?.dates[order];
    if (date) dates[order] = date;
  }
  return { kind: 'date_order', row: example.rowNo, value: example.text, dates };
}
