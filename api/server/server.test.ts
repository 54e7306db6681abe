import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { expect, test } from 'vitest';
import { createAllRoutes } from './routes/allRoutes';
import { enqueueMail } from './services/mail/mailQueue';

const server = await startSuiteServer();

function formatEndpoint({ method, path }) {
  return `${method} ${path}`;
}

async function patchMe(body) {
  const member = await server.createMember();
  const response = await member.fetch('/me', {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  return { status: response.status, code: (await response.json()).error?.code };
}

test('every endpoint of the contract has exactly one route', () => {
  const served = createAllRoutes(server.context).map((route) => formatEndpoint(route.endpoint));
  expect(served.sort()).toEqual(
    [...new Set(Object.values(allEndpoints).map(formatEndpoint))].sort(),
  );
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await server.guest.call(allEndpoints.getOpenApiDocument, {});
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(operationIds.sort()).toEqual(Object.keys(allEndpoints).sort());
});

test('malformed JSON answers 422', async () => {
  expect(await patchMe('{')).toEqual({ status: 422, code: 'invalid_input' });
});

test('an oversized body answers 413', async () => {
  expect(await patchMe(JSON.stringify({ bio: 'a'.repeat(300_000) }))).toEqual({
    status: 413,
    code: 'payload_too_large',
  });
});

test.each([
  ['a large response', '/places/changes', 'gzip', 'gzip'],
  ['a large response', '/places/changes', 'identity', null],
  ['the species catalogue', '/species', 'gzip', 'gzip'],
  ['a small response', '/resorts', 'gzip', null],
])(
  '%s at %s with Accept-Encoding %s has Content-Encoding %s',
  async (_name, path, accepted, expected) => {
    const response = await server.guest.fetch(path, { headers: { 'Accept-Encoding': accepted } });
    expect(response.headers.get('Content-Encoding')).toBe(expected);
    expect(await response.json()).toHaveProperty('items');
  },
);

test('mail queued during an SMTP outage is delivered once afterwards', async () => {
  server.inbox.isUnavailable = true;
  await enqueueMail(server.db, { to: 'mina@sumbi.test', subject: '숨비', text: 'Hello' });
  await server.runQueuedJobs();
  server.inbox.isUnavailable = false;
  await server.runQueuedJobs();
  expect(server.inbox.mails).toMatchObject([{ to: 'mina@sumbi.test', subject: '숨비' }]);
});
