import { configDefaults, defineConfig } from 'vitest/config';

// These only end a test that hangs, so they leave room for a slow, busy machine.
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 120_000 };

/** One mocks a module, and one needs an empty log. All other files share their worker's modules. */
const ISOLATED = [
  'apps/server/src/features/accounts/passwords.test.ts',
  'packages/client/src/log/report.test.ts',
];

export default defineConfig({
  test: {
    slowTestThreshold: 5_000,
    projects: [
      { test: { ...TIMEOUTS, name: 'isolated', include: ISOLATED } },
      {
        test: {
          ...TIMEOUTS,
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [
            ...configDefaults.exclude,
            ...ISOLATED,
            '**/.cache/**',
            'apps/mobile/**',
            'test/server/**',
          ],
          isolate: false,
          setupFiles: 'test/support/restoreGlobals.ts',
        },
      },
      'test/server/vitest.*config.ts',
    ],
  },
});
