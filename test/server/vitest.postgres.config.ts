import { defineProject } from 'vitest/config';
import { SERVER_TESTS } from './support/project.ts';

export default defineProject({
  test: {
    ...SERVER_TESTS,
    name: 'postgres',
    root: import.meta.dirname,
    globalSetup: ['support/cluster.ts', 'processes/bundle.ts'],
  },
});
