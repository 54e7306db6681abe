import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeText } from './decodeText';

const ENGLISH_ROW = '2026-03-01,Reef,18,45,We saw a turtle and then the current picked up\n';

function encodeSheet(notes, encoding) {
  const text = `${ENGLISH_ROW.repeat(2000)}2026-03-02,Reef,18,45,${notes}\n`;
  return { text, bytes: createMultibyteEncoder(encoding)(text) };
}

test.each([
  ['euc-kr', '조류가 강했지만 시야는 좋았고 바위 아래에서 문어를 보았다. 다시 가고 싶은 곳이다'],
  ['shift_jis', '流れが強かったが透明度は良く、岩の下でタコを見つけた。また来たいと思う'],
  ['gbk', '水流很大但是能见度不错，我们在石头下面发现了一只章鱼，下次还要来这个地方'],
  ['big5', '水流很大但是能見度不錯，我們在石頭下面發現了一隻章魚，下次還要來這個地方'],
])('decodes one sentence in %s below many English rows', (encoding, notes) => {
  const { text, bytes } = encodeSheet(notes, encoding);
  expect(decodeText(bytes).text).toBe(text);
});

test.each([
  ['euc-kr', '문섬'],
  ['euc-kr', '똠얌'],
  ['shift_jis', 'ケラマ'],
  ['gb18030', '龙洞 千岛湖'],
  ['big5', '綠島'],
])('offers %s among the choices for a file with only "%s"', (encoding, notes) => {
  expect(decodeText(encodeSheet(notes, encoding).bytes).choices).toContainEqual({
    encoding,
    example: notes,
  });
});

test('starts an example with the word that two Latin encodings decode differently', () => {
  const { choices } = decodeText(Buffer.from('José,Curaçao,Søren,', 'latin1'));
  expect(choices).toContainEqual({ encoding: 'windows-1252', example: 'Søren José Curaçao' });
  expect(choices).toContainEqual({ encoding: 'windows-1250', example: 'Sřren José Curaçao' });
});

test('offers windows-1252 first for English text with one accented letter', () => {
  const { choices } = decodeText(
    Buffer.from(`${ENGLISH_ROW}2026-03-02,Curaçao,18,45,\n`, 'latin1'),
  );
  expect(choices[0]).toEqual({ encoding: 'windows-1252', example: 'Curaçao' });
});

test('a chosen encoding replaces the detected one', () => {
  expect(decodeText(Buffer.from('é'), 'windows-1252')).toEqual({
    text: 'Ã©',
    encoding: 'windows-1252',
  });
});

test('decodes a UTF-8 file that ends inside a character', () => {
  expect(decodeText(Buffer.from('문섬,범섬').subarray(0, -1)).text).toBe('문섬,범\ufffd');
});

test('decodes an ASCII file that has a control character', () => {
  expect(decodeText(Buffer.from(`${ENGLISH_ROW}\x1b`)).text).toBe(`${ENGLISH_ROW}\x1b`);
});

test.each([
  ['utf8', ''],
  ['utf8', '\ufeff'],
  ['utf16le', '\ufeff'],
  ['utf16le', ''],
])('decodes one accented letter in %s with the prefix %j', (encoding, byteOrderMark) => {
  const text = `${ENGLISH_ROW}2026-03-02,Curaçao,18,45,\n`;
  expect(decodeText(Buffer.from(byteOrderMark + text, encoding)).text).toBe(text);
});

test('UTF-8 decodes wherever its first non-ASCII character is', () => {
  fc.assert(
    fc.property(
      fc.nat(8000),
      fc.constantFrom('ç', '°', '’', '문', '龟', '🐢'),
      (rowCount, character) => {
        const text = `${ENGLISH_ROW.repeat(rowCount + 1)}${character}\n`;
        expect(decodeText(Buffer.from(text)).text.slice(-5)).toBe(text.slice(-5));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
