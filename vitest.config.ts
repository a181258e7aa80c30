import { configDefaults, defineConfig } from 'vitest/config';

/** These mock a module, or read what it has gathered. All other files share their worker's modules. */
const ISOLATED = ['apps/server/src/features/accounts/passwords.test.ts', 'packages/client/src/log/*.test.ts'];

export default defineConfig({
  test: {
    slowTestThreshold: 5_000,
    projects: [
      { test: { name: 'isolated', include: ISOLATED } },
      {
        test: {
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
          // These only end a test that hangs, so they leave room for a slow, busy machine.
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      'test/server/vitest.*config.ts',
    ],
  },
});
