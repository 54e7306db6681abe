import { ADD_RESORT_USAGE, addResort } from './commands/addResort';
import { grantRole } from './commands/grantRole';
import { IMPORT_USAGE, importFile } from './commands/importFile';
import { runCommand } from './lib/command';
import { createDatabase, createPool, type Database } from './lib/database';
import { createLogger } from './lib/logger';
import { loadEnvironmentFile, parseSettings, settingsSchema, SetupError } from './lib/settings';
import { prepareDatabase } from './prepareDatabase';

/** Returns the text to print. */
type AdminCommand = (db: Database, args: string[]) => Promise<string>;

const COMMANDS = new Map<string, AdminCommand>([
  ['grant', grantRole],
  ['add-resort', addResort],
  ['import', importFile],
]);

const USAGE = `Usage: npm run admin -- COMMAND
  grant HANDLE moderator
  ${ADD_RESORT_USAGE}
  ${IMPORT_USAGE}`;

runCommand(async () => {
  const [commandName = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(commandName);
  if (!command) throw new SetupError(USAGE);
  loadEnvironmentFile();
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger('warn');
  const pool = createPool(DATABASE_URL, logger);
  const db = createDatabase(pool);
  await prepareDatabase(DATABASE_URL, { db, pool, logger });
  console.log(await command(db, args));
  await pool.end();
});
