import { configDefaults, defineConfig } from 'vitest/config';

// These only end a test that hangs, so they leave room for a slow, busy machine.
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 120_000 };

const RULES = 'packages/league/src/**/*.test.ts';

export default defineConfig({
  test: {
    slowTestThreshold: 5_000,
    projects: [
      // The rules are pure, so their files can share a worker's modules.
      { test: { ...TIMEOUTS, name: 'rules', include: [RULES], isolate: false } },
      {
        test: {
          ...TIMEOUTS,
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...configDefaults.exclude, '**/.cache/**', RULES, 'apps/mobile/**', 'test/server/**'],
        },
      },
      'test/server/vitest.*config.ts',
    ],
  },
});
