import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { OPERATIONS } from './accessTable';
import { createActors } from './actors';
import { sendCaseRequest } from './endpointCase';

const REQUEST_COUNT = 4;
const WRITES = OPERATIONS.filter(({ endpoint }) => endpoint.method !== 'GET');

const server = await startSuiteServer();
const { pool } = server.context;
const { rows: tables } = await pool.query(`
  SELECT tablename AS name FROM pg_tables
  WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'sessions')
  UNION SELECT 'graphile_worker.jobs'`);

async function countRows() {
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM ${name}) AS "${name}"`);
  return (await pool.query(`SELECT ${counts.join()}`)).rows[0];
}

async function sendSequentially(sendRequest) {
  const statuses = [];
  while (statuses.length < REQUEST_COUNT) statuses.push(await sendRequest());
  return statuses;
}

function sendSimultaneously(sendRequest) {
  return Promise.all(Array.from({ length: REQUEST_COUNT }, sendRequest));
}

/** Repeats one valid request, and returns the statuses and the change of each table's row count. */
async function repeatWrite({ endpoint, prepare, allowed: [role] }, sendRepeats) {
  await server.db.deleteFrom('rateLimits').execute();
  const actors = await createActors(server);
  const request = await prepare(actors, actors[role]);
  const countsBefore = await countRows();
  const statuses = await sendRepeats(
    async () => (await sendCaseRequest(actors, role, endpoint, request)).status,
  );
  const rowChanges = Object.entries(await countRows())
    .map(([table, rowCount]) => [table, rowCount - countsBefore[table]])
    .filter(([, change]) => change !== 0);
  return { statuses, rowChanges };
}

test.each(WRITES)('simultaneous repeats of $name act as sequential ones do', async (operation) => {
  const expected = await repeatWrite(operation, sendSequentially);
  const { statuses, rowChanges } = await repeatWrite(operation, sendSimultaneously);
  expect(statuses).toContain(200);
  expect(Math.max(...statuses)).toBeLessThan(500);
  expect(rowChanges).toEqual(expected.rowChanges);
});
