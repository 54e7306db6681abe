import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getLaunchOptions } from './support/browser';

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: Math.min(Math.max(availableParallelism() - 1, 2), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
