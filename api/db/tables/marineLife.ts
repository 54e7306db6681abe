export type MarineLifeTables = object;
