export type PostTables = object;
