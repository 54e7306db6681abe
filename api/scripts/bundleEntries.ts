import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';
import packageJson from '../package.json';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** `entryPoints` maps the name of each bundle to its source file, relative to api/. */
export async function bundleEntries(entryPoints: Record<string, string>): Promise<void> {
  await build({
    entryPoints,
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    // The core workspace is TypeScript source, so it is bundled.
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@sumbi/core'),
  });
}
