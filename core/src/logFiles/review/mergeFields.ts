import { dequal } from 'dequal/lite';
import type { DiveFieldName } from '../../dives/difference';
import { diveFieldsSchema, type DiveFields } from '../../dives/dive';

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

function isBlank(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

/** Returns the blank value of each optional field in `names`. */
export function getBlankValues(names: DiveFieldName[]): Partial<DiveFields> {
  return Object.fromEntries(
    names.map((name) => [name, diveFieldsSchema.shape[name].parse(undefined)]),
  );
}

/** Returns the values of `source` for what is blank in `target`. A merge overwrites nothing. */
export function selectFillValues(target: DiveFields, source: DiveFields): Partial<DiveFields> {
  const names = FILLED_GROUPS.filter((group) => group.every((name) => isBlank(target[name])))
    .flat()
    .filter((name) => !isBlank(source[name]));
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

/** Blanks what a merge filled, except for the groups that the diver has edited since. */
export function removeFillValues(fields: DiveFields, fillValues: Partial<DiveFields>): DiveFields {
  const isUnedited = (name: DiveFieldName): boolean =>
    name in fillValues ? dequal(fields[name], fillValues[name]) : isBlank(fields[name]);
  const names = FILLED_GROUPS.filter((group) => group.every(isUnedited)).flat();
  return { ...fields, ...getBlankValues(names) };
}
