import { build } from 'esbuild';
import packageJson from '../package.json';

await build({
  entryPoints: { main: 'server/main.ts', remuxWorker: 'server/services/media/remuxWorker.js' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@sumbi/core'),
});
