import { createExportedLog } from '@sumbi/dev/tools/createExportedLog';
import { createFitFile, readLogContent, readLogFixture } from '@sumbi/test/support/logFileFixtures';
import fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, test, vi } from 'vitest';
import { diveProfileSchema } from '../dives/profile';
import { writeBackup } from './backup';
import { LogFileError } from './logFileError';
import { readLogFile } from './readLogFile';

const SAMPLES = {
  subsurface: Buffer.from(readLogFixture('jeju.ssrf').trim()),
  uddf: Buffer.from(readLogFixture('palau.uddf').trim()),
  backup: Buffer.from(readLogFixture('backup-v1.json').trim()),
  csv: Buffer.from(readLogFixture('sheet.csv')),
  fit: createFitFile(),
};

test.each([
  ['an empty file', '', 'empty_file'],
  ['a workbook', 'PK\x03\x04workbook', 'spreadsheet'],
  ['a PDF', '%PDF-1.7', 'foreign_format'],
  ['prose', 'Dear diary', 'foreign_format'],
  ['other XML', '<gpx><trk/></gpx>', 'foreign_format'],
  ["MacDive's own XML", '<dives><dive><date>2024-03-15</date></dive></dives>', 'foreign_format'],
  ['other JSON', '{"dives":[]}', 'foreign_format'],
  ['a newer backup', '{"format":"sumbi-logbook","version":2,"dives":[]}', 'newer_backup'],
  ['entities', '<!DOCTYPE uddf [<!ENTITY a "aaaa">]><uddf>&a;</uddf>', 'xml_entities'],
  ['deep nesting', `<uddf>${'<a>'.repeat(100)}`, 'too_deep'],
  ['mismatched tags', '<uddf><a></b></uddf>', 'malformed'],
  ['an unclosed quote', 'Date,Depth,Duration,Notes\n2024-03-15,18,45,"Saw a', 'truncated'],
  ['too many rows', `Date,Depth\n${'1,2\n'.repeat(50_001)}`, 'too_many_dives'],
])('names the cause for %s', async (_name, content, code) => {
  await expect(readLogContent(content)).rejects.toMatchObject({ code });
});

test('refuses an oversized file after reading only its start', async () => {
  const readBytes = vi.fn(async () => SAMPLES.csv);
  const reading = readLogFile({ byteCount: 50_000_001, readBytes });
  await expect(reading).rejects.toMatchObject({ code: 'too_large', detail: '50 MB' });
  expect(readBytes).toHaveBeenCalledOnce();
});

test('stops when the progress listener throws', async () => {
  const cancellation = new Error('cancelled');
  const onProgress = () => Promise.reject(cancellation);
  await expect(readLogContent(SAMPLES.uddf, { onProgress })).rejects.toBe(cancellation);
});

test.each([
  ['on one line', (text) => JSON.stringify(JSON.parse(text))],
  ['with CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['in UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
])('reads a backup that was saved again %s', async (_name, saveAgain) => {
  const { dives } = await readLogContent(SAMPLES.subsurface);
  const backup = (await writeBackup(createExportedLog(dives))).join('');
  expect(await readLogContent(saveAgain(backup))).toEqual(await readLogContent(backup));
});

describe.each(Object.entries(SAMPLES))('%s', (format, sample) => {
  test.each(['Asia/Seoul', 'America/Los_Angeles', 'UTC'])(
    'a dive at 09:30 stays at 09:30 on a device in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const { dives } = await readLogContent(sample).finally(() => vi.unstubAllEnvs());
      expect(dives[0].fields.entryTime).toBe('09:30');
    },
  );

  const editArbitrary = fc.record({
    index: fc.nat(sample.length - 1),
    removedCount: fc.nat(3),
    bytes: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('<>"\',;:.-e09\n'))), {
      maxLength: 3,
    }),
  });

  function applyEdits(edits) {
    const values = [...sample];
    for (const { index, removedCount, bytes } of edits) {
      values.splice(index, format === 'fit' ? bytes.length : removedCount, ...bytes);
    }
    const mutated = Buffer.from(values);
    // A correct checksum lets the mutation reach the message decoder.
    if (format === 'fit')
      mutated.writeUInt16LE(FitEncoder.calculateCRC(mutated.subarray(0, -2)), mutated.length - 2);
    return mutated;
  }

  test('a mutated file gives finite values or a named cause', async () => {
    const property = fc.asyncProperty(
      fc.array(editArbitrary, { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const result = await readLogContent(applyEdits(edits)).catch((error) => error);
        if (result instanceof Error) expect(result).toBeInstanceOf(LogFileError);
        for (const { fields, profile } of result.dives ?? []) {
          const numbers = [fields, ...fields.tanks]
            .flatMap(Object.values)
            .filter((value) => typeof value === 'number');
          expect(numbers.every(Number.isFinite)).toBe(true);
          expect(diveProfileSchema.nullable().safeParse(profile).error).toBeUndefined();
        }
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

test.each(['subsurface', 'uddf', 'backup', 'fit'])(
  'a %s file that is cut anywhere is reported as truncated',
  async (format) => {
    const sample = SAMPLES[format];
    for (let length = 60; length < sample.length; length += 7) {
      await expect(
        readLogContent(sample.subarray(0, length)),
        `${length} bytes`,
      ).rejects.toMatchObject({ code: 'truncated' });
    }
  },
);
