export type ResortTables = object;
