// Reads the source maps of the production builds and fails if one holds code that must not ship.
import { runCommand } from '@sumbi/api/server/lib/command';
import { SetupError } from '@sumbi/api/server/lib/settings';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const TOOLING_SOURCE = /^[./]*(dev|test|bench)\/|\.test\.tsx?$|node_modules\/@notifee\//;
const WEB_ONLY_SOURCE = /node_modules\/(leaflet|world-atlas|idb|react-native-web|react-dom)\//;

const FORBIDDEN_SOURCES: Record<string, RegExp[]> = {
  'api/dist': [TOOLING_SOURCE],
  'app/dist': [TOOLING_SOURCE],
  'app/dist-phone': [TOOLING_SOURCE, WEB_ONLY_SOURCE],
};

async function listBundledSources(directory: string): Promise<string[]> {
  const sources: string[] = [];
  for (const fileName of await readdir(directory, { recursive: true })) {
    if (!fileName.endsWith('.js.map')) continue;
    sources.push(...JSON.parse(await readFile(join(directory, fileName), 'utf8')).sources);
  }
  if (sources.length === 0) throw new SetupError(`${directory} has no source maps.`);
  return sources;
}

runCommand(async () => {
  for (const [directory, patterns] of Object.entries(FORBIDDEN_SOURCES)) {
    const sources = await listBundledSources(directory);
    const forbidden = sources.filter((source) => patterns.some((pattern) => pattern.test(source)));
    if (forbidden.length > 0)
      throw new SetupError(`${directory} must not contain:\n${forbidden.join('\n')}`);
    console.log(`${directory}: none of ${sources.length} source files is forbidden.`);
  }
});
