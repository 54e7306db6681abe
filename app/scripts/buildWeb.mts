// Builds the web app of the Expo project in the working directory into its dist directory.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { runExpo } from './expoCli.mjs';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(js|css|json|topojson|ttf)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

runExpo(['export', '--platform', 'web', ...process.argv.slice(2)]);

await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico}', '**/land-{110m,50m}.*.topojson'],
  // The default ignores node_modules, under which Expo exports the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

for (const fileName of await readdir(OUTPUT_DIRECTORY, { recursive: true })) {
  if (!COMPRESSIBLE_FILE.test(fileName)) continue;
  const filePath = join(OUTPUT_DIRECTORY, fileName);
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
  // Brotli is slow to compress, and gains little on the other types.
  if (fileName.endsWith('.js')) {
    await writeFile(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  }
}
