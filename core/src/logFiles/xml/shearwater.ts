import type { StatedValues } from '../importedDive';
import { splitList } from '../values/text';

const EMPTY_NOTE_SECTION = /^(Summary|Environment|Gas|Gear|Issues):(\n|$)/gm;

/** Shearwater Cloud writes all buddies as one person, and a heading for each empty note section. */
export function applyShearwaterValues(values: StatedValues): StatedValues {
  return {
    ...values,
    buddyNames: values.buddyNames?.flatMap(splitList),
    notes: values.notes?.replace(EMPTY_NOTE_SECTION, ''),
  };
}
