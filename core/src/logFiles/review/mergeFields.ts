import { dequal } from 'dequal/lite';
import type { DiveFieldName } from '../../dives/difference';
import { diveFieldsSchema, type DiveFields, type Tank } from '../../dives/dive';

/** A merge fills a group only if all of it is blank, so that it never mixes two records. */
const FILLED_GROUPS: DiveFieldName[][] = [
  ['entryTime', 'utcOffsetMin'],
  ['avgDepthM'],
  ['waterTempC'],
  ['visibilityM'],
  ['siteId', 'placeName'],
  ['lat', 'lng'],
  ['buddyUserId', 'buddyName', 'otherBuddies'],
  ['equipment'],
  ['tanks'],
  ['weightKg'],
  ['suit'],
  ['diveType'],
  ['current'],
  ['tags'],
  ['rating'],
  ['tripName'],
  ['resortId', 'resortName'],
  ['notes'],
  ['importedNo'],
  ['computerModel'],
];

const TANK_GROUPS: (keyof Tank)[][] = [
  ['sizeL'],
  ['o2Percent', 'hePercent'],
  ['startBar', 'endBar'],
];

function isBlank(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Returns the blank value of each optional field in `names`. */
export function getBlankValues(names: DiveFieldName[]): Partial<DiveFields> {
  return Object.fromEntries(
    names.map((name) => [name, diveFieldsSchema.shape[name].parse(undefined)]),
  );
}

function selectGroupValues<Values>(
  target: Values,
  source: Values,
  groups: (keyof Values)[][],
): Partial<Values> {
  const names = groups
    .filter((group) => group.every((name) => isBlank(target[name])))
    .flat()
    .filter((name) => !isBlank(source[name]));
  return Object.fromEntries(names.map((name) => [name, source[name]])) as Partial<Values>;
}

/** Two records can list several tanks in different orders, so only a single tank is completed. */
function selectTankValues(targetTanks: Tank[], sourceTanks: Tank[]): Partial<DiveFields> {
  if (targetTanks.length !== 1 || sourceTanks.length !== 1) return {};
  const values = selectGroupValues(targetTanks[0]!, sourceTanks[0]!, TANK_GROUPS);
  return Object.keys(values).length > 0 ? { tanks: [{ ...targetTanks[0]!, ...values }] } : {};
}

/** Returns the values of `source` for what is blank in `target`. A merge overwrites nothing. */
export function selectFillValues(target: DiveFields, source: DiveFields): Partial<DiveFields> {
  return {
    ...selectGroupValues(target, source, FILLED_GROUPS),
    ...selectTankValues(target.tanks, source.tanks),
  };
}

/** Reverts what a merge filled, except for the groups that the diver has edited since. */
export function removeFillValues(
  fields: DiveFields,
  fillValues: Partial<DiveFields>,
  previousTanks: Tank[] = [],
): DiveFields {
  const isUnedited = (name: DiveFieldName): boolean =>
    name in fillValues ? dequal(fields[name], fillValues[name]) : isBlank(fields[name]);
  const names = FILLED_GROUPS.filter((group) => group.every(isUnedited)).flat();
  const tanks = dequal(fields.tanks, fillValues.tanks) ? previousTanks : fields.tanks;
  return { ...fields, ...getBlankValues(names), tanks };
}
