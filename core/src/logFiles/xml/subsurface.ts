import { decodeHTML } from 'entities/decode';
import type { DiveFields, Tank } from '../../dives/dive';
import { roundToDigits } from '../../text/decimal';
import { createImportedDive } from '../importedDive';
import { assertDiveCount } from '../limits';
import type { ImportedDive, LogProblem, ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import { getLowestTemperature, type PressureRange } from '../profileBuilder';
import { mapInSlices } from '../slices';
import { parseClockTime } from '../values/clockTime';
import { parseUnambiguousDate } from '../values/dates';
import { parseDuration, parseNumber, parseQuantity } from '../values/measurement';
import { parsePosition } from '../values/position';
import { splitList } from '../values/text';
import { createValueReader, type ValueReader } from '../values/valueReader';
import { findElement, findElements, findText, getAttribute, type XmlElement } from './xmlElement';

const PLANNED_MODEL = 'planned dive';
const MANUAL_MODEL = 'manually added dive';

/** Subsurface rates comfort, so five stars is no current. */
const CURRENTS_BY_STARS: DiveFields['current'][] = [
  null,
  'strong',
  'strong',
  'moderate',
  'light',
  'none',
];

const parseLength = (text: string): number | undefined => parseQuantity(text, 'length');
const parsePressure = (text: string): number | undefined => parseQuantity(text, 'pressure');
const parsePercent = (text: string): number | undefined => parseNumber(text.replace('%', ''));

/** Without a mapping, a sensor has the index of its cylinder. */
function findSampledPressures(
  recorder: XmlElement,
  cylinderIndex: number,
): PressureRange | undefined {
  const mappings = findElements(recorder, 'tanksensormapping').map(({ attributes }) => attributes);
  const sensorId =
    mappings.length === 0
      ? String(cylinderIndex)
      : mappings.find(({ cylinderindex }) => Number(cylinderindex) === cylinderIndex)?.sensorid;
  return sensorId ? recorder.samples?.pressuresBySensorId.get(sensorId) : undefined;
}

function readTanks(dive: XmlElement, recorders: XmlElement[], readValue: ValueReader): Tank[] {
  return findElements(dive, 'cylinder').flatMap(({ attributes }, index) => {
    const sampled = recorders
      .map((recorder) => findSampledPressures(recorder, index))
      .find(Boolean);
    if (Object.keys(attributes).length === 0 && !sampled) return [];
    // The format omits the gas if it is air, and the pressures that the samples already hold.
    return {
      sizeL: readValue('tankSize', attributes.size, (text) => parseQuantity(text, 'volume')),
      o2Percent: readValue('o2', attributes.o2, parsePercent) ?? 21,
      hePercent: readValue('he', attributes.he, parsePercent),
      startBar:
        readValue('startPressure', attributes.start, parsePressure) ?? sampled?.startBar ?? null,
      endBar: readValue('endPressure', attributes.end, parsePressure) ?? sampled?.endBar ?? null,
    };
  });
}

function readWeight(dive: XmlElement, readValue: ValueReader): number | null {
  const weights = findElements(dive, 'weightsystem').flatMap(
    ({ attributes }) =>
      readValue('weight', attributes.weight, (text) => parseQuantity(text, 'weight')) ?? [],
  );
  const totalKg = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.length > 0 ? roundToDigits(totalKg, 3) : null;
}

/** The planner writes its notes as HTML. Subsurface itself recognizes them by these two tags. */
function convertNotesToText(notes = ''): string {
  if (!/<(div|table)\b/.test(notes)) return notes;
  const text = notes
    .replace(/<(br ?\/?|\/div|\/tr)>\n?/g, '\n')
    .replace(/<\/td>/g, ' ')
    .replace(/<[^<>]*>/g, '');
  return decodeHTML(text).replace(/\n{3,}/g, '\n\n');
}

function readDive(
  dive: XmlElement,
  tripName: string | undefined,
  sitesById: Map<string | undefined, XmlElement>,
): ImportedDive {
  const problems: LogProblem[] = [];
  const readValue = createValueReader(problems);
  const { attributes } = dive;
  const computers = findElements(dive, 'divecomputer');
  // Version 1 keeps the measurements in the dive itself.
  const recorders = [...computers, dive];
  const findRecorded = (elementName: string, attributeName: string): string | undefined =>
    recorders
      .map((recorder) => getAttribute(findElement(recorder, elementName), attributeName))
      .find(Boolean);
  const readTemperature = (elementName: string): number | null =>
    readValue('waterTemp', findRecorded(elementName, 'water'), (text) =>
      parseQuantity(text, 'temperature'),
    );

  const [recorder, ...otherRecorders] = recorders.filter(({ samples }) => samples);
  const profile = recorder?.samples?.buildProfile(problems) ?? null;
  const model = getAttribute(recorder ?? computers[0], 'model');
  if (otherRecorders.length > 0) problems.push({ code: 'extra_computers' });
  if (model === PLANNED_MODEL) problems.push({ code: 'planned_dive' });

  const site = sitesById.get(getAttribute(dive, 'divesiteid')) ?? findElement(dive, 'location');
  const start = readValue('date', attributes.date, parseUnambiguousDate);
  const values = {
    date: start?.date,
    ...(readValue('entryTime', attributes.time, parseClockTime) ?? start?.time),
    ...readValue('position', getAttribute(site, 'gps') ?? findText(dive, 'gps'), parsePosition),
    durationSec: readValue('duration', attributes.duration, parseDuration),
    maxDepthM: readValue('maxDepth', findRecorded('depth', 'max'), parseLength),
    avgDepthM: readValue('avgDepth', findRecorded('depth', 'mean'), parseLength),
    // <divetemperature> is the diver's correction of the computer.
    waterTempC:
      readTemperature('divetemperature') ??
      getLowestTemperature(readTemperature('temperature'), profile),
    placeName: getAttribute(site, 'name') ?? site?.text,
    buddyNames: ['buddy', 'divemaster', 'diveguide'].flatMap((name) =>
      splitList(findText(dive, name)),
    ),
    tanks: readTanks(dive, recorders, readValue),
    weightKg: readWeight(dive, readValue),
    suit: findText(dive, 'suit'),
    diveType: getAttribute(computers[0], 'dctype') === 'Freedive' ? ('freedive' as const) : null,
    current: CURRENTS_BY_STARS[Number(attributes.current)],
    tags: splitList(getAttribute(dive, 'tags')),
    rating: readValue('rating', attributes.rating, parseNumber),
    tripName,
    notes: convertNotesToText(findText(dive, 'notes')),
    importedNo: readValue('diveNo', attributes.number, parseNumber),
    computerModel: model === PLANNED_MODEL || model === MANUAL_MODEL ? null : model,
  };
  return createImportedDive(values, profile, problems);
}

/** The log tells trips apart by name, so each of several trips to one location gets its date. */
function buildTripNames(trips: XmlElement[]): Map<XmlElement | undefined, string | undefined> {
  const tripCounts = new Map<string | undefined, number>();
  for (const trip of trips) {
    const location = getAttribute(trip, 'location');
    tripCounts.set(location, (tripCounts.get(location) ?? 0) + 1);
  }
  return new Map(
    trips.map((trip) => {
      const [location, date] = [getAttribute(trip, 'location'), getAttribute(trip, 'date')];
      const needsDate = location && date && tripCounts.get(location)! > 1;
      return [trip, needsDate ? `${location} (${date})` : location];
    }),
  );
}

/** Reads versions 1 to 3 of Subsurface's own format. */
export async function readSubsurfaceDives(
  root: XmlElement,
  onProgress: ProgressListener,
): Promise<ImportedDive[]> {
  const entries = (root.name === 'dives' ? [root] : findElements(root, 'dives'))
    .flatMap(({ children }) => children)
    .flatMap((child): { dive: XmlElement; trip?: XmlElement }[] =>
      child.name === 'dive'
        ? [{ dive: child }]
        : findElements(child, 'dive').map((dive) => ({ dive, trip: child })),
    );
  assertDiveCount(entries.length);
  // MacDive and others use the same root names, but give the date as an element.
  const isSubsurface =
    /subsurface/i.test(root.attributes.program ?? '') ||
    entries.some(({ dive }) => dive.attributes.date);
  if (!isSubsurface) throw new LogFileError('foreign_format', `XML <${root.name}>`);
  const sites = findElements(root, 'divesites', 'site').filter((site) => site.attributes.uuid);
  const sitesById = new Map(sites.map((site) => [getAttribute(site, 'uuid'), site]));
  const tripNames = buildTripNames([...new Set(entries.flatMap(({ trip }) => trip ?? []))]);
  return mapInSlices(
    entries,
    ({ dive, trip }) => readDive(dive, tripNames.get(trip), sitesById),
    onProgress,
  );
}
