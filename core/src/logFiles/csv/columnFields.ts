import type { Dimension, Unit } from '../values/units';

/** What a CSV column can hold, with the dimension of those that have a unit. */
export const COLUMN_DIMENSIONS = {
  diveNo: null,
  date: null,
  entryTime: null,
  exitTime: null,
  duration: 'duration',
  maxDepth: 'length',
  avgDepth: 'length',
  waterTemp: 'temperature',
  visibility: 'length',
  place: null,
  lat: null,
  lng: null,
  position: null,
  buddies: null,
  guide: null,
  tankSize: 'volume',
  o2: null,
  he: null,
  startPressure: 'pressure',
  endPressure: 'pressure',
  tanks: null,
  weight: 'weight',
  suit: null,
  equipment: null,
  diveType: null,
  current: null,
  tags: null,
  rating: null,
  trip: null,
  resort: null,
  computer: null,
  notes: null,
  profile: null,
} as const satisfies Record<string, Dimension | null>;

export type ColumnField = keyof typeof COLUMN_DIMENSIONS;
export const COLUMN_FIELDS = Object.keys(COLUMN_DIMENSIONS) as ColumnField[];

/** The nth column with one of these belongs to the nth tank. */
export const TANK_FIELDS: ColumnField[] = ['tankSize', 'o2', 'he', 'startPressure', 'endPressure'];
export const REPEATABLE_FIELDS: ColumnField[] = [...TANK_FIELDS, 'buddies', 'equipment', 'tags'];

export interface ColumnAssignment {
  /** Null if the column is not imported. */
  field: ColumnField | null;
  /** The unit of the cells that name none. Null leaves it to the reader. */
  unit: Unit | null;
}

export interface CsvColumn extends ColumnAssignment {
  header: string;
  /** The first value in the column. */
  example: string;
}

export function listMissingFields(assignments: ColumnAssignment[]): ColumnField[] {
  const fields = new Set(assignments.map(({ field }) => field));
  if (fields.has('exitTime') && fields.has('entryTime')) fields.add('duration');
  return (['date', 'duration', 'maxDepth'] as const).filter((field) => !fields.has(field));
}

/** Gives `field` to the column at `columnIndex`, and takes it from the column that had it. */
export function reassignColumn<Column extends ColumnAssignment>(
  columns: Column[],
  columnIndex: number,
  field: ColumnField | null,
): Column[] {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return column.field === field ? column : { ...column, field, unit: null };
    }
    return isExclusive && column.field === field ? { ...column, field: null, unit: null } : column;
  });
}
