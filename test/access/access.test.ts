import { beforeAll, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { printServerProblem } from '../support/serverLog';
import { OPERATIONS } from './accessTable';
import { ALL_ROLES, createActors, getAccount, MEMBER_ROLES } from './actors';
import { sendCaseRequest } from './endpointCase';
import { PRIVATE_POSITION, PRIVATE_TEXT } from './privateValues';

const OWNER_SECRETS = [PRIVATE_TEXT, String(PRIVATE_POSITION.lat)];
const JWT_PREFIX = 'eyJhbGci';

const logLines = [];
// With one connection, an endpoint that uses the pool inside a transaction fails.
const server = await startSuiteServer({
  environment: { DATABASE_POOL_SIZE: '1', LOG_LEVEL: 'debug' },
  onLogLine(line) {
    logLines.push(line);
    printServerProblem(line);
  },
});
const sharedActors = await createActors(server);

function listForeignSecrets(actors, account, { path }) {
  const otherMembers = MEMBER_ROLES.map((role) => actors[role]).filter(
    (member) => member !== account,
  );
  return [
    '$argon2',
    ...otherMembers.map((member) => member.email),
    ...(account === actors.owner ? [] : OWNER_SECRETS),
    ...(/^\/(auth|openapi)/.test(path) ? [] : ['refreshToken', 'accessToken']),
  ];
}

async function callAsRole({ endpoint, prepare, changesAccount }, role) {
  await server.db.deleteFrom('rateLimits').execute();
  const actors = changesAccount ? await createActors(server) : sharedActors;
  const account = getAccount(actors, role);
  const response = await sendCaseRequest(actors, role, endpoint, await prepare(actors, account));
  const text = await response.text();
  const leaks = listForeignSecrets(actors, account, endpoint).filter((secret) =>
    text.includes(secret),
  );
  return { role, status: response.status, text, leaks };
}

describe.each(OPERATIONS)('$name', (operation) => {
  const outcomes = [];
  beforeAll(async () => {
    for (const role of ALL_ROLES) outcomes.push(await callAsRole(operation, role));
  });

  test('admits exactly the roles of its row', () => {
    const refusalStatuses = [401, 403, 404, operation.refusalStatus];
    const mismatches = outcomes.filter(({ role, status }) =>
      operation.allowed.includes(role) ? status !== 200 : !refusalStatuses.includes(status),
    );
    expect(
      mismatches.map(({ role, status, text }) => `${role}: ${status} ${text.slice(0, 120)}`),
    ).toEqual([]);
  });

  test("reveals no other member's private data", () => {
    expect(
      outcomes.flatMap(({ role, leaks }) => leaks.map((secret) => `${role}: ${secret}`)),
    ).toEqual([]);
  });
});

test('no log line holds an address, a token or a private value', async () => {
  server.inbox.isUnavailable = true;
  await server.runQueuedJobs();
  const secrets = ['@sumbi.test', JWT_PREFIX, ...OWNER_SECRETS];
  expect(logLines.length).toBeGreaterThan(0);
  expect(logLines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});
