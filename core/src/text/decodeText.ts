import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import type { Encoding, EncodingChoice } from './encodings';
import { listEncodingChoices } from './listEncodingChoices';

/** Decodes a file such as Excel's CSV. Returns the choices instead if its encoding is ambiguous. */
export function decodeText(bytes: Uint8Array, encoding?: Encoding): string | EncodingChoice[] {
  if (encoding ?? getBOMEncoding(bytes)) return legacyHookDecode(bytes, encoding);
  try {
    return utf8toString(bytes);
  } catch {
    const choices = listEncodingChoices(bytes);
    return choices.length === 1 ? legacyHookDecode(bytes, choices[0]!.encoding) : choices;
  }
}
