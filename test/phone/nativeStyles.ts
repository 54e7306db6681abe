import { readFileSync } from 'node:fs';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

const STYLESHEET_PATH = require.resolve('../../app/global.css');

/** Resolves class names as on a phone. Under Jest, NativeWind otherwise ignores them. */
export function enableNativeStyles() {
  let css;

  beforeAll(async () => {
    // NativeWind's Tailwind preset reads this when it loads.
    process.env.NATIVEWIND_OS = Platform.OS;
    const processor = postcss([tailwind(require('../../app/tailwind.config'))]);
    const source = readFileSync(STYLESHEET_PATH, 'utf8');
    ({ css } = await processor.process(source, { from: STYLESHEET_PATH }));
    setupAllComponents();
  });

  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
