import { dequal } from 'dequal/lite';
import { diveFieldsSchema, type DiveFields } from './dive';

export type DiveFieldName = keyof DiveFields;

const DIVE_FIELD_NAMES = Object.keys(diveFieldsSchema.shape) as DiveFieldName[];

export function listChangedFields(left: DiveFields, right: DiveFields): DiveFieldName[] {
  return DIVE_FIELD_NAMES.filter((name) => !dequal(left[name], right[name]));
}
