import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { ENCODINGS, type EncodingChoice } from './encodings';

const NON_ASCII_WORD = /[A-Za-z]*[^\0-\x7f][^\0-?]*/g;
const NON_ASCII_RUN = /[\x80-\xff][^ ]?[\x80-\xff]/;
const LATIN_ENCODINGS = ['windows-1252', 'windows-1250'] as const;

/** Allows a damaged character in 20, and a truncated one at the end. */
function isMostlyValid(text: string): boolean {
  return (text.slice(0, -1).match(/\ufffd/g)?.length ?? 0) * 20 <= text.length;
}

/** Returns how each encoding reads the non-ASCII words of `sample`, without invalid or equal readings. */
export function listEncodingChoices(sample: Uint8Array): EncodingChoice[] {
  // A lone byte, as in °C or Curaçao, cannot be a word of another script.
  const encodings = NON_ASCII_RUN.test(isomorphicDecode(sample)) ? ENCODINGS : LATIN_ENCODINGS;
  const texts = encodings.map((encoding) =>
    [...new Set(legacyHookDecode(sample, encoding).match(NON_ASCII_WORD))].join(' '),
  );
  return encodings.flatMap((encoding, index) => {
    const text = texts[index]!;
    const isListed = isMostlyValid(text) && texts.indexOf(text) === index;
    return isListed ? { encoding, words: text.split(' ') } : [];
  });
}
