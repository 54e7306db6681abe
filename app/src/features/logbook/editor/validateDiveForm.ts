import { getIssueReason } from '@sumbi/core/contract/fieldErrors';
import { dateSchema } from '@sumbi/core/contract/fields';
import { findFieldGroup } from '@sumbi/core/dives/conflict';
import { diveFieldsSchema, isFutureDive, type DiveFields, type Tank } from '@sumbi/core/dives/dive';
import type { z } from 'zod';
import { describeFieldReason } from '../../../lib/errorMessages';
import { describeFormIssue } from './describeFormIssue';
import {
  convertFormValues,
  type DiveBase,
  type DiveFormContext,
  type DiveFormValues,
  type UncheckedDive,
} from './diveFormValues';

/** Messages by form path, such as `tanks.0.endBar`. */
type FormErrors = Record<string, string>;

export interface DiveFormResult {
  /** Null while there are errors. */
  fields: DiveFields | null;
  errors: FormErrors;
}

const LIST_GROUPS = ['buddies', 'equipment', 'tags'];

/** A list is one control, so it shows the errors of its items. */
function getFormPath(issue: z.core.$ZodIssue): string {
  const path = issue.path.join('.');
  const group = findFieldGroup(path);
  return group && LIST_GROUPS.includes(group) ? group : path;
}

function isAverageOverMaxDepth({ avgDepthM, maxDepthM }: Partial<UncheckedDive>): boolean {
  return (avgDepthM ?? 0) > (maxDepthM ?? Infinity);
}

function hasRisingPressure(tank: Tank): boolean {
  return (tank.endBar ?? 0) > (tank.startBar ?? Infinity);
}

/** Returns reasons by form path. An imported dive can be implausible already, and stays editable. */
function checkRelatedFields(dive: UncheckedDive, base: DiveBase, now: Date): [string, string][] {
  const reasons: [string, string][] = [];
  if (isFutureDive(dive, now)) reasons.push(['date', 'date_in_future']);
  if (dive.lat === null && dive.lng !== null) reasons.push(['lat', 'required']);
  if (dive.lng === null && dive.lat !== null) reasons.push(['lng', 'required']);
  if (isAverageOverMaxDepth(dive) && !isAverageOverMaxDepth(base)) {
    reasons.push(['avgDepthM', 'average_over_max_depth']);
  }
  dive.tanks.forEach((tank, index) => {
    if (hasRisingPressure(tank) && !base.tanks?.some(hasRisingPressure)) {
      reasons.push([`tanks.${index}.endBar`, 'end_over_start_pressure']);
    }
  });
  return reasons;
}

/** Returns the dive that the form describes, or its errors in the diver's language and units. */
export function validateDiveForm(values: DiveFormValues, context: DiveFormContext): DiveFormResult {
  // The UTC offset cannot be computed for a partly typed date.
  const [dateIssue] = dateSchema.safeParse(values.date).error?.issues ?? [];
  if (dateIssue) {
    return { fields: null, errors: { date: describeFieldReason(getIssueReason(dateIssue)) } };
  }
  const dive = convertFormValues(values, context);
  const result = diveFieldsSchema.safeParse(dive, { reportInput: true });
  const errors: FormErrors = {};
  for (const issue of result.error?.issues ?? []) {
    errors[getFormPath(issue)] ??= describeFormIssue(issue, context.units);
  }
  for (const [path, reason] of checkRelatedFields(dive, context.base, context.now)) {
    errors[path] ??= describeFieldReason(reason);
  }
  if (!result.success || Object.keys(errors).length > 0) return { fields: null, errors };
  const tanks = result.data.tanks.filter(
    (tank, index) =>
      values.tanks[index]?.baseIndex !== null ||
      Object.values(tank).some((value) => value !== null),
  );
  return { fields: { ...result.data, tanks }, errors };
}
