import { listChangedFields, type DiveFieldName } from './difference';
import { diveFieldsSchema, type DiveFields } from './dive';

/** The fields of one group only make sense together, so a conflict takes them from one side. */
const FIELD_GROUPS = {
  date: 'start',
  entryTime: 'start',
  utcOffsetMin: 'start',
  sequenceNo: 'start',
  maxDepthM: 'maxDepthM',
  bottomMin: 'bottomMin',
  durationSec: 'bottomMin',
  avgDepthM: 'avgDepthM',
  waterTempC: 'waterTempC',
  visibilityM: 'visibilityM',
  siteId: 'place',
  placeName: 'place',
  lat: 'position',
  lng: 'position',
  buddyUserId: 'buddies',
  buddyName: 'buddies',
  otherBuddies: 'buddies',
  equipment: 'equipment',
  tanks: 'tanks',
  weightKg: 'weightKg',
  suit: 'suit',
  diveType: 'diveType',
  current: 'current',
  tags: 'tags',
  rating: 'rating',
  tripName: 'tripName',
  resortId: 'resortName',
  resortName: 'resortName',
  notes: 'notes',
  media: 'media',
  importedNo: 'importedNo',
  computerModel: 'computerModel',
} as const satisfies Record<DiveFieldName, string>;

export type FieldGroup = (typeof FIELD_GROUPS)[DiveFieldName];
export type ConflictSide = 'local' | 'server';
/** `both` applies only to a group for which `canKeepBoth` is true. */
export type ConflictChoice = ConflictSide | 'both';
export type ConflictChoices = Partial<Record<FieldGroup, ConflictChoice>>;

const ALL_FIELD_GROUPS = [...new Set(Object.values(FIELD_GROUPS))];

export interface FieldDifference {
  group: FieldGroup;
  changedBy: ConflictSide | 'both';
}

/** `path` is a field path such as `tanks.0.o2Percent`. */
export function findFieldGroup(path: string): FieldGroup | undefined {
  return FIELD_GROUPS[path.split('.')[0] as DiveFieldName];
}

function listChangedGroups(left: DiveFields, right: DiveFields): FieldGroup[] {
  return [...new Set(listChangedFields(left, right).map((name) => FIELD_GROUPS[name]))];
}

/** `base` is the version that both sides started from, or null if both created the dive. */
export function listDifferences(
  local: DiveFields,
  server: DiveFields,
  base: DiveFields | null,
): FieldDifference[] {
  const localChanges = base ? listChangedGroups(base, local) : ALL_FIELD_GROUPS;
  const serverChanges = base ? listChangedGroups(base, server) : ALL_FIELD_GROUPS;
  return listChangedGroups(local, server).map((group) => {
    if (!localChanges.includes(group)) return { group, changedBy: 'server' };
    return { group, changedBy: serverChanges.includes(group) ? 'both' : 'local' };
  });
}

/** Keeps the edits of both sides. A group that both changed has no default: the diver chooses. */
export function getDefaultChoices(differences: FieldDifference[]): ConflictChoices {
  const choices: ConflictChoices = {};
  for (const { group, changedBy } of differences) {
    if (changedBy !== 'both') choices[group] = changedBy;
  }
  return choices;
}

export function mergeFields(
  local: DiveFields,
  server: DiveFields,
  choices: ConflictChoices,
): DiveFields {
  const serverValues = listChangedFields(local, server)
    .filter((name) => choices[FIELD_GROUPS[name]] === 'server')
    .map((name) => [name, server[name]]);
  const merged: DiveFields = { ...local, ...Object.fromEntries(serverValues) };
  if (choices.notes === 'both') merged.notes = `${local.notes}\n\n${server.notes}`.trim();
  if (choices.media === 'both') {
    const photos = [...local.media, ...server.media];
    merged.media = [...new Map(photos.map((photo) => [photo.key, photo])).values()];
  }
  return merged;
}

/** Notes and photos can be joined, as long as the result is within their limits. */
export function canKeepBoth(group: FieldGroup, local: DiveFields, server: DiveFields): boolean {
  if (group !== 'notes' && group !== 'media') return false;
  return diveFieldsSchema.safeParse(mergeFields(local, server, { [group]: 'both' })).success;
}
