import pg from 'pg';
import { SetupError } from './settings';

const CONNECT_TIMEOUT_MS = 5000;

const SETTING_HINT =
  'Set DATABASE_URL in the environment or in a .env file at the project root, for example:\n' +
  '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/sumbi';

function describeConnectionFailure(client: pg.Client, error: unknown): string {
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  const { code, message } = error as { code?: string; message: string };
  if (code === '3D000') {
    return `${server} has no database "${client.database}". Create it: createdb -E UTF8 -T template0 ${client.database}`;
  }
  if (error instanceof pg.DatabaseError || message.includes('password')) {
    return `${server} refused the login of role "${client.user}": ${message}.\nUse an existing role and its password, or create one: createuser --createdb --pwprompt sumbi`;
  }
  return `${server} is unreachable (${code ?? message}).\nStart a PostgreSQL 15+ server there, or name another one.`;
}

/** Runs `action` on its own connection. A failure to connect says what to fix. */
export async function withConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(`${describeConnectionFailure(client, error)}\n${SETTING_HINT}`);
  }
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}
