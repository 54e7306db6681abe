// npm run screenshots -- [AREA...] [--variant phone-dark-ko[-large]]... [--scene NAME]... [--all] [--skip-axe] [--skip-build] [--dev]
import { runCommand } from '@sumbi/api/server/lib/command';
import { loadSampleContent } from '@sumbi/dev/sample/loadSampleContent';
import { importDirectory } from '@sumbi/dev/server/importDirectory';
import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { getLaunchOptions, VIEWPORTS, WEB_BUILD_DIRECTORIES } from '../support/browser';
import { startTestServer } from '../support/testServer';
import { captureScene, type CaptureContext } from './captureScene';
import type { Scene } from './scene';
import { ALL_VARIANT_NAMES, DEFAULT_VARIANT_NAMES, parseVariant, type Variant } from './variants';

const OUTPUT_DIRECTORY = 'screenshots';

/** Joins the pictures into overview images of a few screens each. */
async function writeContactSheets(
  picturePaths: string[],
  variant: Variant,
  pathPrefix: string,
): Promise<void> {
  const isWide = VIEWPORTS[variant.viewport].width > 600;
  const picturesPerSheet = isWide ? 4 : 5;
  for (let start = 0; start < picturePaths.length; start += picturesPerSheet) {
    const paths = picturePaths.slice(start, start + picturesPerSheet);
    const join = { across: isWide ? 2 : paths.length, shim: 12, background: '#777' };
    const sheetPath = `${pathPrefix}-${start / picturesPerSheet + 1}.png`;
    await (paths.length > 1 ? sharp(paths, { join }) : sharp(paths[0])).toFile(sheetPath);
    console.log(sheetPath);
  }
}

async function captureArea(
  capture: CaptureContext,
  area: string,
  scenes: Scene[],
  variant: Variant,
): Promise<void> {
  const picturePaths: string[] = [];
  for (const scene of scenes) {
    const picturePath = `${OUTPUT_DIRECTORY}/${variant.name}/${area}-${scene.name}.png`;
    picturePaths.push(picturePath);
    for (const problem of await captureScene(capture, scene, variant, picturePath)) {
      console.error(`${picturePath}: ${problem}`);
      process.exitCode = 1;
    }
  }
  await writeContactSheets(picturePaths, variant, `${OUTPUT_DIRECTORY}/${area}-${variant.name}`);
}

runCommand(async () => {
  const { values: options, positionals: areas } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES },
      scene: { type: 'string', multiple: true },
      all: { type: 'boolean' },
      dev: { type: 'boolean' },
      'skip-axe': { type: 'boolean' },
      'skip-build': { type: 'boolean' },
    },
  });
  const variants = (options.all ? ALL_VARIANT_NAMES : options.variant).map(parseVariant);
  const scenesByArea = await importDirectory<Scene[]>(new URL('./scenes/', import.meta.url), areas);
  if (!options['skip-build'])
    execSync(`npm run build -w ${options.dev ? 'dev' : 'app'}`, { stdio: 'inherit' });

  const server = await startTestServer({
    webBuildDirectory: WEB_BUILD_DIRECTORIES[options.dev ? 'dev' : 'production'],
  });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const sample = await loadSampleContent(server.context, server.origin);
    const capture = { browser, server, sample, runsAxe: !options['skip-axe'] };
    for (const variant of variants) {
      for (const [area, scenes] of scenesByArea) {
        const selectedScenes = scenes.filter(
          (scene) => options.scene?.includes(scene.name) ?? true,
        );
        await captureArea(capture, area, selectedScenes, variant);
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
});
