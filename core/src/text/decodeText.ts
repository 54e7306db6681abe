import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Decodes a text file that does not state its encoding, such as a CSV saved by Excel. */
export function decodeText(bytes: Uint8Array, encoding = detect(bytes)): string {
  return legacyHookDecode(bytes, encoding ?? undefined);
}
