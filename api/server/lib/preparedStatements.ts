import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import pg from 'pg';

/** Bounds the memory that the plans take in each PostgreSQL backend. */
export const MAX_STATEMENTS_PER_CONNECTION = 400;
// A longer list is a batch, whose text differs with every batch size.
const MAX_PREPARED_PARAMETERS = 64;
// PostgreSQL reports "cached plan must not change result type" with this code.
const FEATURE_NOT_SUPPORTED = '0A000';

/** A connection that prepares each statement once, because planning costs more than most queries. */
class PreparingConnection {
  private readonly namesByText = new Map<string, string>();
  private hasStalePlans = false;

  constructor(private readonly client: pg.PoolClient) {}

  async query(text: string, parameters: readonly unknown[]): Promise<pg.QueryResult> {
    const name = this.getStatementName(text, parameters.length);
    try {
      return await this.client.query({ name, text, values: [...parameters] });
    } catch (error) {
      // Another process has migrated a table that a prepared statement selects from.
      if (error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED) {
        this.hasStalePlans = true;
      }
      throw error;
    }
  }

  /** Returns the connection to the pool, which closes it if its plans are stale. */
  release(): void {
    this.client.release(this.hasStalePlans);
  }

  private getStatementName(text: string, parameterCount: number): string | undefined {
    // A text without parameters can hold several statements, as a migration does.
    if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETERS) return undefined;
    if (!this.namesByText.has(text) && this.namesByText.size < MAX_STATEMENTS_PER_CONNECTION) {
      this.namesByText.set(text, `statement_${this.namesByText.size}`);
    }
    return this.namesByText.get(text);
  }
}

const connectionsByClient = new WeakMap<pg.PoolClient, PreparingConnection>();

async function acquireConnection(pool: pg.Pool): Promise<PreparingConnection> {
  const client = await pool.connect();
  const connection = connectionsByClient.get(client) ?? new PreparingConnection(client);
  connectionsByClient.set(client, connection);
  return connection;
}

/** Adapts `pool` for Kysely, so that every query is prepared. It does not support cursors. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => (await acquireConnection(pool)) as unknown as PostgresPoolClient,
    end: () => pool.end(),
  };
}

class Placeholder {
  constructor(readonly name: string) {}
}

/** A parameter of a query that is compiled once. Its value is passed to `executeStatement`. */
export function createPlaceholder(name: string): RawBuilder<unknown> {
  return sql.val(new Placeholder(name));
}

/** Runs a query on a hot path without Kysely, so the query must alias its columns to camelCase. */
export async function executeStatement<Row>(
  pool: pg.Pool,
  query: { sql: string; parameters: readonly unknown[] },
  placeholderValues: Record<string, unknown> = {},
): Promise<Row[]> {
  const values = query.parameters.map((parameter) =>
    parameter instanceof Placeholder ? placeholderValues[parameter.name] : parameter,
  );
  const connection = await acquireConnection(pool);
  try {
    return (await connection.query(query.sql, values)).rows;
  } finally {
    connection.release();
  }
}
