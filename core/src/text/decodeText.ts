import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import type { Encoding, EncodingChoice } from './encodings';
import { listEncodingChoices } from './listEncodingChoices';

const LINE_FEED = 0x0a;
const SAMPLE_BYTES = 4096;
const MIN_CONFIDENCE = 80;
// chardet rates a single-byte encoding by the file's language, so any English file would match one.
const TRUSTED_MATCH_NAMES = /^(ASCII|UTF-8|UTF-16.E|EUC-KR|Shift_JIS|GB18030|Big5)$/;

/** Starts at the first line that is not ASCII. Analysing a whole file would block a phone for seconds. */
function getSample(bytes: Uint8Array): Uint8Array {
  const nonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const start = nonAsciiIndex < 0 ? 0 : bytes.lastIndexOf(LINE_FEED, nonAsciiIndex) + 1;
  return bytes.subarray(start, nonAsciiIndex + SAMPLE_BYTES);
}

/** Decodes a file such as Excel's CSV. If chardet is unsure, returns the choices to ask about. */
export function decodeText(bytes: Uint8Array, encoding?: Encoding): string | EncodingChoice[] {
  const sample = getSample(bytes);
  const match = analyse(sample).find(
    ({ name, confidence }) => TRUSTED_MATCH_NAMES.test(name) && confidence >= MIN_CONFIDENCE,
  );
  const label = encoding ?? match?.name;
  if (label) return legacyHookDecode(bytes, label);
  const choices = listEncodingChoices(sample);
  return choices.length > 1 ? choices : legacyHookDecode(bytes, choices[0]?.encoding);
}
