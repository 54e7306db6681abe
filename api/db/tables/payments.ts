export type PaymentTables = object;
