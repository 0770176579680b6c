import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './test/support/browser';

export default defineConfig({
  globalSetup: './test/support/globalSetup.ts',
  outputDir: '.output/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.e2e.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
    },
  ],
});
