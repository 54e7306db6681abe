import { once } from 'node:events';
import { systemClock } from './lib/clock';
import { runCommand } from './lib/command';
import { withConnection } from './lib/databaseConnection';
import { hasSampleMarker } from './lib/sampleMarker';
import { loadEnvironmentFile, parseSettings, settingsSchema, SetupError } from './lib/settings';
import { WEB_BUILD_DIRECTORY } from './paths';
import { startServer } from './server';

runCommand(async () => {
  loadEnvironmentFile();
  const settings = parseSettings(settingsSchema, process.env);
  if (await withConnection(settings.DATABASE_URL, hasSampleMarker)) {
    throw new SetupError(
      'DATABASE_URL names a development database that holds test logins. Use another database.',
    );
  }
  const server = await startServer({
    settings,
    services: { clock: systemClock },
    webBuildDirectory: WEB_BUILD_DIRECTORY,
  });
  server.context.logger.info({ host: settings.HOST, port: server.port }, 'server started');
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
});
