import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

/** The encodings that spreadsheets save, from the detector's names to WHATWG labels. */
const ENCODING_LABELS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-16-le': 'utf-16le',
  cp949: 'euc-kr',
  cp932: 'shift_jis',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
};

function detectEncoding(bytes: Uint8Array): string | undefined {
  const options = {
    maxBytes: Number.MAX_SAFE_INTEGER,
    compatNames: false,
    includeEncodings: Object.keys(ENCODING_LABELS),
  };
  return ENCODING_LABELS[chardet.detect(bytes, options).encoding ?? ''];
}

/** Decodes a text file that does not state its encoding, such as a CSV saved by Excel. */
export function decodeText(bytes: Uint8Array, encoding = detectEncoding(bytes)): string {
  return legacyHookDecode(bytes, encoding);
}
