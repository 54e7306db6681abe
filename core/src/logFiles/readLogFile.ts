import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { readBackup } from './backup';
import { readCsvLog } from './csv/readCsvLog';
import { readFitLog } from './fit/readFitLog';
import { sequenceDives } from './importedDive';
import { assertFileSize } from './limits';
import type { ByteSource, LogFile, ReadOptions } from './logFile';
import { LogFileError } from './logFileError';
import { readXmlLog } from './xml/readXmlLog';

const SIGNATURE_BYTES = 512;
const ARCHIVE_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0|\x1f\x8b)/;
const FOREIGN_SIGNATURES = {
  PDF: /^%PDF/,
  SQLite: /^SQLite format/,
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG/,
};

/** Goes by content, because the extensions .xml and .txt say nothing and phones often drop them. */
function identifyContainer(head: Uint8Array): 'fit' | 'xml' | 'backup' | 'csv' {
  const signature = isomorphicDecode(head);
  if (signature.slice(8, 12) === '.FIT') return 'fit';
  if (ARCHIVE_SIGNATURE.test(signature)) throw new LogFileError('spreadsheet');
  for (const [name, pattern] of Object.entries(FOREIGN_SIGNATURES)) {
    if (pattern.test(signature)) throw new LogFileError('foreign_format', name);
  }
  const text = legacyHookDecode(head).trimStart();
  if (text.startsWith('<')) return 'xml';
  if (/^(\{|\[\s*\{)/.test(text)) return 'backup';
  if (/[\x01-\x08]|\0\0/.test(text)) throw new LogFileError('foreign_format');
  return 'csv';
}

async function readContainer(source: ByteSource, options: ReadOptions): Promise<LogFile> {
  if (source.byteCount === 0) throw new LogFileError('empty_file');
  const container = identifyContainer(await source.readBytes(0, SIGNATURE_BYTES));
  assertFileSize(source.byteCount, container);
  if (container === 'xml') return readXmlLog(source, options.onProgress);
  if (container === 'backup') return readBackup(source, options.onProgress);
  const bytes = await source.readBytes(0, source.byteCount);
  if (container === 'fit') return readFitLog(bytes, options.onProgress);
  return readCsvLog(bytes, options);
}

/** Reads a log file as it stands, before limits and matching. Throws LogFileError if it cannot. */
export async function readLogFile(source: ByteSource, options: ReadOptions = {}): Promise<LogFile> {
  const logFile = await readContainer(source, options);
  const { format, dives, problems, question } = logFile;
  if (dives.length === 0 && problems.length === 0 && !question) {
    return { ...logFile, problems: [{ code: 'no_dives' }] };
  }
  return format === 'backup' ? logFile : { ...logFile, dives: sequenceDives(dives) };
}
