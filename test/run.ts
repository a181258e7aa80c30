import { availableParallelism } from 'node:os';
import { concurrently } from 'concurrently';
import { installChromiumIfMissing } from './support/chromium';

/** Runs the commands in order, one on each core, and says whether all of them passed. */
function runAll(commands: Record<string, string>) {
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command })),
    { maxProcesses: availableParallelism(), padPrefix: true, timings: true },
  );
  return result.then(
    () => true,
    () => false,
  );
}

await installChromiumIfMissing();

// Longest first, so that the cores finish together.
const checks = {
  jest: 'npm run -s test:phone -- --maxWorkers=50%',
  // Fault tests mostly wait, so a worker for each core still leaves room for the other commands.
  vitest: 'npm run -s test:node -- --maxWorkers=100%',
  build: 'npm run -s build',
  lint: 'npm run -s lint',
  types: 'npm run -s typecheck',
};

// The browser tests need the build, and get the machine to themselves because real seconds pass in them.
const passed = (await runAll(checks)) && (await runAll({ browser: 'npm run -s test:browser' }));
process.exitCode = passed ? 0 : 1;
