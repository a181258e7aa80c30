import { defineProject } from 'vitest/config';
import { SERVER_TESTS } from './support/project.ts';

export default defineProject({
  test: { ...SERVER_TESTS, name: 'pglite', exclude: ['processes/**'], provide: { engine: 'pglite' } },
});
