import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeText } from './decodeText';

const ENGLISH_ROW = '2026-03-01,Reef,18,45,We saw a turtle and then the current picked up\n';

test.each([
  ['euc-kr', '날짜,포인트,최대수심,시간\n2026-03-01,문섬,18,45\n'],
  ['shift_jis', '日付,ポイント,最大水深,潜水時間\n2026-03-01,大瀬崎,18,45\n'],
  ['gbk', '日期,潜点,最大深度,时长\n2026-03-01,蜈支洲岛,18,45\n'],
  ['big5', '日期,潛點,最大深度,時間\n2026-03-01,綠島,18,45\n'],
])('decodes a two-row sheet in %s', (encoding, text) => {
  expect(decodeText(createMultibyteEncoder(encoding)(text))).toBe(text);
});

test.each([
  ['latin1', ''],
  ['utf8', ''],
  ['utf8', '\ufeff'],
  ['utf16le', '\ufeff'],
])('decodes one accented letter in %s with the prefix %j', (encoding, byteOrderMark) => {
  const text = `${ENGLISH_ROW}2026-03-02,Curaçao,18,45,\n`;
  expect(decodeText(Buffer.from(byteOrderMark + text, encoding))).toBe(text);
});

test('UTF-8 decodes wherever its first non-ASCII character is', () => {
  fc.assert(
    fc.property(
      fc.nat(8000),
      fc.constantFrom('ç', '°', '’', '문', '龟', '🐢'),
      (rowCount, character) => {
        const text = `${ENGLISH_ROW.repeat(rowCount + 1)}${character}\n`;
        expect(decodeText(Buffer.from(text)).slice(-5)).toBe(text.slice(-5));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
