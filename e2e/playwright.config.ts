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
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...DEFAULT_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
