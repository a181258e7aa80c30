import { ZodError } from 'zod';
import { withoutParameters } from '../platform/database/errors';

/** An error as a line for the terminal. */
export function describeFailure(error: unknown): string {
  if (error instanceof ZodError) return error.issues.map(({ message }) => message).join('\n');
  // Node tries each of a host's addresses, and the error that gathers their failures has no message.
  if (error instanceof AggregateError) return error.errors.map(describeFailure).join(', ');
  return error instanceof Error ? withoutParameters(error).message : String(error);
}

/** Gives a handler that rethrows an error under a line that names the settings to check. */
export const blame = (problem: string) => (cause: unknown) => {
  throw new Error(`${problem}: ${describeFailure(cause)}`, { cause });
};
