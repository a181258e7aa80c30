import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    slowTestThreshold: 5_000,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...configDefaults.exclude, '**/.cache/**', 'apps/mobile/**', 'test/server/**'],
          // These only end a test that hangs, so they leave room for a slow, busy machine.
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      'test/server/vitest.*config.ts',
    ],
  },
});
