import { listBuddies } from '../../dives/buddies';
import type { DiveFields, Tank } from '../../dives/dive';
import type { DiveProfile } from '../../dives/profile';
import { roundToDigits } from '../../text/decimal';
import { padTwoDigits } from '../values/clockTime';
import { KELVIN_AT_ZERO_CELSIUS, PASCALS_PER_BAR } from '../values/units';
import {
  LITERS_PER_CUBIC_METER,
  RATING_POINTS_PER_STAR,
  UNTIMED_ID_SUFFIX,
} from '../xml/uddfConventions';
import {
  getDurationSec,
  mapDivesWithProfiles,
  type ExportedDive,
  type ExportedLog,
} from './writerInput';
import { escapeText, writeElement, writeValue } from './markup';
import { UddfDefinitions } from './uddfDefinitions';

const CURRENT_NAMES = {
  none: 'no-current',
  light: 'mild-current',
  moderate: 'moderate-current',
  strong: 'hard-current',
};
/** UDDF has no word for the other dive types. A freedive is marked in its first waypoint. */
const DIVE_TYPE_ELEMENTS: Partial<Record<NonNullable<DiveFields['diveType']>, string>> = {
  boat: '<platform>charter-boat</platform>',
  shore: '<platform>beach-shore</platform>',
  training: '<purpose>learning</purpose>',
};
// Readers take exactly 273.15 K for "unknown".
const NEARLY_ZERO_CELSIUS = 0.001;

function convertToKelvin(tempC: number | null = null): number | null {
  if (tempC === null) return null;
  return roundToDigits((tempC || NEARLY_ZERO_CELSIUS) + KELVIN_AT_ZERO_CELSIUS, 3);
}

function convertToPascals(bar: number | null = null): number | null {
  return bar === null ? null : Math.round(bar * PASCALS_PER_BAR);
}

function writeLinks(ids: (string | null)[]): string {
  return ids.map((id) => (id ? `<link ref="${id}"/>` : '')).join('');
}

function formatDateTime({ date, entryTime, utcOffsetMin }: DiveFields): string {
  const wallTime = `${date}T${entryTime ?? '00:00'}:00`;
  if (utcOffsetMin === null) return wallTime;
  const [hours, minutes] = [Math.floor(Math.abs(utcOffsetMin) / 60), Math.abs(utcOffsetMin) % 60];
  return `${wallTime}${utcOffsetMin < 0 ? '-' : '+'}${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
}

function writeBeforeDive({ diveNo, fields }: ExportedDive, definitions: UddfDefinitions): string {
  const { resortName, computerModel, suit, diveType, tripName } = fields;
  const equipmentIds = [
    computerModel && definitions.defineNamed('divecomputer', computerModel),
    suit && definitions.defineNamed('suit', suit),
    ...fields.equipment.map((name) => definitions.defineNamed('variouspieces', name)),
  ];
  return writeElement(
    'informationbeforedive',
    writeLinks([
      definitions.defineSite(fields),
      resortName && definitions.defineNamed('divebase', resortName),
      ...listBuddies(fields).map(({ name }) => name && definitions.defineBuddy(name)),
    ]),
    writeValue('divenumber', diveNo),
    writeValue('datetime', formatDateTime(fields)),
    writeElement(
      'equipmentused',
      writeValue('leadquantity', fields.weightKg),
      writeLinks(equipmentIds),
    ),
    (diveType && DIVE_TYPE_ELEMENTS[diveType]) ?? '',
    tripName ? `<tripmembership ref="${definitions.defineTrip(tripName)}"/>` : '',
  );
}

function writeTank(tank: Tank, definitions: UddfDefinitions): string {
  return writeElement(
    'tankdata',
    writeLinks([definitions.defineMix(tank)]),
    writeValue('tankvolume', tank.sizeL && roundToDigits(tank.sizeL / LITERS_PER_CUBIC_METER, 8)),
    // The schema requires this element. 0 is the customary "unknown".
    writeValue('tankpressurebegin', convertToPascals(tank.startBar) ?? 0),
    writeValue('tankpressureend', convertToPascals(tank.endBar)),
  );
}

function writeSamples(
  profile: DiveProfile,
  fields: DiveFields,
  definitions: UddfDefinitions,
): string {
  // With several tanks, the log does not know which gas the dive began on.
  const mixId = fields.tanks.length === 1 && definitions.defineMix(fields.tanks[0]!);
  const gasSwitch = mixId ? `<switchmix ref="${mixId}"/>` : '';
  const diveMode = fields.diveType === 'freedive' ? '<divemode type="apnoe"/>' : '';
  const waypoints = profile.timeSec.map((timeSec, index) => {
    const pascals = convertToPascals(profile.pressureBar?.[index]);
    const kelvin = convertToKelvin(profile.tempC?.[index]);
    return (
      `\n<waypoint><depth>${profile.depthM[index]}</depth><divetime>${timeSec}</divetime>` +
      (index === 0 ? gasSwitch : '') +
      (pascals === null ? '' : `<tankpressure>${pascals}</tankpressure>`) +
      (kelvin === null ? '' : `<temperature>${kelvin}</temperature>`) +
      (index === 0 ? diveMode : '') +
      '</waypoint>'
    );
  });
  return writeElement('samples', waypoints.join(''));
}

function writeAfterDive(fields: DiveFields): string {
  const lines = fields.notes === '' ? [] : fields.notes.split('\n');
  const ratingValue = fields.rating && fields.rating * RATING_POINTS_PER_STAR;
  return writeElement(
    'informationafterdive',
    writeValue('lowesttemperature', convertToKelvin(fields.waterTempC)),
    writeValue('greatestdepth', fields.maxDepthM),
    writeValue('averagedepth', fields.avgDepthM),
    writeValue('diveduration', getDurationSec(fields)),
    writeValue('visibility', fields.visibilityM),
    writeValue('current', fields.current && CURRENT_NAMES[fields.current]),
    writeElement('rating', writeValue('ratingvalue', ratingValue)),
    writeElement('notes', lines.map((line) => `<para>${escapeText(line)}</para>`).join('')),
  );
}

/** Returns a UDDF 3.2.3 document in parts. */
export async function writeUddf(log: ExportedLog): Promise<string[]> {
  const definitions = new UddfDefinitions();
  // A repetition group tells planners that dives share a tissue load, which the log does not know.
  const groups = await mapDivesWithProfiles(log, (dive, profile) => {
    const { diveNo, fields } = dive;
    const diveElement = writeElement(
      `dive id="dive-${diveNo}${fields.entryTime === null ? UNTIMED_ID_SUFFIX : ''}"`,
      writeBeforeDive(dive, definitions),
      ...fields.tanks.map((tank) => writeTank(tank, definitions)),
      profile ? writeSamples(profile, fields, definitions) : '',
      writeAfterDive(fields),
    );
    return `\n${writeElement(`repetitiongroup id="group-${diveNo}"`, diveElement)}`;
  });
  return [
    '<?xml version="1.0" encoding="utf-8"?>\n' +
      '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3">\n' +
      '<generator><name>Sumbi</name><type>logbook</type></generator>\n' +
      definitions.writeSections(log.diverName),
    ...(groups.length > 0 ? ['\n<profiledata>', ...groups, '\n</profiledata>'] : []),
    '\n</uddf>\n',
  ];
}
