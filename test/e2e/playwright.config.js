import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';

import {CHROMIUM_LAUNCH_OPTIONS} from '../support/chromium.js';

export default defineConfig({
  globalSetup: './support/buildWebApp.js',
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
