import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';
import { expect, test } from 'vitest';
import { formatRangeParts } from './formatRangeParts';

test.each([
  ['en', '2027-11-11', 'Nov 9 – 11, 2027'],
  ['en', '2027-12-01', 'Nov 9 – Dec 1, 2027'],
  ['en', '2028-01-02', 'Nov 9, 2027 – Jan 2, 2028'],
  ['ko', '2027-11-11', '2027년 11월 9일 ~ 11일'],
  ['ja', '2027-12-01', '2027年11月9日〜12月1日'],
  ['zh', '2028-01-02', '2027年11月9日至2028年1月2日'],
] as const)('in %s, the range from 2027-11-09 to %s is "%s"', (locale, endDate, expected) => {
  expect(formatRangeParts({ startDate: '2027-11-09', endDate }, locale).join('')).toBe(expected);
});
