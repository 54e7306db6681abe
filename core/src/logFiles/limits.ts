import { LogFileError } from './logFileError';

const MEGABYTE = 1_000_000;

/** XML takes far more bytes a sample than the other formats. CSV and FIT are read as a whole. */
const MAX_MEGABYTES = { xml: 2000, backup: 250, csv: 50, fit: 20 };
const MAX_DIVES_PER_FILE = 50_000;
export const MAX_XML_DEPTH = 64;
/** Samples do not count. */
export const MAX_XML_ELEMENTS = 3_000_000;
export const MAX_XML_TOKEN_LENGTH = 20_000_000;

export function assertFileSize(byteCount: number, format: keyof typeof MAX_MEGABYTES): void {
  const maxMegabytes = MAX_MEGABYTES[format];
  if (byteCount > maxMegabytes * MEGABYTE)
    throw new LogFileError('too_large', `${maxMegabytes} MB`);
}

export function assertDiveCount(diveCount: number): void {
  if (diveCount > MAX_DIVES_PER_FILE) {
    throw new LogFileError('too_many_dives', String(MAX_DIVES_PER_FILE));
  }
}
