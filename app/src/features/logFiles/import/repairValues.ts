import { findFieldGroup } from '@sumbi/core/dives/conflict';
import type { DiveFieldName } from '@sumbi/core/dives/difference';
import type { UnitSystem } from '@sumbi/core/dives/units';
import type { DraftFields } from '@sumbi/core/logFiles/logFile';
import { getBlankValues } from '@sumbi/core/logFiles/review/mergeFields';
import type { z } from 'zod';
import { i18n } from '../../../locales/i18n';
import { describeFormIssue } from '../../logbook/editor/describeFormIssue';
import {
  formatNumberInput,
  NUMBER_QUANTITIES,
  parseNumberInput,
  type NumberName,
} from '../../logbook/editor/numberInput';

/** The typed text of each repaired field. Null removes a list or another value without an input. */
export type RepairValues = Partial<Record<DiveFieldName, string | null>>;

export function isNumberName(name: DiveFieldName): name is DiveFieldName & NumberName {
  return name in NUMBER_QUANTITIES;
}

export function getFieldLabel(name: DiveFieldName): string {
  const hasOwnLabel = name === 'date' || name === 'lat' || name === 'lng';
  return i18n.t(`logbook:fields.${hasOwnLabel ? name : findFieldGroup(name)!}`);
}

/** Returns the first reason of each invalid field, in the diver's language and units. */
export function describeIssues(
  issues: z.core.$ZodIssue[],
  units: UnitSystem,
): Map<DiveFieldName, string> {
  const messages = new Map<DiveFieldName, string>();
  for (const issue of issues) {
    const name = issue.path[0] as DiveFieldName;
    if (!messages.has(name)) messages.set(name, describeFormIssue(issue, units));
  }
  return messages;
}

/** Returns null for a field that has no text input. */
export function formatRepairValue(
  name: DiveFieldName,
  fields: DraftFields,
  units: UnitSystem,
): string | null {
  if (isNumberName(name)) return formatNumberInput(name, fields[name], units);
  const value = fields[name];
  return typeof value === 'string' ? value : null;
}

export function applyRepairValues(
  fields: DraftFields,
  values: RepairValues,
  units: UnitSystem,
): DraftFields {
  const changes = (Object.keys(values) as DiveFieldName[]).map((name) => {
    const text = values[name] ?? '';
    if (isNumberName(name)) return { [name]: parseNumberInput(name, text, units, fields[name]) };
    return text === '' && name !== 'date' ? getBlankValues([name]) : { [name]: text };
  });
  const repaired: DraftFields = Object.assign({}, fields, ...changes);
  return repaired.bottomMin === fields.bottomMin ? repaired : { ...repaired, durationSec: null };
}
