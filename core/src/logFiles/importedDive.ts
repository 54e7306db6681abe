import { convertToBuddyFields } from '../dives/buddies';
import type { Tank } from '../dives/dive';
import type { DiveProfile } from '../dives/profile';
import type { ColumnField } from './csv/columnFields';
import type { DraftFields, ImportedDive, LogProblem } from './logFile';
import { getGreatestDepth, getSurfacingTime } from './profileBuilder';
import { findDiveType } from './values/keywords';
import { cleanList, cleanText } from './values/text';

type DerivedFieldName = 'bottomMin' | 'buddyName' | 'otherBuddies' | 'sequenceNo';
type ReferenceFieldName = 'siteId' | 'buddyUserId' | 'resortId' | 'media';
type StatedFields = Omit<DraftFields, DerivedFieldName | ReferenceFieldName>;

/** What a reader found of one dive, in metric. */
export type StatedValues = { [Name in keyof StatedFields]?: StatedFields[Name] | null } & {
  buddyNames?: (string | null | undefined)[];
};

export const BLANK_TANK: Tank = {
  sizeL: null,
  o2Percent: null,
  hePercent: null,
  startBar: null,
  endBar: null,
};

/** Exporters write 0 for a size, pressure or gas share that they do not know. */
function cleanTanks(tanks: Tank[]): Tank[] {
  return tanks
    .map((tank) => ({
      sizeL: tank.sizeL || null,
      o2Percent: tank.o2Percent || null,
      hePercent: tank.hePercent || null,
      startBar: tank.startBar || null,
      endBar: tank.endBar || null,
    }))
    .filter((tank) => Object.values(tank).some((value) => value !== null));
}

function buildFields(values: StatedValues, profile: DiveProfile | null): DraftFields {
  const { lat = null, lng = null } = values;
  // Exporters write 0, 0 when they have no GPS fix.
  const hasPosition = Boolean(lat || lng);
  const durationSec =
    values.durationSec || (profile ? getSurfacingTime(profile) : values.durationSec);
  const maxDepthM = values.maxDepthM || (profile ? getGreatestDepth(profile) : values.maxDepthM);
  const buddies = cleanList(values.buddyNames ?? []).map((name) => ({ userId: null, name }));
  const tags = cleanList(values.tags ?? []);
  return {
    date: values.date ?? null,
    entryTime: values.entryTime ?? null,
    utcOffsetMin: values.utcOffsetMin ?? null,
    bottomMin: typeof durationSec === 'number' ? Math.round(durationSec / 60) : null,
    durationSec: durationSec ?? null,
    maxDepthM: maxDepthM ?? null,
    avgDepthM: values.avgDepthM || null,
    waterTempC: values.waterTempC ?? null,
    visibilityM: values.visibilityM ?? null,
    siteId: null,
    lat: hasPosition ? lat : null,
    lng: hasPosition ? lng : null,
    placeName: cleanText(values.placeName),
    ...convertToBuddyFields(buddies),
    equipment: cleanList(values.equipment ?? []),
    tanks: cleanTanks(values.tanks ?? []),
    weightKg: values.weightKg ?? null,
    suit: cleanText(values.suit),
    diveType: values.diveType ?? tags.map(findDiveType).find(Boolean) ?? null,
    current: values.current ?? null,
    tags,
    rating: values.rating || null,
    tripName: cleanText(values.tripName),
    resortId: null,
    resortName: cleanText(values.resortName),
    notes: cleanText(values.notes) ?? '',
    media: [],
    importedNo: values.importedNo || null,
    computerModel: cleanText(values.computerModel),
    sequenceNo: 0,
  };
}

/** Completes a reader's values. A missing duration or depth is taken from the profile. */
export function createImportedDive(
  values: StatedValues,
  profile: DiveProfile | null,
  problems: LogProblem[],
): ImportedDive {
  const fields = buildFields(values, profile);
  const requiredValues: [ColumnField, unknown][] = [
    ['date', fields.date],
    ['duration', fields.bottomMin],
    ['maxDepth', fields.maxDepthM],
  ];
  const missingValues = requiredValues
    .filter(([field, value]) => value === null && !problems.some((other) => other.field === field))
    .map(([field]): LogProblem => ({ code: 'missing_value', field }));
  return { fields, profile, diveNo: fields.importedNo, problems: [...problems, ...missingValues] };
}

function compareValues<Value extends string | number>(
  left: Value | null,
  right: Value | null,
): number {
  if (left === null || right === null || left === right) return 0;
  return left < right ? -1 : 1;
}

function isNewestFirst(dives: ImportedDive[]): boolean {
  let descendingBalance = 0;
  for (let index = 1; index < dives.length; index += 1) {
    const [previous, current] = [dives[index - 1]!, dives[index]!];
    descendingBalance +=
      compareValues(previous.fields.date, current.fields.date) ||
      compareValues(previous.diveNo, current.diveNo);
  }
  return descendingBalance > 0;
}

/**
 * Returns the dives oldest first, with `sequenceNo` set. Untimed dives of one date follow their
 * numbers, or else the direction in which the file runs.
 */
export function sequenceDives(dives: ImportedDive[]): ImportedDive[] {
  return (isNewestFirst(dives) ? [...dives].reverse() : dives)
    .map((dive, index) => ({ dive, index }))
    .sort(
      ({ dive: left, index: leftIndex }, { dive: right, index: rightIndex }) =>
        compareValues(left.fields.date ?? '9999', right.fields.date ?? '9999') ||
        compareValues(left.fields.entryTime ?? '99', right.fields.entryTime ?? '99') ||
        compareValues(left.diveNo, right.diveNo) ||
        leftIndex - rightIndex,
    )
    .map(({ dive }, sequenceNo) => ({ ...dive, fields: { ...dive.fields, sequenceNo } }));
}
