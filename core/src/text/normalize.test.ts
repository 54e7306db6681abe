import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeSearchText } from './normalize';

test.each([
  ['문섬', '문섬에서 문어를 봤다'.normalize('NFD')],
  ['海龟', '今天看到海龟了'],
  ['うみがめ', 'ウミガメを見た'],
  ['ｳﾐｶﾞﾒ', 'ウミガメを見た'],
  ['curacao', 'Diving in CURAÇAO'],
])('query %s matches %s', (query, text) => {
  expect(normalizeSearchText(text)).toContain(normalizeSearchText(query));
});

test('composed and decomposed text normalize to the same value', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeSearchText(text.normalize('NFD'))).toBe(normalizeSearchText(text));
    }),
    { seed: 1 },
  );
});
