import { buildRequestPath } from '@sumbi/core/contract/endpoint';
import { createSeededRandom } from '@sumbi/dev/sample/seededRandom';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startSuiteServer } from '../support/apiSuite';
import { OPERATIONS } from './accessTable';
import { createActors } from './actors';
import { sendCaseRequest } from './endpointCase';
import { BROKEN_CURSORS, generateHostileValues, MALFORMED_BODIES } from './hostileValues';

// Values that fail the schema all take the same path, so a few per field are enough.
const INVALID_VALUES_PER_FIELD = 3;

const server = await startSuiteServer({ environment: { DATABASE_POOL_SIZE: '1' } });
// The thousands of commits need not wait for the disk.
await server.context.pool.query('SET synchronous_commit = off');
const sharedActors = await createActors(server);

async function replaceOwner(actors) {
  return { ...actors, owner: await server.createMember() };
}

/** A rate limit answers before the input is read, so a limited request is sent again. */
async function sendPastRateLimit(sendRequest) {
  const response = await sendRequest();
  if (response.status !== 429) return response;
  await server.db.deleteFrom('rateLimits').execute();
  return sendRequest();
}

/** Lists one-field changes: every hostile value that the schema accepts, and a sample of the rest. */
function listMutations(endpoint, request, random) {
  return ['params', 'query', 'body']
    .filter((part) => endpoint[part])
    .flatMap((part) => {
      const { properties = {} } = z.toJSONSchema(endpoint[part], {
        io: 'input',
        unrepresentable: 'any',
      });
      return Object.keys(properties).flatMap((field) => {
        const values =
          field === 'cursor' ? BROKEN_CURSORS : generateHostileValues(random.nextInteger(0, 1e6));
        const mutations = values
          .map((value) =>
            part === 'body' || typeof value === 'string' ? value : JSON.stringify(value),
          )
          .filter((value) => part === 'body' || (value !== '' && value.length <= 5000))
          .map((value) => ({
            part,
            field,
            value,
            isValid: endpoint[part].safeParse({ ...request[part], [field]: value }).success,
          }));
        const invalid = mutations.filter((mutation) => !mutation.isValid);
        const sampled = invalid
          .slice(0, INVALID_VALUES_PER_FIELD)
          .map(() => random.pickItem(invalid));
        return [...sampled, ...mutations.filter((mutation) => mutation.isValid)];
      });
    });
}

async function describeFailure(response, mayBeAccepted) {
  const text = await response.text();
  if (response.status === 200) return mayBeAccepted ? null : 'accepted';
  const isClearRefusal = response.status < 500 && text.startsWith('{"error":{"code":');
  return isClearRefusal ? null : `status ${response.status}`;
}

test.each(OPERATIONS)('$name answers hostile values with 200 or a clear 4xx', async (operation) => {
  const { name, endpoint, prepare, changesAccount, isRepeatable } = operation;
  const [role] = operation.allowed;
  // An accepted body can rename a member or close a resort, which other cases depend on.
  let actors = endpoint.body ? await createActors(server) : sharedActors;
  let request = await prepare(actors, actors[role]);
  const failures = [];
  for (const { part, field, value, isValid } of listMutations(
    endpoint,
    request,
    createSeededRandom(name),
  )) {
    const mutatedRequest = { ...request, [part]: { ...request[part], [field]: value } };
    const response = await sendPastRateLimit(() =>
      sendCaseRequest(actors, role, endpoint, mutatedRequest),
    );
    const failure = await describeFailure(response, isValid);
    if (failure)
      failures.push(`${part}.${field} = ${JSON.stringify(value).slice(0, 90)}: ${failure}`);
    if (response.status !== 200 || endpoint.method === 'GET' || isRepeatable) continue;
    if (changesAccount) actors = await replaceOwner(actors);
    request = await prepare(actors, actors[role]);
  }
  expect(failures).toEqual([]);
});

test.each(OPERATIONS.filter(({ endpoint }) => endpoint.body || endpoint.binary === 'request'))(
  '$name answers a truncated or deeply nested body without a 5xx',
  async ({ endpoint, prepare, changesAccount, allowed: [role] }) => {
    const actors = changesAccount ? await replaceOwner(sharedActors) : sharedActors;
    const path = buildRequestPath(endpoint, await prepare(actors, actors[role]));
    for (const body of MALFORMED_BODIES) {
      const response = await actors[role].fetch(path, {
        method: endpoint.method,
        headers: { 'Content-Type': 'application/json' },
        body,
      });
      expect(await describeFailure(response, true), body.slice(0, 20)).toBeNull();
    }
  },
);
