import { defineConfig } from '@playwright/test';
import {
  DEFAULT_CONTEXT_OPTIONS,
  getLaunchOptions,
} from './harness/browserOptions';

export default defineConfig({
  globalSetup: './harness/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...DEFAULT_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
