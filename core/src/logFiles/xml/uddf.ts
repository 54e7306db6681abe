import type { Tank } from '../../dives/dive';
import type { DiveProfile } from '../../dives/profile';
import { roundToDigits } from '../../text/decimal';
import { BLANK_TANK, createImportedDive, type StatedValues } from '../importedDive';
import { assertDiveCount } from '../limits';
import type { ImportedDive, LogProblem, ProgressListener } from '../logFile';
import { getLowestTemperature } from '../profileBuilder';
import { mapInSlices } from '../slices';
import { parseUnambiguousDate } from '../values/dates';
import { convertToPercent, findCurrent, findDiveType } from '../values/keywords';
import { parseDuration, parseMeasurement, parseNumber, parseQuantity } from '../values/measurement';
import { parseCoordinate } from '../values/position';
import { convertToBaseUnit, type Dimension } from '../values/units';
import { createValueReader, type ValueReader } from '../values/valueReader';
import { applyShearwaterValues } from './shearwater';
import { applySubmersionValues } from './submersion';
import {
  convertUddfPressure,
  convertUddfTemperature,
  LITERS_PER_CUBIC_METER,
  RATING_POINTS_PER_STAR,
  UNTIMED_ID_SUFFIX,
} from './uddfConventions';
import { UddfLinks } from './uddfLinks';
import { findElement, findElements, findText, getAttribute, type XmlElement } from './xmlElement';

const MAX_TANK_CUBIC_METERS = 0.1;

/** Returns a parser for a number in UDDF's unit, which also takes a value that names its own. */
function createSiParser(
  dimension: Dimension,
  convert: (value: number) => number,
): (text: string) => number | undefined {
  return (text) => {
    const value = parseNumber(text);
    if (value !== undefined) return roundToDigits(convert(value), 5);
    const measurement = parseMeasurement(text, dimension);
    return measurement?.unit ? convertToBaseUnit(measurement.value, measurement.unit) : undefined;
  };
}

const parseLength = (text: string): number | undefined => parseQuantity(text, 'length');
const parseTemperature = createSiParser('temperature', (value) =>
  roundToDigits(convertUddfTemperature(value), 2),
);
const parsePressure = createSiParser('pressure', convertUddfPressure);
// Some exporters write litres.
const parseVolume = createSiParser('volume', (value) =>
  value <= MAX_TANK_CUBIC_METERS ? value * LITERS_PER_CUBIC_METER : value,
);

function findByName(elements: XmlElement[], name: string): XmlElement | undefined {
  return elements.find((element) => element.name === name);
}

/** Version 2 spells the date out in elements. Subsurface has written midnight as "2002-06-18T". */
function findDateTimeText(facts: XmlElement): string | undefined {
  const year = findText(facts, 'date', 'year');
  if (!year) return findText(facts, 'datetime')?.replace(/T$/, 'T00:00');
  const date = [year, findText(facts, 'date', 'month'), findText(facts, 'date', 'day')].join('-');
  const hour = findText(facts, 'time', 'hour');
  return hour ? `${date} ${hour}:${findText(facts, 'time', 'minute')}` : date;
}

function readGas(
  targets: XmlElement[],
  readValue: ValueReader,
): Pick<Tank, 'o2Percent' | 'hePercent'> {
  const readShare = (gas: 'o2' | 'he'): number =>
    convertToPercent(readValue(gas, findText(findByName(targets, 'mix'), gas), parseNumber) ?? 0);
  return { o2Percent: readShare('o2'), hePercent: readShare('he') };
}

function readTank(tank: XmlElement, links: UddfLinks, readValue: ValueReader): Tank {
  const targets = links.resolveLinks(findElements(tank, 'link'));
  const volume =
    findText(tank, 'tankvolume') ?? findText(findByName(targets, 'tank'), 'tankvolume');
  return {
    sizeL: readValue('tankSize', volume, parseVolume),
    ...readGas(targets, readValue),
    startBar: readValue('startPressure', findText(tank, 'tankpressurebegin'), parsePressure),
    endBar: readValue('endPressure', findText(tank, 'tankpressureend'), parsePressure),
  };
}

/** Shearwater and Diving Log name the gases, and Diving Log the pressures, only in waypoints. */
function readTanks(
  facts: XmlElement,
  profile: DiveProfile | null,
  links: UddfLinks,
  readValue: ValueReader,
): Tank[] {
  const tanks = findElements(facts, 'tankdata').map((tank) => readTank(tank, links, readValue));
  const firstTank = (tanks[0] ??= { ...BLANK_TANK });
  for (const gasSwitch of findElements(facts, 'samples', 'switchmix')) {
    const gas = readGas(links.resolveLinks([gasSwitch]), readValue);
    const isListed = tanks.some(
      ({ o2Percent, hePercent }) => o2Percent === gas.o2Percent && hePercent === gas.hePercent,
    );
    if (isListed) continue;
    if (firstTank.o2Percent) tanks.push({ ...BLANK_TANK, ...gas });
    else Object.assign(firstTank, gas);
  }
  if (tanks.length === 1 && !firstTank.startBar && !firstTank.endBar && profile?.pressureBar) {
    const pressures = profile.pressureBar.filter((pressure) => pressure !== null);
    firstTank.startBar = pressures[0]!;
    firstTank.endBar = pressures.at(-1)!;
  }
  return tanks;
}

function readSite(site: XmlElement | undefined, readValue: ValueReader): StatedValues {
  const names = [findText(site, 'name'), findText(site, 'geography', 'location')];
  return {
    // Oceanic+ names a site by its machine id.
    placeName: names.find((name) => name && !/^site_[0-9a-f]{16,}$/.test(name)),
    lat: readValue('lat', findText(site, 'geography', 'latitude'), parseCoordinate),
    lng: readValue('lng', findText(site, 'geography', 'longitude'), parseCoordinate),
  };
}

function readEquipment(facts: XmlElement, links: UddfLinks, readValue: ValueReader): StatedValues {
  const items = links
    .resolveLinks(findElements(facts, 'equipmentused', 'link'))
    .filter(({ name }) => !['tank', 'mix', 'site', 'buddy'].includes(name));
  const suit = findByName(items, 'suit');
  const computer = findByName(items, 'divecomputer');
  const lead = findText(facts, 'equipmentused', 'leadquantity');
  return {
    suit: findText(suit, 'name'),
    computerModel: findText(computer, 'model') ?? findText(computer, 'name'),
    equipment: items
      .filter((item) => item !== suit && item !== computer)
      .flatMap((item) => findText(item, 'name') ?? []),
    weightKg: readValue('weight', lead, (text) => parseQuantity(text, 'weight')) || null,
  };
}

function getPersonName(person: XmlElement): string {
  return ['firstname', 'middlename', 'lastname']
    .flatMap((part) => findText(person, 'personal', part) ?? [])
    .join(' ');
}

function readNotes(facts: XmlElement): string | undefined {
  const paragraphs = findElements(facts, 'notes', 'para').map(({ text }) => text.trim());
  return paragraphs.join('\n') || findText(facts, 'notes');
}

function readDive(dive: XmlElement, links: UddfLinks, generatorName: string): ImportedDive | null {
  // Exporters disagree on which section holds a value, and version 2 has no sections.
  const children = dive.children.flatMap((child) =>
    child.name.startsWith('information') ? child.children : child,
  );
  const facts = { ...dive, children };
  const problems: LogProblem[] = [];
  const readValue = createValueReader(problems);
  const profile = findElement(facts, 'samples')?.samples?.buildProfile(problems) ?? null;
  const dateTime = findDateTimeText(facts);
  const depth = findText(facts, 'greatestdepth');
  // AP DiveSight writes an empty "previous_dive" to carry a surface interval.
  if (!dateTime && !depth && !profile) return null;

  const start = readValue('date', dateTime, parseUnambiguousDate);
  const isUntimed = getAttribute(dive, 'id')?.endsWith(UNTIMED_ID_SUFFIX);
  const targets = links.resolveLinks(findElements(facts, 'link'));
  const statedTempC = readValue(
    'waterTemp',
    findText(facts, 'lowesttemperature'),
    parseTemperature,
  );
  const rating = readValue('rating', findText(facts, 'rating', 'ratingvalue'), parseNumber);
  let values: StatedValues = {
    ...readSite(findByName(targets, 'site'), readValue),
    ...readEquipment(facts, links, readValue),
    date: start?.date,
    entryTime: isUntimed ? null : start?.time?.entryTime,
    utcOffsetMin: start?.time?.utcOffsetMin,
    durationSec: readValue(
      'duration',
      findText(facts, 'diveduration'),
      (text) => parseNumber(text) ?? parseDuration(text),
    ),
    maxDepthM: readValue('maxDepth', depth, parseLength),
    avgDepthM: readValue('avgDepth', findText(facts, 'averagedepth'), parseLength),
    waterTempC: getLowestTemperature(Number.isNaN(statedTempC) ? null : statedTempC, profile),
    visibilityM: readValue('visibility', findText(facts, 'visibility'), parseLength) || null,
    buddyNames: [...targets, ...children].filter(({ name }) => name === 'buddy').map(getPersonName),
    tanks: readTanks(facts, profile, links, readValue),
    diveType: [
      getAttribute(findElement(facts, 'samples', 'divemode'), 'type'),
      findText(facts, 'purpose'),
      findText(facts, 'platform'),
    ]
      .map((keyword) => findDiveType(keyword ?? ''))
      .find(Boolean),
    current: readValue('current', findText(facts, 'current'), findCurrent),
    rating: rating && Math.ceil(rating / RATING_POINTS_PER_STAR),
    tripName: findText(links.findTrip(dive), 'name'),
    resortName: findText(findByName(targets, 'divebase'), 'name'),
    notes: readNotes(facts),
    importedNo: readValue('diveNo', findText(facts, 'divenumber'), parseNumber),
  };
  if (findText(facts, 'isplanned') === 'true') problems.push({ code: 'planned_dive' });
  if (/^submersion/i.test(generatorName)) {
    values = applySubmersionValues(values, facts, links, readValue);
  }
  if (/^shearwater/i.test(generatorName)) values = applyShearwaterValues(values);
  return createImportedDive(values, profile, problems);
}

/** Reads UDDF 2 and 3. Few real files pass the schema, so it is not required. */
export async function readUddfDives(
  root: XmlElement,
  onProgress: ProgressListener,
): Promise<ImportedDive[]> {
  const elements = [
    ...findElements(root, 'profiledata', 'repetitiongroup', 'dive'),
    ...findElements(root, 'profiledata', 'dive'),
  ];
  assertDiveCount(elements.length);
  const links = new UddfLinks(root);
  const generatorName = findText(root, 'generator', 'name') ?? '';
  const dives = await mapInSlices(
    elements,
    (dive) => readDive(dive, links, generatorName),
    onProgress,
  );
  return dives.filter((dive) => dive !== null);
}
