// tsx dev/tools/verifyLogFiles.ts DIRECTORY
// Compares the importer's reading of real files with DIRECTORY/expected.json, then exports their
// dives as UDDF and validates it against DIRECTORY/schema/uddf_3.2.3.xsd with xmllint.
import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import type { ImportedDive } from '@sumbi/core/logFiles/logFile';
import { writeUddf } from '@sumbi/core/logFiles/writers/writeUddf';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createExportedLog } from './createExportedLog';
import { readLogPath } from './readLogPath';

type Value = string | number | null;

interface Expectation {
  [name: string]: unknown;
  first: Record<string, Value> | null;
  /** The accepted values of each name that has several. */
  ambiguous?: Record<string, Value[]>;
}

const TOLERANCES: Record<string, number> = {
  'first.durationSec': 1,
  'first.maxDepthM': 0.05,
  'first.waterTempC': 0.1,
  deepestM: 0.05,
  totalDurationSec: 1,
};
// It sets every field, which no real file does.
const BACKUP_FIXTURE = new URL('../../core/src/logFiles/fixtures/backup-v1.json', import.meta.url);

function isWithinLimits({ fields }: ImportedDive): boolean {
  return diveFieldsSchema.safeParse(fields).success;
}

function summarizeDives(dives: ImportedDive[]): Record<string, Value> {
  const [first] = dives;
  const depths = dives.flatMap(({ fields }) => fields.maxDepthM ?? []);
  return {
    dives: dives.length,
    deepestM: depths.length > 0 ? Math.max(...depths) : null,
    totalDurationSec: dives.reduce((sum, { fields }) => sum + (fields.durationSec ?? 0), 0),
    outOfLimits: dives.filter((dive) => !isWithinLimits(dive)).length,
    ...(first && {
      'first.date': first.fields.date,
      'first.entryTime': first.fields.entryTime,
      'first.durationSec': first.fields.durationSec,
      'first.maxDepthM': first.fields.maxDepthM,
      'first.waterTempC': first.fields.waterTempC,
      'first.place': first.fields.placeName,
      'first.samples': first.profile?.timeSec.length ?? 0,
    }),
  };
}

function listExpectedValues(expectation: Expectation, name: string): unknown[] {
  // The log rounds a duration to whole minutes before it applies the limits.
  if (name === 'outOfLimits' && 'outOfLimitsIfMinutesRounded' in expectation) {
    return [expectation.outOfLimitsIfMinutesRounded];
  }
  const [group = '', member] = name.split('.');
  return (
    expectation.ambiguous?.[name] ?? [member ? expectation.first?.[member] : expectation[group]]
  );
}

function listMismatches(dives: ImportedDive[], expectation: Expectation): string[] {
  return Object.entries(summarizeDives(dives)).flatMap(([name, actual]) => {
    const expectedValues = listExpectedValues(expectation, name);
    const isMatch = expectedValues.some((expected) =>
      typeof expected === 'number' && typeof actual === 'number'
        ? Math.abs(expected - actual) <= (TOLERANCES[name] ?? 0)
        : expected === actual,
    );
    return isMatch
      ? []
      : `${name} is ${actual}, expected ${expectedValues.map(String).join(' or ')}`;
  });
}

async function listSchemaErrors(dives: ImportedDive[], schemaPath: string): Promise<string[]> {
  const input = (await writeUddf(createExportedLog(dives.filter(isWithinLimits)))).join('');
  const result = spawnSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, '-'], {
    input,
    encoding: 'utf8',
  });
  if (result.error) throw result.error;
  return result.status === 0 ? [] : result.stderr.split('\n').slice(0, 5);
}

function reportResult(name: string, failures: string[]): void {
  console.log([`${failures.length === 0 ? 'ok  ' : 'FAIL'} ${name}`, ...failures].join('\n     '));
  if (failures.length > 0) process.exitCode = 1;
}

async function verifyLogFiles(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: tsx dev/tools/verifyLogFiles.ts DIRECTORY');
  const schemaPath = join(directory, 'schema/uddf_3.2.3.xsd');
  const expectations: Record<string, Expectation> = JSON.parse(
    readFileSync(join(directory, 'expected.json'), 'utf8'),
  );
  for (const [name, expectation] of Object.entries(expectations)) {
    try {
      // expected.json reads a date as month first where its file does not settle the order.
      const { dives } = await readLogPath(join(directory, name), { dateOrder: 'mdy' });
      const schemaErrors = await listSchemaErrors(dives, schemaPath);
      reportResult(name, [...listMismatches(dives, expectation), ...schemaErrors]);
    } catch (error) {
      reportResult(name, [String(error)]);
    }
  }
  const { dives } = await readLogPath(fileURLToPath(BACKUP_FIXTURE));
  reportResult('UDDF export of every field', await listSchemaErrors(dives, schemaPath));
}

verifyLogFiles(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
