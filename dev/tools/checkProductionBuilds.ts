// Fails if a production build holds code or assets that must not ship.
import { runCommand } from '@sumbi/api/server/lib/command';
import { SetupError } from '@sumbi/api/server/lib/settings';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const TOOLING_SOURCE = /^[./]*(dev|test|bench)\/|\.test\.tsx?$|node_modules\/@notifee\//;
const WEB_ONLY_SOURCE = /node_modules\/(leaflet|world-atlas|idb|react-native-web|react-dom)\//;

const IMAGE_EXTENSIONS = ['png', 'xml'];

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

/** The icon set is the only font asset, because a config plugin embeds the text font. */
async function checkPhoneAssets(platform: 'ios' | 'android'): Promise<void> {
  const metadata = JSON.parse(await readFile('app/dist-phone/metadata.json', 'utf8'));
  const assets: { ext: string }[] = metadata.fileMetadata[platform].assets;
  const extensions = assets
    .map(({ ext }) => ext)
    .filter((extension) => !IMAGE_EXTENSIONS.includes(extension));
  if (extensions.join() !== 'ttf') {
    throw new SetupError(
      `The ${platform} assets must be images and one ttf file, not: ${extensions.join(', ')}`,
    );
  }
}

runCommand(async () => {
  await checkPhoneAssets('ios');
  await checkPhoneAssets('android');
  for (const [directory, patterns] of Object.entries(FORBIDDEN_SOURCES)) {
    const sources = await listBundledSources(directory);
    const forbidden = sources.filter((source) => patterns.some((pattern) => pattern.test(source)));
    if (forbidden.length > 0)
      throw new SetupError(`${directory} must not contain:\n${forbidden.join('\n')}`);
    console.log(`${directory}: none of ${sources.length} source files is forbidden.`);
  }
});
