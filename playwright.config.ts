import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';
import { loadEnvFile } from './scripts/support/project';

loadEnvFile();

// Each run empties its output directory, so simultaneous runs need one each. Workers inherit this.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
