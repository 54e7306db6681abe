import type { LogFile, ReadOptions } from '@sumbi/core/logFiles/logFile';
import { readLogFile } from '@sumbi/core/logFiles/readLogFile';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Page } from 'playwright-core';
import { chooseFiles } from './controls';

export function getLogFixturePath(name: string): string {
  return fileURLToPath(new URL(`../../core/src/logFiles/fixtures/${name}`, import.meta.url));
}

export function readLogFixture(name: string): string {
  return readFileSync(getLogFixturePath(name), 'utf8');
}

export function readLogContent(
  content: string | Uint8Array,
  options?: ReadOptions,
): Promise<LogFile> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const readBytes = async (start: number, end: number): Promise<Uint8Array> =>
    bytes.subarray(start, end);
  return readLogFile({ byteCount: bytes.length, readBytes }, options);
}

const FIT_FIELD_SIZES = { Uint8: 1, Sint8: 1, Uint16: 2, Uint32: 4, Sint32: 4 };

function createField(
  number: number,
  type: keyof typeof FIT_FIELD_SIZES,
  value: number,
): FitEncoderField {
  return { number, size: FIT_FIELD_SIZES[type], baseType: FitBaseType[type], value };
}

/** An activity that starts on 2024-03-14 at 20:30 UTC, which is the 15th at 09:30 in UTC+13. */
export function createFitFile({
  sport = 53,
  hasSummary = true,
  manufacturer = 23,
  product = 0,
} = {}): Uint8Array {
  const start = FitEncoder.toFitTimestamp(new Date('2024-03-14T20:30:00Z'));
  const encoder = new FitEncoder()
    .writeMessage(0, [createField(1, 'Uint16', manufacturer), createField(2, 'Uint16', product)])
    .writeMessage(34, [
      createField(253, 'Uint32', start),
      createField(5, 'Uint32', start + 13 * 3600),
    ])
    .writeMessage(18, [
      createField(2, 'Uint32', start),
      createField(3, 'Sint32', -(2 ** 29)),
      createField(4, 'Sint32', 2 ** 30),
      createField(5, 'Uint8', sport),
      createField(7, 'Uint32', 3_000_000),
      createField(141, 'Uint32', 0xffffffff),
    ])
    .writeMessage(259, [createField(1, 'Uint8', 32), createField(2, 'Uint8', 1)])
    .writeMessage(259, [createField(1, 'Uint8', 50), createField(2, 'Uint8', 0)]);
  const summaries = [
    { referenceMessage: 19, bottomTimeMs: 60_000 },
    { referenceMessage: 18, bottomTimeMs: 2_640_000 },
  ];
  for (const { referenceMessage, bottomTimeMs } of hasSummary ? summaries : []) {
    encoder.writeMessage(268, [
      createField(0, 'Uint16', referenceMessage),
      createField(3, 'Uint32', 21_400),
      createField(11, 'Uint32', bottomTimeMs),
    ]);
  }
  const records = [
    { timeSec: 0, depthMm: 1200, tempC: 31 },
    { timeSec: 600, depthMm: 21_000, tempC: 14 },
    { timeSec: 2700, depthMm: 100, tempC: 16 },
    { timeSec: 3000, depthMm: 0, tempC: 19 },
  ];
  for (const { timeSec, depthMm, tempC } of records) {
    encoder.writeMessage(20, [
      createField(253, 'Uint32', start + timeSec),
      createField(92, 'Uint32', depthMm),
      createField(13, 'Sint8', tempC),
    ]);
  }
  return encoder.close();
}

/** Presses the button that opens the file picker, and picks the named fixtures. */
export async function chooseLogFiles(
  page: Page,
  buttonName: string,
  names: string[],
): Promise<void> {
  await chooseFiles(page, buttonName, names.map(getLogFixturePath));
}
