import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fromRoot } from '@floodlit/dev/paths';
import { concurrently, type CloseEvent } from 'concurrently';
import { z } from 'zod';
import { installChromiumIfMissing } from './support/chromium';
import { findPostgres } from './support/postgres';

const REPORTS = fromRoot('.cache/reports');
const reportOf = (name: string) => `${REPORTS}/${name}.json`;

// With the default of 16 MB, collecting garbage takes a tenth of the time.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** Jest's and Vitest's report, or Playwright's. */
const Counts = z.union([
  z
    .object({ numPassedTests: z.int(), numFailedTests: z.int() })
    .transform((report) => ({ passed: report.numPassedTests, failed: report.numFailedTests })),
  z
    .object({ stats: z.object({ expected: z.int(), unexpected: z.int() }) })
    .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected })),
]);

const totals = { passed: 0, failed: 0 };

function count({ command, exitCode }: CloseEvent) {
  const report = reportOf(command.name);
  const counts = existsSync(report) ? Counts.parse(JSON.parse(readFileSync(report, 'utf8'))) : undefined;
  totals.passed += counts?.passed ?? 0;
  // A command that fails with no failed test, as lint does, is one failure.
  totals.failed += counts?.failed || Number(exitCode !== 0);
}

/** Runs the commands in order, one on each core, unless something has failed already. */
async function runAll(commands: Record<string, string>) {
  if (totals.failed > 0) return;
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({
      name,
      command,
      env: { NODE_OPTIONS, PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf(name) },
    })),
    { maxProcesses: availableParallelism(), padPrefix: true, timings: true },
  );
  (await result.catch((ends: CloseEvent[]) => ends)).forEach(count);
}

await installChromiumIfMissing();
rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });

// Outside CI, the server tests run once: on PostgreSQL, which shows races, if the machine has it.
const engines = !process.env.CI && findPostgres() ? '--project="!pglite"' : '';

const vitest = runAll({
  // The build saves a migrated PGlite, which each worker would otherwise make for itself.
  vitest: `npm run -s build -w @floodlit/dev && npm run -s test:node -- ${engines} --maxWorkers=100% --reporter=default --reporter=json --outputFile="${reportOf('vitest')}"`,
});

await runAll({ build: 'npm run -s build', lint: 'npm run -s lint', types: 'npm run -s typecheck' });

// Jest starts late, to use the core that is idle as Vitest ends and the browsers start. In one process, it
// transforms each file once.
const jest = runAll({
  jest: `npm run -s test:phone -- --runInBand --json --outputFile="${reportOf('jest')}"`,
});
await vitest;

// These take minutes, and replace files that the other tests use.
if (process.env.CI) await runAll({ packages: 'npm run -s pretest:release' });

await runAll({
  browser: 'npm run -s test:browser -- --reporter=list,json',
  ...(process.env.CI && { release: 'npm run -s test:browser -- --config=release --reporter=list,json' }),
});
await jest;

console.log(`${totals.passed} passed, ${totals.failed} failed`);
process.exitCode = totals.failed > 0 ? 1 : 0;
