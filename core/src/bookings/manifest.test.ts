import { describe, expect, test } from 'vitest';
import { writeManifestCsv, writeManifestHtml, type Manifest } from './manifest';

function buildManifest(text: string): Manifest {
  return {
    languageTag: 'ko',
    title: text,
    subtitle: text,
    headers: ['예약자', '인원'],
    rows: [[text, 2]],
  };
}

describe('the manifest', () => {
  test.each(['=1+1', '+82 10 0000', '-1', '@SUM(A1)', '＝1', '=1\n2'])(
    'keeps %j as text in a spreadsheet',
    (text) => {
      expect(writeManifestCsv(buildManifest(text))).toBe(
        `\ufeff"예약자","인원"\r\n"'${text}",2\r\n`,
      );
    },
  );

  test('keeps markup in names as text when printed', () => {
    const html = writeManifestHtml(buildManifest('<img src=x> & co'));

    expect(html).toContain('<td>&lt;img src=x&gt; &amp; co</td>');
    expect(html).not.toContain('<img');
  });
});
