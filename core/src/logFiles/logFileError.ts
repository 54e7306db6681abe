const ERROR_MESSAGES = {
  empty_file: 'The file is empty',
  too_large: 'The file exceeds the size limit of its format',
  too_many_dives: 'The file exceeds the limit of dives',
  too_deep: 'The XML exceeds the nesting limit',
  xml_entities: 'The XML declares entities, which are not expanded',
  truncated: 'The file is truncated',
  malformed: 'The file is malformed',
  spreadsheet: 'The file is an Excel workbook or a ZIP archive. Save it as CSV, or extract it',
  foreign_format: 'The file is not Subsurface XML, UDDF, FIT, CSV or a Sumbi backup',
  newer_backup: 'The backup has a version that this release cannot read',
};

export type LogFileErrorCode = keyof typeof ERROR_MESSAGES;

/** The file cannot be read at all. `detail` is a limit, a format name or a position. */
export class LogFileError extends Error {
  constructor(
    readonly code: LogFileErrorCode,
    readonly detail?: string,
  ) {
    super(`${ERROR_MESSAGES[code]}${detail ? ` (${detail})` : ''}.`);
  }
}
