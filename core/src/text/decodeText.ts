import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { findEncoding, type Encoding, type EncodingChoice } from './encodings';
import { listEncodingChoices } from './listEncodingChoices';

const BLOCK_BYTES = 2048;
const MIN_CONFIDENCE = 80;
// chardet rates a single-byte encoding by the file's language, so any English file would match one.
const TRUSTED_MATCH_NAMES = /^(UTF-8|UTF-16.E|EUC-KR|Shift_JIS|GB18030|Big5)$/;

type DecodeResult = { text: string; encoding?: Encoding } | { choices: EncodingChoice[] };

function isNonAscii(byte: number): boolean {
  return byte > 0x7f;
}

/** Two blocks, from the first one that is not ASCII. A whole file would block a phone for seconds. */
function getSample(bytes: Uint8Array): Uint8Array {
  const nonAsciiIndex = bytes.findIndex(isNonAscii);
  const start = Math.floor(Math.max(nonAsciiIndex, 0) / BLOCK_BYTES) * BLOCK_BYTES;
  return bytes.subarray(start, start + 2 * BLOCK_BYTES);
}

/** Decodes `bytes` as `encoding` or as chardet detects. If chardet is unsure, the user has to choose. */
export function decodeText(bytes: Uint8Array, encoding?: Encoding): DecodeResult {
  const sample = getSample(bytes);
  const matches = analyse(sample);
  const match = matches.find(
    ({ name, confidence }) => TRUSTED_MATCH_NAMES.test(name) && confidence >= MIN_CONFIDENCE,
  );
  const label = encoding ?? match?.name;
  if (!label && sample.some(isNonAscii)) return { choices: listEncodingChoices(sample, matches) };
  return { text: legacyHookDecode(bytes, label), encoding: findEncoding(label) };
}
