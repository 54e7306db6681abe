import { systemClock } from '@sumbi/api/server/lib/clock';
import { runCommand } from '@sumbi/api/server/lib/command';
import { parseSettings, settingsSchema } from '@sumbi/api/server/lib/settings';
import { startServer } from '@sumbi/api/server/server';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@sumbi/app/scripts/expoCli.mjs';
import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { loadSampleContent } from '../sample/loadSampleContent';
import { describeTestLogins } from '../sample/members';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases';
import { startInboxPage } from './inboxPage';
import { localReceiptVerifier } from './localReceiptVerifier';
import { startMailInbox } from './mailInbox';
import { isProgramInstalled } from './programs';
import { claimSampleDatabase } from './sampleDatabase';

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const MEDIA_DIRECTORY = fileURLToPath(new URL('../../.data/media', import.meta.url));

function startExpo(port: number, apiPort: number): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
  });
}

runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const needsSampleContent = await claimSampleDatabase(databaseUrl);
  const apiPort = await getPort({ port: 3000 });
  const appPort = await getPort({ port: 8081 });
  const inboxPort = await getPort({ port: 8025 });

  const inbox = await startMailInbox();
  await startInboxPage(inbox, inboxPort);
  const settings = parseSettings(settingsSchema, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${appPort}`,
    // A restart invalidates access tokens, which the app then refreshes.
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Sumbi <hello@sumbi.test>',
    MEDIA_DIR: MEDIA_DIRECTORY,
    // A phone on the same network connects to this machine's address.
    HOST: '0.0.0.0',
    PORT: String(apiPort),
    LOG_LEVEL: 'warn',
  });
  const services = { clock: systemClock, receiptVerifier: localReceiptVerifier };
  const server = await startServer({ settings, services });
  if (needsSampleContent) {
    console.log('Loading sample content…');
    await loadSampleContent(server.context, `http://127.0.0.1:${apiPort}`);
  }

  console.log(`
Sumbi is running.
  App    ${settings.PUBLIC_URL}
  API    http://localhost:${apiPort}/api
  Inbox  http://localhost:${inboxPort}

${describeTestLogins()}
`);
  if (!isProgramInstalled('ffmpeg')) {
    console.log('ffmpeg is not installed: videos play as uploaded, without a light rendition.\n');
  }
  const expo = startExpo(appPort, apiPort);
  await Promise.race([once(expo, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  expo.kill();
  await server.stop();
  process.exit(expo.exitCode ?? 0);
});
