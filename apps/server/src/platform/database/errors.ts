import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, which may be private; the driver's own error doesn't. */
export const withoutParameters = (error: Error) =>
  error instanceof DrizzleQueryError ? (error.cause ?? new Error('A query failed.')) : error;

/** The name of the constraint that a failed query broke, if it broke one. */
export const brokenConstraint = (error: unknown) =>
  error instanceof DrizzleQueryError && error.cause && 'constraint' in error.cause
    ? error.cause.constraint
    : undefined;

// SQLSTATEs: a connection fault, no room (connections, disk or memory), a shutdown or cancellation, read-only.
const OUTAGE_CODES = /^(08|53|57|25006)/;

/** Whether a query failed for the state that the database is in, and not for anything in the query. */
export function isDatabaseOutage(error: unknown) {
  if (!(error instanceof DrizzleQueryError && error.cause)) return false;
  const { cause } = error;
  if ('severity' in cause && 'code' in cause) {
    return cause.severity === 'FATAL' || OUTAGE_CODES.test(String(cause.code));
  }
  // PostgreSQL gave no answer: the link failed, unless the driver could not encode a parameter.
  return !(cause instanceof TypeError || cause instanceof RangeError);
}
