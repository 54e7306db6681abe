import {
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { ENCODINGS, type Encoding, type EncodingChoice } from './encodings';

const SCANNED_BYTES = 100_000;
const MAX_SAMPLE_BYTES = 2000;
// Below either, a few Chinese names can pass for Korean.
const MIN_CONFIDENCE = 90;
const MIN_CERTAIN_SAMPLE_BYTES = 50;
const NON_ASCII_BYTE = /[\x80-\xff]/;
const NON_LATIN_SEQUENCE = /[\x80-\xff][^ ]?[\x80-\xff]/;

/** Returns the distinct non-ASCII words, a byte a character. ASCII cells would outweigh them. */
function sampleWords(bytes: Uint8Array): string {
  const text = isomorphicDecode(bytes);
  const firstIndex = text.search(NON_ASCII_BYTE);
  const words = text
    .slice(text.lastIndexOf('\n', firstIndex) + 1, firstIndex + SCANNED_BYTES)
    .split(/[\0-?]+/)
    .filter((word) => NON_ASCII_BYTE.test(word));
  return [...new Set(words)].join(' ').slice(0, MAX_SAMPLE_BYTES);
}

function listCandidates(sample: string): readonly Encoding[] {
  if (!NON_LATIN_SEQUENCE.test(sample)) return ['windows-1252', 'windows-1250'];
  const match = analyse(isomorphicEncode(sample)).find(
    ({ confidence }) => confidence >= MIN_CONFIDENCE,
  );
  const encoding = match && ENCODINGS.find((label) => label === normalizeEncoding(match.name));
  return encoding && sample.length >= MIN_CERTAIN_SAMPLE_BYTES ? [encoding] : ENCODINGS;
}

/** Allows a damaged character in 20, and a truncated one at the end. */
function isMostlyValid(text: string): boolean {
  return (text.slice(0, -1).match(/\ufffd/g)?.length ?? 0) * 20 <= text.length;
}

/** Returns the encodings that a file which is not Unicode can be in, one for each distinct text. */
export function listEncodingChoices(bytes: Uint8Array): EncodingChoice[] {
  const sample = sampleWords(bytes);
  const candidates = listCandidates(sample);
  const texts = candidates.map((encoding) => legacyHookDecode(isomorphicEncode(sample), encoding));
  return candidates.flatMap((encoding, index) => {
    const text = texts[index]!;
    const isListed =
      candidates.length === 1 || (isMostlyValid(text) && texts.indexOf(text) === index);
    return isListed ? { encoding, words: text.split(' ') } : [];
  });
}
