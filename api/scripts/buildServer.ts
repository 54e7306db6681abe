import { bundleEntries } from './bundleEntries';

await bundleEntries({
  main: 'server/main.ts',
  remuxWorker: 'server/services/media/remuxWorker.js',
});
