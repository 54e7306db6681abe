import type { DiveProfile } from '../../dives/profile';
import { downsamplePoints, findMaximumPoint, listProfilePoints } from '../../dives/profileAnalysis';
import { mapDivesWithProfiles, type ExportedDive, type ExportedLog } from './writerInput';
import { escapeText, writeElement, writeValue } from './markup';

/** A fact without a value is not printed. */
export type PrintedFact = [label: string, value: string | null];

export interface PrintedDive {
  title: string;
  subtitle: string;
  figures: PrintedFact[];
  facts: PrintedFact[];
}

/** The texts of the printed logbook, in the diver's language and units. */
export interface PrintTexts {
  languageTag: string;
  title: string;
  subtitle: string;
  totals: PrintedFact[];
  signatureLabel: string;
  describeDive(dive: ExportedDive): PrintedDive;
}

const CHART_WIDTH = 240;
const CHART_HEIGHT = 72;
const CHART_BUCKET_COUNT = 60;

// Paper is always light, so these colours do not follow the theme.
const STYLE = `
@page { margin: 14mm }
* { box-sizing: border-box; margin: 0 }
body { font: 9pt/1.4 system-ui, sans-serif; color: #0f172a; overflow-wrap: anywhere }
header { display: flex; flex-wrap: wrap; gap: 4mm; justify-content: space-between; align-items: flex-end; padding-bottom: 4mm; margin-bottom: 5mm; border-bottom: 2px solid #0d5fa8 }
h1 { font-size: 22pt; color: #0d5fa8 }
h2 { font-size: 12pt }
h2 span { color: #0d5fa8; margin-right: 2mm }
dt, .subtitle, .signature { color: #4d5d6b }
article { display: flex; gap: 5mm; break-inside: avoid; border: 1px solid #b9cbdd; border-radius: 4mm; padding: 4mm; margin-bottom: 3.5mm }
section { flex: 1; min-width: 0 }
aside { display: flex; flex-direction: column; width: 32% }
dl { display: flex; flex-wrap: wrap; gap: 0.5mm 5mm; margin-top: 2mm }
.figures dt { font-size: 7.5pt }
.figures dd { font-size: 13pt; font-weight: 700; line-height: 1.2 }
.facts dt, .facts dd { display: inline; margin-right: 1.5mm }
.notes { white-space: pre-wrap; margin-top: 2mm }
svg { width: 100%; overflow: visible; border-top: 1px solid #b9cbdd }
polyline { fill: #e8f4ff; stroke: #0d5fa8; stroke-width: 1.2; stroke-linejoin: round }
.signature { margin-top: auto; padding-top: 9mm; font-size: 7.5pt; border-bottom: 1px solid #b9cbdd }
`;

function writeFacts(className: string, facts: PrintedFact[]): string {
  const entries = facts.map(([label, value]) =>
    value ? writeElement('div', writeValue('dt', label), writeValue('dd', value)) : '',
  );
  return writeElement(`dl class="${className}"`, ...entries);
}

function writeChart(profile: DiveProfile): string {
  const points = downsamplePoints(listProfilePoints(profile, 'depthM'), CHART_BUCKET_COUNT);
  const endSec = points.at(-1)!.timeSec;
  const maxDepthM = findMaximumPoint(points).value;
  if (endSec <= 0 || maxDepthM <= 0) return '';
  const coordinates = points.map(({ timeSec, value }) => {
    const [x, y] = [(timeSec / endSec) * CHART_WIDTH, (value / maxDepthM) * CHART_HEIGHT];
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
  return `<svg viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}"><polyline points="0,0 ${coordinates.join(' ')} ${CHART_WIDTH},0"/></svg>`;
}

function writeDive(dive: ExportedDive, profile: DiveProfile | null, texts: PrintTexts): string {
  const { title, subtitle, figures, facts } = texts.describeDive(dive);
  return writeElement(
    'article',
    writeElement(
      'section',
      writeElement('h2', writeValue('span', `#${dive.diveNo}`), escapeText(title)),
      writeValue('p class="subtitle"', subtitle),
      writeFacts('figures', figures),
      writeFacts('facts', facts),
      writeValue('p class="notes"', dive.fields.notes),
    ),
    writeElement(
      'aside',
      profile ? writeChart(profile) : '',
      writeValue('p class="signature"', texts.signatureLabel),
    ),
  );
}

/** Returns a page for the system's print dialog. It has no scripts and loads nothing. */
export async function writePrintHtml(log: ExportedLog, texts: PrintTexts): Promise<string> {
  const articles = await mapDivesWithProfiles(log, (dive, profile) =>
    writeDive(dive, profile, texts),
  );
  const head = `<meta charset="utf-8">${writeValue('title', texts.title)}<style>${STYLE}</style>`;
  const header = writeElement(
    'header',
    writeElement(
      'div',
      writeValue('h1', texts.title),
      writeValue('p class="subtitle"', texts.subtitle),
    ),
    writeFacts('figures', texts.totals),
  );
  return `<!doctype html><html lang="${texts.languageTag}"><head>${head}</head><body>${header}${articles.join('\n')}</body></html>`;
}
