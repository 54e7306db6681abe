import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/browser';

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
