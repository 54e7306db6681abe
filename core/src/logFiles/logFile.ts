import type { DiveFields } from '../dives/dive';
import type { DiveProfile } from '../dives/profile';
import type { UnitSystem } from '../dives/units';
import type { Encoding, EncodingChoice } from '../text/encodings';
import type { ColumnAssignment, ColumnField, CsvColumn } from './csv/columnFields';

export type LogFormat = 'subsurface' | 'uddf' | 'fit' | 'csv' | 'backup';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type RequiredFieldName = 'date' | 'bottomMin' | 'maxDepthM';

/** A dive as its file states it. A required value can be missing, and any value out of limits. */
export type DraftFields = Omit<DiveFields, RequiredFieldName> & {
  [Name in RequiredFieldName]: DiveFields[Name] | null;
};

export type ProblemCode =
  | 'unreadable_value'
  | 'missing_value'
  | 'inherited_date'
  | 'ambiguous_time'
  | 'assumed_unit'
  | 'skipped_row'
  | 'misaligned_row'
  | 'skipped_samples'
  | 'extra_computers'
  | 'planned_dive'
  | 'utc_time'
  | 'not_a_dive'
  | 'no_dives';

/** Something in a readable file that was left out or assumed. */
export interface LogProblem {
  code: ProblemCode;
  /** The row as a spreadsheet numbers it. */
  row?: number;
  field?: ColumnField;
  value?: string;
}

export interface ImportedDive {
  fields: DraftFields;
  profile: DiveProfile | null;
  /** The dive's number in the log that the file came from. */
  diveNo: number | null;
  /** The dive's id in the log that a backup was made from. */
  originalId?: string;
  problems: LogProblem[];
}

/** What the diver must decide before a CSV can be read. */
export type CsvQuestion =
  | { kind: 'encoding'; choices: EncodingChoice[] }
  | { kind: 'date_order'; row: number; value: string; dates: Partial<Record<DateOrder, string>> }
  | { kind: 'missing_columns'; fields: ColumnField[] };

export interface LogFile {
  format: LogFormat;
  /** Oldest first. Empty while `question` is open. */
  dives: ImportedDive[];
  /** The problems that belong to no dive. */
  problems: LogProblem[];
  columns?: CsvColumn[];
  /** What a CSV was decoded as, unless it is ASCII or UTF-16. */
  encoding?: Encoding;
  question?: CsvQuestion;
}

/** A file that is read in ranges, so that a large XML log is never in memory as a whole. */
export interface ByteSource {
  byteCount: number;
  readBytes(start: number, end: number): Promise<Uint8Array>;
}

/** Called between slices of work. The caller can yield to the UI here, or throw to cancel. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export interface CsvOptions {
  /** Replaces detection. A byte order mark still wins. */
  encoding?: Encoding;
  /** Used only if the file does not settle the order. */
  dateOrder?: DateOrder;
  /** Replaces the recognized fields and units, by column index. */
  assignments?: ColumnAssignment[];
  /** For lengths and weights whose unit the file does not show. Defaults to metric. */
  defaultUnits?: UnitSystem;
}

export interface ReadOptions extends CsvOptions {
  onProgress?: ProgressListener;
}
