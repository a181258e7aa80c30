import pRetry from 'p-retry';

/** For background work that has no caller to report to: tries until the database is back, or `signal` aborts. */
export const untilDatabaseAnswers = <Result>(
  attempt: () => Promise<Result>,
  signal: AbortSignal,
  onFailure?: (error: Error) => void,
) =>
  pRetry(attempt, {
    retries: Infinity,
    minTimeout: 100,
    maxTimeout: 2_000,
    signal,
    onFailedAttempt: ({ error }) => onFailure?.(error),
  });
