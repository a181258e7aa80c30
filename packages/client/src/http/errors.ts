import type { ErrorAnswer } from '@floodlit/league/api';

/** Nothing usable came back in time, so a write may or may not have been saved. */
export class NoAnswer extends Error {
  override readonly name = 'NoAnswer';

  constructor(cause?: unknown) {
    super("Can't connect", { cause });
  }
}

/** The server said no. Its message is fit to show a member. */
export class Refused extends Error {
  override readonly name = 'Refused';
  readonly status: number;
  readonly code: string;

  constructor(status: number, { code, message }: ErrorAnswer) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const isRefusedWith = (error: unknown, ...statuses: number[]) =>
  error instanceof Refused && statuses.includes(error.status);

/** Whether the same call may succeed later. */
export const isTransient = (error: unknown) =>
  error instanceof NoAnswer || (error instanceof Refused && (error.status >= 500 || error.status === 429));
