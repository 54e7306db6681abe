import { z } from 'zod';
import { idSchema } from '../contract/fields';
import { diveFieldsSchema } from '../dives/dive';
import { diveProfileSchema } from '../dives/profile';
import { assertDiveCount } from './limits';
import type { ByteSource, ImportedDive, LogFile, ProgressListener } from './logFile';
import { LogFileError } from './logFileError';
import { readLines } from './readLines';
import { mapInSlices, scaleProgress } from './slices';
import { mapDivesWithProfiles, type ExportedLog } from './writers/writerInput';

const BACKUP_FORMAT = 'sumbi-logbook';
/** Raise this when a field changes its meaning, and convert older dives in `readBackupDive`. */
const BACKUP_VERSION = 1;

const PARSING_SHARE = 0.2;
/** A line that `writeBackup` wrote: one dive, and a comma unless it is the last. */
const DIVE_LINE = /^(\{"id":.*\})(,?)\s*$/s;

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
  dives: z.unknown(),
});

const backupDiveSchema = z.object({
  id: idSchema,
  diveNo: z.int(),
  fields: diveFieldsSchema,
  profile: diveProfileSchema.nullable(),
});

/** Returns the backup in parts, with one dive on each line. It holds everything but photos. */
export async function writeBackup(log: ExportedLog): Promise<string[]> {
  const lines = await mapDivesWithProfiles(log, ({ id, diveNo, fields }, profile) =>
    JSON.stringify({ id, diveNo, fields: { ...fields, media: undefined }, profile }),
  );
  return [
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"dives":[`,
    ...lines.map((line, index) => `${index === 0 ? '' : ','}\n${line}`),
    '\n]}\n',
  ];
}

function parseJson(text: string, reviver: Parameters<typeof JSON.parse>[1]): unknown {
  try {
    return JSON.parse(text, reviver);
  } catch {
    if (!text.includes(BACKUP_FORMAT)) throw new LogFileError('foreign_format', 'JSON');
    throw /[[}]\s*\]\s*\}$/.test(text.trimEnd().slice(-100))
      ? new LogFileError('malformed', 'JSON')
      : new LogFileError('truncated');
  }
}

/**
 * Parsing a large backup in one call would block for seconds. So each dive's line is parsed on its
 * own, and the document is parsed with a placeholder for it.
 */
async function parseInSlices(source: ByteSource, onProgress: ProgressListener): Promise<unknown> {
  const diveEntries: unknown[] = [];
  const documentLines: string[] = [];
  function extractDive(line: string, json: string, comma: string): string {
    try {
      diveEntries.push(JSON.parse(json));
      return `{"entryIndex":${diveEntries.length - 1}}${comma}`;
    } catch {
      return line;
    }
  }
  await readLines(
    source,
    (line) => documentLines.push(line.replace(DIVE_LINE, extractDive)),
    onProgress,
  );
  return parseJson(
    documentLines.join('\n'),
    (_key, value) => diveEntries[value?.entryIndex] ?? value,
  );
}

function readBackupDive(entry: unknown, index: number): ImportedDive {
  const { data, error } = backupDiveSchema.safeParse(entry);
  if (!data) {
    throw new LogFileError(
      'malformed',
      ['dives', index, ...(error.issues[0]?.path ?? [])].join('.'),
    );
  }
  const { id, diveNo, fields, profile } = data;
  return { originalId: id, diveNo, fields: { ...fields, media: [] }, profile, problems: [] };
}

export async function readBackup(
  source: ByteSource,
  onProgress?: ProgressListener,
): Promise<LogFile> {
  const document = await parseInSlices(source, scaleProgress(onProgress, 0, PARSING_SHARE));
  const { data: backup } = backupSchema.safeParse(document);
  if (!backup) throw new LogFileError('foreign_format', 'JSON');
  if (backup.version > BACKUP_VERSION) {
    throw new LogFileError('newer_backup', String(backup.version));
  }
  if (!Array.isArray(backup.dives)) throw new LogFileError('malformed', 'dives');
  assertDiveCount(backup.dives.length);
  const dives = await mapInSlices(
    backup.dives,
    readBackupDive,
    scaleProgress(onProgress, PARSING_SHARE, 1),
  );
  return { format: 'backup', dives, problems: [] };
}
