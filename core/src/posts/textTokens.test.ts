import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  extractMentions,
  extractTags,
  findPartialMention,
  getExcerpt,
  tokenizeText,
} from './textTokens';

test('tokens concatenate to the source text', () => {
  const texts = fc.string({
    unit: fc.constantFrom('@', '#', '＃', 'abc', ' ', '\n', '문섬', '🐢', '1'),
  });
  fc.assert(
    fc.property(texts, (text) => {
      expect(
        tokenizeText(text)
          .map((token) => token.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['Thanks @Mina and @mina', ['mina']],
  ['@haneul님과 함께', ['haneul']],
  ['今日は＠kentaさんと', ['kenta']],
  ['mail mina@example.com', []],
  ['@ab is too short', []],
])('finds the mentions in %s', (text, expectedHandles) => {
  expect(extractMentions(text)).toEqual(expectedHandles);
});

test.each([
  ['#Wreck, #문섬!', ['wreck', '문섬']],
  ['最高でした＃ダイビングツアー。', ['ダイビングツアー']],
  ['Dive #100', []],
  ['example.com/page#section', []],
])('finds the tags in %s', (text, expectedTags) => {
  expect(extractTags(text)).toEqual(expectedTags);
});

test.each([
  ['Short', 'Short'],
  ['🐢🐢🐢🐢🐢🐢🐢🐢🐢🐢', '🐢🐢🐢🐢🐢🐢🐢🐢'],
  ['With @moderator today', 'With @moderator'],
  ['a\nb\nc', 'a\nb'],
])('the excerpt of %j within 8 characters and 2 lines is %j', (text, expectedExcerpt) => {
  expect(getExcerpt(text, 8, 2)).toBe(expectedExcerpt);
});

test.each([
  ['With @하늘', { index: 5, query: '하늘' }],
  ['With @mina ', null],
  ['mina@exa', null],
])('finds the unfinished mention of %j', (text, expectedMention) => {
  expect(findPartialMention(text)).toEqual(expectedMention);
});
