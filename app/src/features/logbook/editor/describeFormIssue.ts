import { convertFromMetric, getUnitSymbol, type UnitSystem } from '@sumbi/core/dives/units';
import type { z } from 'zod';
import { describeFieldReason, describeIssue } from '../../../lib/errorMessages';
import { i18n } from '../../../locales/i18n';
import { NUMBER_QUANTITIES, type NumberName } from './numberInput';

/** `round` goes towards the valid range, so that typing the shown limit is accepted. */
function formatLimit(
  metricLimit: number,
  name: NumberName,
  units: UnitSystem,
  round: (value: number) => number,
): string {
  const quantity = NUMBER_QUANTITIES[name];
  if (!quantity) return String(metricLimit);
  const limit = round(convertFromMetric(metricLimit, quantity, units) * 10) / 10;
  return `${limit} ${getUnitSymbol(quantity, units)}`;
}

/** Returns an issue of a dive field in the diver's language and units. */
export function describeFormIssue(issue: z.core.$ZodIssue, units: UnitSystem): string {
  const name = issue.path.at(-1) as NumberName;
  if (issue.code === 'too_big' && issue.origin === 'number') {
    const max = formatLimit(Number(issue.maximum), name, units, Math.floor);
    return i18n.t('limits.maxValue', { max });
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    const min = formatLimit(Number(issue.minimum), name, units, Math.ceil);
    return i18n.t('limits.minValue', { min });
  }
  if (issue.code !== 'invalid_type') return describeIssue(issue);
  if (issue.input === null) return describeFieldReason('required');
  return describeFieldReason(issue.expected === 'int' ? 'not_an_integer' : 'not_a_number');
}
