import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  testIgnore: 'test/{release,last-release}/**',
  fullyParallel: true,
  workers: availableParallelism(),
  reporter: 'list',
  // These only end a test that hangs, so they leave room for a slow, busy machine.
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
