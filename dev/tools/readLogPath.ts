import type { LogFile, ReadOptions } from '@sumbi/core/logFiles/logFile';
import { readLogFile } from '@sumbi/core/logFiles/readLogFile';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

/** Reads the log file at `path` in ranges, as the app does. */
export async function readLogPath(path: string, options?: ReadOptions): Promise<LogFile> {
  const descriptor = openSync(path, 'r');
  async function readBytes(start: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - start);
    return bytes.subarray(0, readSync(descriptor, bytes, { position: start }));
  }
  try {
    return await readLogFile({ byteCount: fstatSync(descriptor).size, readBytes }, options);
  } finally {
    closeSync(descriptor);
  }
}
