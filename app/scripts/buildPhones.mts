// Exports the iOS and Android JavaScript bundles into dist-phone. It needs no platform SDK.
import { runExpo } from './expoCli.mjs';

// The Hermes compiler is not available on every host, and plain JavaScript can be inspected.
runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--no-minify',
  '--source-maps',
  '--output-dir',
  'dist-phone',
]);
