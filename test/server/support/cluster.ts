import type { TestProject } from 'vitest/node';
import { findPostgres, QUICK_CLUSTER, startPostgres } from '../../support/postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** Missing on a machine that lacks the project's engine. */
    engine?: 'pglite' | 'postgres';
    clusterUrl: string;
  }
}

export async function setup(project: TestProject) {
  if (!findPostgres() && !process.env.CI) {
    console.warn('PostgreSQL is not installed, so the server tests on PostgreSQL are skipped.');
    return undefined;
  }
  const cluster = await startPostgres({ ...QUICK_CLUSTER, max_connections: '500' });
  project.provide('engine', 'postgres');
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
