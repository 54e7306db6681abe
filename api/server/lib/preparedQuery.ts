import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type pg from 'pg';
import type { Database } from './database';
import { computeSha256 } from './digest';

// PostgreSQL truncates identifiers to 63 bytes.
const STATEMENT_NAME_LENGTH = 32;

class Placeholder {
  constructor(readonly name: string) {}
}

export interface Statement<Row> {
  name: string | undefined;
  query: CompiledQuery<Row>;
}

/** A query parameter whose value is passed to `executeStatement`. */
export function createPlaceholder(name: string): RawBuilder<unknown> {
  return sql.val(new Placeholder(name));
}

/** Each connection keeps the plan of a named statement, so name only a bounded set of queries. */
export function compileStatement<Row>(
  db: Database,
  builder: RawBuilder<Row>,
  { isNamed }: { isNamed: boolean },
): Statement<Row> {
  const query = builder.compile(db);
  const name = isNamed ? computeSha256(query.sql).slice(0, STATEMENT_NAME_LENGTH) : undefined;
  return { name, query };
}

/** Column names are not converted to camelCase, so the statement must alias them. */
export async function executeStatement<Row extends object>(
  pool: pg.Pool,
  { name, query }: Statement<Row>,
  placeholderValues: Record<string, unknown>,
): Promise<Row[]> {
  const values = query.parameters.map((parameter) =>
    parameter instanceof Placeholder ? placeholderValues[parameter.name] : parameter,
  );
  return (await pool.query<Row>({ name, text: query.sql, values })).rows;
}
