import { escapeUTF8 } from 'entities/escape';
import { BYTE_ORDER_MARK, writeCsvRow } from '../text/csv';

type ManifestRow = (string | number)[];

/** A day's guest list, already in the operator's language. */
export interface Manifest {
  languageTag: string;
  title: string;
  subtitle: string;
  headers: string[];
  rows: ManifestRow[];
}

const PRINT_STYLES = `
  @page { size: landscape; margin: 12mm; }
  body { font: 10pt/1.35 system-ui, sans-serif; }
  h1 { font-size: 16pt; margin: 0; }
  table { border-collapse: collapse; width: 100%; }
  tr { break-inside: avoid; }
  th, td { border: 0.5pt solid gray; padding: 4pt 6pt; text-align: left; vertical-align: top; }
  td { white-space: pre-line; overflow-wrap: break-word; max-width: 70mm; }
  td:first-child { white-space: nowrap; }`;

export function writeManifestCsv({ headers, rows }: Manifest): string {
  return BYTE_ORDER_MARK + [headers, ...rows].map(writeCsvRow).join('');
}

function writeTableRow(cellTag: 'th' | 'td', row: ManifestRow): string {
  const cells = row.map((cell) => `<${cellTag}>${escapeUTF8(String(cell))}</${cellTag}>`);
  return `<tr>${cells.join('')}</tr>`;
}

export function writeManifestHtml({
  languageTag,
  title,
  subtitle,
  headers,
  rows,
}: Manifest): string {
  return `<!doctype html>
<html lang="${languageTag}">
<head><meta charset="utf-8"><title>${escapeUTF8(title)}</title><style>${PRINT_STYLES}</style></head>
<body>
<h1>${escapeUTF8(title)}</h1>
<p>${escapeUTF8(subtitle)}</p>
<table>
<thead>${writeTableRow('th', headers)}</thead>
<tbody>${rows.map((row) => writeTableRow('td', row)).join('\n')}</tbody>
</table>
</body>
</html>`;
}
