import type { LogFile, ReadOptions } from '@sumbi/core/logFiles/logFile';
import { readLogFile } from '@sumbi/core/logFiles/readLogFile';
import type { EncodingChoice } from '@sumbi/core/text/encodings';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

export interface LogPathResult extends LogFile {
  /** Set if the app would ask for the encoding. The file was read with the first choice. */
  encodingChoices?: EncodingChoice[];
}

/** Reads the log file at `path` in ranges, as the app does. */
export async function readLogPath(path: string, options?: ReadOptions): Promise<LogPathResult> {
  const descriptor = openSync(path, 'r');
  async function readBytes(start: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - start);
    return bytes.subarray(0, readSync(descriptor, bytes, { position: start }));
  }
  try {
    const source = { byteCount: fstatSync(descriptor).size, readBytes };
    const logFile = await readLogFile(source, options);
    if (logFile.question?.kind !== 'encoding') return logFile;
    const encodingChoices = logFile.question.choices;
    const encoding = encodingChoices[0]?.encoding;
    return { ...(await readLogFile(source, { ...options, encoding })), encodingChoices };
  } finally {
    closeSync(descriptor);
  }
}
