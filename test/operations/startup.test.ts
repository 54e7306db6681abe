import { grantRole } from '@sumbi/api/server/commands/grantRole';
import { withConnection } from '@sumbi/api/server/lib/databaseConnection';
import { parseSettings, settingsSchema } from '@sumbi/api/server/lib/settings';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { claimSampleDatabase } from '@sumbi/dev/server/sampleDatabase';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { startSuiteServer } from '../support/apiSuite';
import { startTestServer } from '../support/testServer';
import { buildSuiteBundle } from './serverProcess';

const server = await startSuiteServer();
const spawnServerProcess = await buildSuiteBundle();

test('invalid settings are all named', () => {
  const environment = { ...server.environment, AUTH_SECRET: 'short', SMTP_URL: undefined };
  expect(() => parseSettings(settingsSchema, environment)).toThrow(/AUTH_SECRET: .*\n.*SMTP_URL: /);
});

test('a blank setting takes its default', () => {
  const settings = parseSettings(settingsSchema, { ...server.environment, HOST: '', PORT: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('an unreachable database says what to do', async () => {
  const databaseUrl = `postgres://sumbi:secret@127.0.0.1:${await getPort()}/sumbi`;
  await expect(withConnection(databaseUrl, async () => {})).rejects.toThrow(
    /unreachable.*Start a PostgreSQL.*DATABASE_URL/s,
  );
});

test('a refused login names the role and says what to do', async () => {
  const databaseUrl = new URL(server.environment.DATABASE_URL);
  databaseUrl.username = 'sumbi_missing_role';
  await expect(withConnection(databaseUrl.href, async () => {})).rejects.toThrow(
    /refused the login of role "sumbi_missing_role".*createuser/s,
  );
});

test('dev refuses a database with members that it did not mark', async () => {
  await server.createMember();
  await expect(claimSampleDatabase(server.environment.DATABASE_URL)).rejects.toThrow(
    'has real members',
  );
});

test('the production server refuses a database that dev marked', async () => {
  const markedServer = await startTestServer();
  onTestFinished(() => markedServer.stop());
  await claimSampleDatabase(markedServer.environment.DATABASE_URL);
  await expect(spawnServerProcess(markedServer.environment)).rejects.toThrow('holds test logins');
});

test('grant makes a member a moderator', async () => {
  const member = await server.createMember();
  await grantRole(server.db, [member.handle, 'moderator']);
  expect((await member.call(accountEndpoints.getMe, {})).roles).toEqual(['moderator']);
});
