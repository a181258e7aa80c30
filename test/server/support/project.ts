/** What the two engines' projects share. */
export const SERVER_TESTS = {
  include: ['**/*.test.ts'],
  // A worker keeps its modules and its database from file to file; each test empties the database.
  isolate: false,
  // These only end a test that hangs, so they leave room for a slow, busy machine.
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 30_000, interval: 10 }, requireAssertions: true },
};
