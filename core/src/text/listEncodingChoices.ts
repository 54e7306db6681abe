import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { AnalyseResult } from 'chardet';
import { ENCODINGS, findEncoding, type Encoding, type EncodingChoice } from './encodings';

const EXAMPLE_LENGTH = 20;
const NON_ASCII_WORD = /[A-Za-z]*[^\0-\x7f][^\0-?]*/g;
const UNPRINTABLE_CHARACTER = /[\x7f-\x9f\ufffd]/g;

function listNonAsciiWords(sample: Uint8Array, encoding: Encoding): string[] {
  // `stream` holds back a character that the end of the sample cuts in two.
  const text = new TextDecoder(encoding).decode(sample, { stream: true });
  return [...new Set(text.match(NON_ASCII_WORD))];
}

/** Starts with the words that are not in `otherWords`, since they tell two encodings apart. */
function formatExample(words: string[], otherWords: Set<string>): string {
  const sortedWords = new Set([...words.filter((word) => !otherWords.has(word)), ...words]);
  const text = [...sortedWords].join(' ').replace(UNPRINTABLE_CHARACTER, '?');
  return [...text].slice(0, EXAMPLE_LENGTH).join('').trim();
}

/** Returns every encoding with an example of how it decodes `sample`, in the order of `matches`. */
export function listEncodingChoices(sample: Uint8Array, matches: AnalyseResult): EncodingChoice[] {
  const matchedEncodings = matches.flatMap(
    ({ name }) => findEncoding(normalizeEncoding(name)) ?? [],
  );
  const encodings = [...new Set([...matchedEncodings, ...ENCODINGS])];
  const wordLists = encodings.map((encoding) => listNonAsciiWords(sample, encoding));
  return wordLists.map((words, index) => {
    const otherWords = new Set(wordLists.filter((other) => other !== words).flat());
    return { encoding: encodings[index]!, example: formatExample(words, otherWords) };
  });
}
