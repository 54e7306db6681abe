export type GuideTables = object;
