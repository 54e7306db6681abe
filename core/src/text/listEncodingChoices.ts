import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { ENCODINGS, type EncodingChoice } from './encodings';

const NON_ASCII_WORD = /[A-Za-z]*[^\0-\x7f][^\0-?]*/g;

/** Allows a damaged character in 20, and a truncated one at the end. */
function isMostlyValid(text: string): boolean {
  return (text.slice(0, -1).match(/\ufffd/g)?.length ?? 0) * 20 <= text.length;
}

/** Returns how each encoding reads the non-ASCII words of `sample`, without invalid or equal readings. */
export function listEncodingChoices(sample: Uint8Array): EncodingChoice[] {
  const texts = ENCODINGS.map((encoding) =>
    [...new Set(legacyHookDecode(sample, encoding).match(NON_ASCII_WORD))].join(' '),
  );
  return ENCODINGS.flatMap((encoding, index) => {
    const text = texts[index]!;
    const isListed = isMostlyValid(text) && texts.indexOf(text) === index;
    return isListed ? { encoding, words: text.split(' ') } : [];
  });
}
