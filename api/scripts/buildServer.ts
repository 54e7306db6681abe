import { build } from 'esbuild';
import packageJson from '../package.json';

await build({
  entryPoints: ['server/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@sumbi/core'),
});
