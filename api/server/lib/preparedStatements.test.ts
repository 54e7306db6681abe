import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MAX_STATEMENTS_PER_CONNECTION } from './preparedStatements';

const { db } = await startSuiteServer({ environment: { DATABASE_POOL_SIZE: '1' } });

async function listPreparedTexts() {
  const { rows } = await sql`
    SELECT statement FROM pg_prepared_statements WHERE starts_with(name, 'statement_')`.execute(db);
  return rows.map((row) => row.statement);
}

test('a query is prepared once for all of its parameter values', async () => {
  for (const depth of [18, 30]) await sql`SELECT ${depth}::integer AS depth`.execute(db);
  const texts = await listPreparedTexts();
  expect(texts.filter((text) => text.endsWith('AS depth'))).toHaveLength(1);
});

test('a query recovers after a migration changes its columns', async () => {
  const selectGuide = () => db.selectFrom('guides').selectAll().limit(1).executeTakeFirst();
  await selectGuide();
  await sql`ALTER TABLE guides ADD COLUMN author text`.execute(db);
  await expect(selectGuide()).rejects.toMatchObject({ code: '0A000' });
  expect(await selectGuide()).toHaveProperty('author');
});

test('queries beyond the limit of a connection run unprepared', async () => {
  for (let index = 0; index <= MAX_STATEMENTS_PER_CONNECTION; index += 1) {
    await sql`SELECT ${sql.lit(index)} + ${1}`.execute(db);
  }
  expect(await listPreparedTexts()).toHaveLength(MAX_STATEMENTS_PER_CONNECTION);
});
