import { runCommand } from '@sumbi/api/server/lib/command';
import { SetupError } from '@sumbi/api/server/lib/settings';
import { isProgramInstalled } from '@sumbi/dev/server/programs';
import { chromium } from 'playwright-core';
import { getLaunchOptions } from './browser';
import { startTestServer } from './testServer';

async function checkChromium(): Promise<void> {
  try {
    await (await chromium.launch(getLaunchOptions())).close();
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new SetupError(
      `Chromium did not start: ${reason}\nInstall Chromium or Chrome, or set CHROMIUM_PATH to its executable.`,
    );
  }
}

runCommand(async () => {
  await (await startTestServer()).stop();
  await checkChromium();
  if (!isProgramInstalled('ffmpeg')) {
    console.log('ffmpeg is not installed: the tests of light video renditions are skipped.');
  }
});
