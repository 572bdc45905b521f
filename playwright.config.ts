import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT, browserOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: browserOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
