export type DiveOfferTables = object;
