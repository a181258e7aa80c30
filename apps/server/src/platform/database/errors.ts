import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, which may be private; the driver's own error doesn't. */
export const withoutParameters = (error: Error) =>
  error instanceof DrizzleQueryError ? (error.cause ?? new Error('A query failed.')) : error;

/** The name of the constraint that a failed query broke, if it broke one. */
export const brokenConstraint = (error: unknown) =>
  error instanceof DrizzleQueryError && error.cause && 'constraint' in error.cause
    ? error.cause.constraint
    : undefined;
