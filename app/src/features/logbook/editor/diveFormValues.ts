import { convertToBuddyFields, listBuddies } from '@sumbi/core/dives/buddies';
import type { Buddy, DiveFields, Tank } from '@sumbi/core/dives/dive';
import type { UnitSystem } from '@sumbi/core/dives/units';
import { getDateAtOffset } from '@sumbi/core/time/calendar';
import { getUtcOffsetMin } from '@sumbi/core/time/timeZone';
import type { LocalMedia } from '../../../services/media/localMedia';
import { formatNumberInput, parseNumberInput } from './numberInput';

const DIVE_NUMBER_NAMES = [
  'maxDepthM',
  'bottomMin',
  'waterTempC',
  'visibilityM',
  'avgDepthM',
  'weightKg',
  'lat',
  'lng',
] as const;
const TANK_NUMBER_NAMES = ['sizeL', 'o2Percent', 'hePercent', 'startBar', 'endBar'] as const;
const TEXT_NAMES = ['placeName', 'suit', 'tripName', 'resortName'] as const;

export type DiveNumberName = (typeof DIVE_NUMBER_NAMES)[number];
export type DiveTextName = (typeof TEXT_NAMES)[number];

/** The stored dive that is being edited, or the prefilled fields of a new one. */
export type DiveBase = Partial<DiveFields> & Pick<DiveFields, 'date'>;

export interface TankValues extends Record<keyof Tank, string> {
  /** The tank's index in the base, or null for one added in the form. */
  baseIndex: number | null;
}

/** `text` is typed but not yet added. Saving includes it. */
export interface ListValue<Item> {
  items: Item[];
  text: string;
}

/** JSON-safe, because a draft stores it. */
export interface DiveFormValues
  extends
    Record<DiveNumberName | DiveTextName, string>,
    Pick<
      DiveFields,
      'date' | 'entryTime' | 'siteId' | 'diveType' | 'current' | 'rating' | 'notes'
    > {
  buddies: ListValue<Buddy>;
  equipment: ListValue<string>;
  tags: ListValue<string>;
  tanks: TankValues[];
  addedPhotos: LocalMedia[];
  /** Media keys and ids of pending photos. */
  removedPhotoIds: string[];
}

export interface DiveFormContext {
  base: DiveBase;
  units: UnitSystem;
  now: Date;
  deviceOffsetMin: number;
  /** The zone of the site chosen in the form. */
  siteTimeZone: string | null;
}

/** A dive before validation, in which any typed number can be null or NaN. */
export type UncheckedDive = Omit<DiveBase, DiveNumberName> &
  Record<DiveNumberName, number | null> &
  Pick<DiveFields, 'tanks' | 'utcOffsetMin'>;

function buildRecord<Name extends string, Value>(
  names: readonly Name[],
  getValue: (name: Name) => Value,
): Record<Name, Value> {
  return Object.fromEntries(names.map((name) => [name, getValue(name)])) as Record<Name, Value>;
}

export function buildTankValues(
  tank: Partial<Tank>,
  baseIndex: number | null,
  units: UnitSystem,
): TankValues {
  const texts = buildRecord(TANK_NUMBER_NAMES, (name) =>
    formatNumberInput(name, tank[name], units),
  );
  return { ...texts, baseIndex };
}

export function buildFormValues(base: DiveBase, units: UnitSystem): DiveFormValues {
  const { buddyUserId = null, buddyName = null, otherBuddies = [] } = base;
  return {
    ...buildRecord(DIVE_NUMBER_NAMES, (name) => formatNumberInput(name, base[name], units)),
    ...buildRecord(TEXT_NAMES, (name) => base[name] ?? ''),
    date: base.date,
    entryTime: base.entryTime ?? null,
    siteId: base.siteId ?? null,
    diveType: base.diveType ?? null,
    current: base.current ?? null,
    rating: base.rating ?? null,
    notes: base.notes ?? '',
    buddies: { items: listBuddies({ buddyUserId, buddyName, otherBuddies }), text: '' },
    equipment: { items: base.equipment ?? [], text: '' },
    tags: { items: base.tags ?? [], text: '' },
    tanks: (base.tanks ?? []).map((tank, index) => buildTankValues(tank, index, units)),
    addedPhotos: [],
    removedPhotoIds: [],
  };
}

// A comma before a digit is a decimal comma, as in "3,5 mm hood".
const ITEM_SEPARATOR = /,(?!\d)|[，、]/;

/** Returns the items, followed by the new ones in the comma-separated `text`. */
export function collectTexts({ items, text }: ListValue<string>): string[] {
  const typedItems = new Set(text.split(ITEM_SEPARATOR).map((item) => item.trim()));
  return [...items, ...[...typedItems].filter((item) => item !== '' && !items.includes(item))];
}

export function collectBuddies({ items, text }: ListValue<Buddy>): Buddy[] {
  const names = collectTexts({ items: items.map((buddy) => buddy.name), text });
  return names.map((name, index) => items[index] ?? { userId: null, name });
}

/** The device's offset says where the diver is now, so it is used only for a dive of today. */
function resolveUtcOffsetMin(values: DiveFormValues, context: DiveFormContext): number | null {
  const { base, siteTimeZone, now, deviceOffsetMin } = context;
  const storedOffsetMin = values.date === base.date ? base.utcOffsetMin : undefined;
  if (storedOffsetMin !== undefined && values.siteId === base.siteId) return storedOffsetMin;
  if (siteTimeZone) return getUtcOffsetMin(siteTimeZone, values.date, values.entryTime);
  if (storedOffsetMin !== undefined) return storedOffsetMin;
  return values.date === getDateAtOffset(now, deviceOffsetMin) ? deviceOffsetMin : null;
}

function convertTank(values: TankValues, { base, units }: DiveFormContext): Tank {
  const storedTank = values.baseIndex === null ? undefined : base.tanks?.[values.baseIndex];
  return buildRecord(TANK_NUMBER_NAMES, (name) =>
    parseNumberInput(name, values[name], units, storedTank?.[name]),
  );
}

/** Converts the form to metric fields. Whatever the diver did not touch keeps its stored value. */
export function convertFormValues(values: DiveFormValues, context: DiveFormContext): UncheckedDive {
  const { base, units } = context;
  const { date, entryTime, siteId, diveType, current, rating, notes } = values;
  const numbers = buildRecord(DIVE_NUMBER_NAMES, (name) =>
    parseNumberInput(name, values[name], units, base[name]),
  );
  const texts = buildRecord(TEXT_NAMES, (name) =>
    values[name] === base[name] ? base[name] : values[name].trim() || null,
  );
  return {
    ...base,
    ...numbers,
    ...texts,
    ...convertToBuddyFields(collectBuddies(values.buddies)),
    date,
    entryTime,
    siteId,
    diveType,
    current,
    rating,
    notes,
    utcOffsetMin: resolveUtcOffsetMin(values, context),
    durationSec: numbers.bottomMin === base.bottomMin ? base.durationSec : null,
    resortId: texts.resortName === base.resortName ? base.resortId : null,
    equipment: collectTexts(values.equipment),
    tags: collectTexts(values.tags),
    tanks: values.tanks.map((tank) => convertTank(tank, context)),
  };
}
