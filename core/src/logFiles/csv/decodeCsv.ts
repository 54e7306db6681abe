import { decodeText } from '../../text/decodeText';
import type { Encoding, EncodingChoice } from '../../text/encodings';
import { matchHeader } from './headers';

const HEADER_WORD_COUNT = 30;

function hasKnownHeaders({ words }: EncodingChoice): boolean {
  return (
    words.slice(0, HEADER_WORD_COUNT).filter((word) => matchHeader(word).length > 0).length > 1
  );
}

/** Returns the text, or the choices if neither the bytes nor the headers settle the encoding. */
export function decodeCsv(bytes: Uint8Array, encoding?: Encoding): string | EncodingChoice[] {
  const result = decodeText(bytes, encoding);
  if (typeof result === 'string') return result;
  const [choice, ...otherChoices] = result.filter(hasKnownHeaders);
  return choice && otherChoices.length === 0 ? decodeText(bytes, choice.encoding) : result;
}
