import type { Problem, Seen } from '@floodlit/league/api';
import { isEqual } from 'es-toolkit';

/** A request that the server won't carry out, with a message fit to show a member. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const invalid = (message: string) => new Refusal(400, 'invalid', message);

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

export const notFound = (thing: string) => new Refusal(404, 'not_found', `There is no such ${thing}.`);

export const conflict = (code: string, message: string) => new Refusal(409, code, message);

/** The first row, or a 404 that names the thing. */
export function found<Row>([row]: Row[], thing: string) {
  if (row === undefined) throw notFound(thing);
  return row;
}

export function refuseIf(problem: Problem | null | undefined) {
  if (problem) throw conflict(problem.code, problem.message);
}

/** Refuses a form whose record has changed since it was opened. A retry passes, as the record holds what it sent. */
export function refuseIfChanged(record: object, form: { seen?: Seen }) {
  const isChanged = Object.entries(record).some(
    ([field, value]) =>
      form.seen &&
      field in form.seen &&
      !isEqual(value, form.seen[field]) &&
      !isEqual(value, Reflect.get(form, field)),
  );
  if (isChanged) {
    throw conflict('changed_meanwhile', 'This was changed while you had it open. Check it and save again.');
  }
}
