// npm run -s logbook -- FILE [--date-order dmy|mdy|ymd] [--encoding LABEL]
import {
  DATE_ORDERS,
  type CsvQuestion,
  type LogFile,
  type LogProblem,
} from '@sumbi/core/logFiles/logFile';
import { describeEncodingChoices, ENCODINGS, findEncoding } from '@sumbi/core/text/encodings';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readLogPath, type LogPathResult } from './readLogPath';

const USAGE = `Usage: npm run -s logbook -- FILE [--date-order ${DATE_ORDERS.join('|')}] [--encoding ${ENCODINGS.join('|')}]`;

function describeProblem({ code, row, field, value }: LogProblem): string {
  const messages = {
    unreadable_value: `${field} "${value}" cannot be read`,
    missing_value: `${field} is missing`,
    inherited_date: `date is missing and was taken from the row above (${value})`,
    ambiguous_time: `${field} "${value}" has no AM or PM and was read as a 24-hour time`,
    assumed_unit: `${field} states no unit and was read as ${value}`,
    skipped_row: `"${value}" is not a dive and was skipped`,
    misaligned_row: `"${value}" is truncated or has more cells than the header, and was skipped`,
    skipped_samples: `${value} profile samples are unreadable or over the limit, and were skipped`,
    extra_computers: 'The dive has several computers; the profile is from the first',
    planned_dive: 'The dive is a plan, not a record',
    utc_time: 'The file has no UTC offset, so the entry time is in UTC',
    not_a_dive: 'The FIT file has no diving activity',
    no_dives: 'The file has no dives',
  };
  return `${row ? `Row ${row}: ` : ''}${messages[code]}.`;
}

function describeQuestion(question: CsvQuestion, { columns = [] }: LogFile): string {
  if (question.kind === 'encoding') return describeEncodingChoices(question.choices);
  if (question.kind === 'missing_columns') {
    const headers = columns.map(({ header }) => header).join(', ');
    return `The CSV has no recognized column for ${question.fields.join(', ')}. Its headers are: ${headers}.`;
  }
  const options = Object.entries(question.dates).map(([order, date]) => `${order} (${date})`);
  return `Row ${question.row}: the day and month order of the date "${question.value}" is ambiguous. Pass --date-order ${options.join(' or ')}.`;
}

function formatLogFile({ dives, problems, encoding, encodingChoices }: LogPathResult): string {
  const encodingProblem = encodingChoices && {
    code: 'assumed_encoding',
    value: encoding,
    message: `The text was read as ${encoding}. ${describeEncodingChoices(encodingChoices)}`,
  };
  const diveProblems = dives.flatMap((dive, diveIndex) =>
    dive.problems.map((problem) => ({ ...problem, diveIndex })),
  );
  const describedProblems = [...problems, ...diveProblems].map((problem) => ({
    ...problem,
    message: describeProblem(problem),
  }));
  const output = {
    dives: dives.map(({ diveNo, fields, profile }) => ({
      diveNo,
      ...fields,
      sampleCount: profile?.timeSec.length ?? 0,
    })),
    problems: encodingProblem ? [encodingProblem, ...describedProblems] : describedProblems,
  };
  return JSON.stringify(output, null, 2);
}

async function printLogbook(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' }, encoding: { type: 'string' } },
  });
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  const encoding = findEncoding(values.encoding);
  const hasValidOptions =
    dateOrder === values['date-order'] && encoding === values.encoding?.toLowerCase();
  const [path, ...otherPaths] = positionals;
  if (!path || otherPaths.length > 0 || !hasValidOptions) throw new Error(USAGE);
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const logFile = await readLogPath(resolve(process.env.INIT_CWD ?? '', path), {
    dateOrder,
    encoding,
  });
  if (logFile.question) throw new Error(describeQuestion(logFile.question, logFile));
  if (logFile.encoding && logFile.encoding !== 'utf-8') {
    console.error(`The file was decoded as ${logFile.encoding}.`);
  }
  console.log(formatLogFile(logFile));
}

printLogbook().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
