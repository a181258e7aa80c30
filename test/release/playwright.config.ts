import { defineConfig } from '@playwright/test';
import config from '../playwright.config';

// One worker, so that the package is installed once.
export default defineConfig(config, {
  testIgnore: [],
  outputDir: 'test-results',
  workers: 1,
  timeout: 300_000,
});
