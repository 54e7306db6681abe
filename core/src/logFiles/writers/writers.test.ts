import { createExportedLog } from '@sumbi/dev/tools/createExportedLog';
import { readLogContent, readLogFixture } from '@sumbi/test/support/logFileFixtures';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { writeBackup } from '../backup';
import { writeCsv } from './writeCsv';
import { writePrintHtml } from './writePrintHtml';
import { writeUddf } from './writeUddf';

const BACKUP_V1 = readLogFixture('backup-v1.json');
const { dives } = await readLogContent(BACKUP_V1);
const log = createExportedLog(dives);
const PLAIN_FIELDS = { date: '2024-03-15', bottomMin: 45, maxDepthM: 18 };

function listContent(importedDives) {
  return importedDives.map(({ fields, profile }) => ({ fields, profile }));
}

describe('backup', () => {
  test('version 1 opens with everything that it holds', () => {
    expect(listContent(dives)).toMatchObject(listContent(JSON.parse(BACKUP_V1).dives));
  });

  test('a round trip loses nothing', async () => {
    const restored = await readLogContent((await writeBackup(log)).join(''));
    expect(listContent(restored.dives)).toEqual(listContent(dives));
  });
});

describe('UDDF', () => {
  test('a round trip keeps every field that the format has a place for', async () => {
    const restored = await readLogContent((await writeUddf(log)).join(''));
    const lostFields = { siteId: null, buddyUserId: null, resortId: null, tags: [] };
    expect(listContent(restored.dives)).toEqual(
      dives.map(({ fields, profile }, index) => ({
        fields: {
          ...fields,
          ...lostFields,
          durationSec: fields.durationSec ?? fields.bottomMin * 60,
          importedNo: index + 1,
          sequenceNo: index,
        },
        profile,
      })),
    );
  });

  test('characters that XML forbids are left out', async () => {
    const parts = await writeUddf(
      createExportedLog([{ fields: { ...PLAIN_FIELDS, notes: 'a\x1bb' } }]),
    );
    expect(parts.join('')).toContain('<para>ab</para>');
  });
});

describe('CSV', () => {
  const format = {
    units: 'metric',
    getFieldLabel: String,
    getDiveTypeLabel: String,
    getCurrentLabel: String,
  };

  test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '＝1+1', '=1\n+1'])(
    '%j stays text in a spreadsheet and on import',
    async (notes) => {
      const csv = await writeCsv(
        createExportedLog([{ fields: { ...PLAIN_FIELDS, notes } }]),
        format,
      );
      expect(Papa.parse(csv, { header: true }).data[0].notes).toBe(`'${notes}`);
      expect((await readLogContent(csv)).dives[0].fields.notes).toBe(notes);
    },
  );

  test('a negative temperature stays a number', async () => {
    expect(await writeCsv(log, format)).toContain(',-1.5,');
  });
});

describe('printable logbook', () => {
  const markup = '<img src=x>';
  const texts = {
    languageTag: 'en',
    title: 'Dive logbook',
    subtitle: markup,
    totals: [],
    signatureLabel: 'Signature',
    describeDive: () => ({ title: markup, subtitle: '', figures: [], facts: [['Buddy', markup]] }),
  };

  test("keeps the diver's text as text", async () => {
    const html = await writePrintHtml(
      createExportedLog([{ fields: { ...PLAIN_FIELDS, notes: markup } }]),
      texts,
    );
    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(4);
  });

  test('draws a profile only where samples were recorded', async () => {
    const [, ...articles] = (await writePrintHtml(log, texts)).split('<article>');
    expect(articles.map((article) => article.includes('<svg'))).toEqual([true, false, true]);
  });
});
