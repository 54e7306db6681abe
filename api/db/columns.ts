import type { ColumnType } from 'kysely';

/** A `timestamptz(3)` column. It is read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type DefaultTimestamp = ColumnType<string, Date | string | undefined, Date | string>;

/** A JSON column. It is written as the result of `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;
export type DefaultJson<Value> = ColumnType<Value, string | undefined, string>;
