import type { ErrorAnswer } from '@floodlit/league/api';

/** The ways in which a call fails through no fault of its author, and how each is put to them. */
export const TROUBLE_MESSAGES = {
  no_connection: "Can't connect",
  server_trouble: 'The server is having trouble',
  bad_answer: "Can't read the server's answer",
  app_too_old: 'Floodlit needs an update',
} as const;

export type Trouble = keyof typeof TROUBLE_MESSAGES;

/** Nothing usable came back in time, so a write may or may not have been saved. */
export class NoAnswer extends Error {
  override readonly name = 'NoAnswer';
  readonly kind: Trouble;

  constructor(cause?: unknown, kind: Trouble = 'no_connection') {
    super(TROUBLE_MESSAGES[kind], { cause });
    this.kind = kind;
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

/** Undefined for a refusal that would be the same next time, and for anything that isn't a call's failure. */
export function troubleOf(error: unknown): Trouble | undefined {
  if (error instanceof NoAnswer) return error.kind;
  return error instanceof Refused && (error.status >= 500 || error.status === 429)
    ? 'server_trouble'
    : undefined;
}

/** Whether the same call may succeed later. */
export const isTransient = (error: unknown) => troubleOf(error) !== undefined;
