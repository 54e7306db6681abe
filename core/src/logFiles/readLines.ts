import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { ByteSource, ProgressListener } from './logFile';

const CHUNK_BYTES = 128 * 1024;

/** Streams a Unicode file to `onLine`. */
export async function readLines(
  source: ByteSource,
  onLine: (line: string) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const head = await source.readBytes(0, CHUNK_BYTES);
  const decoder = new TextDecoder(getBOMEncoding(head) ?? 'utf-8');
  let remainder = '';
  for (let start = 0; start < source.byteCount; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, source.byteCount);
    const lines = decoder.decode(await source.readBytes(start, end), { stream: true }).split('\n');
    lines[0] = remainder + lines[0];
    remainder = lines.pop()!;
    for (const line of lines) onLine(line);
    await onProgress(end / source.byteCount);
  }
  onLine(remainder + decoder.decode());
}
