import { TROUBLE_MESSAGES, type Trouble } from '../http';
import type { Write } from './outbox';

const causeOf = (trouble?: Trouble) =>
  trouble && trouble !== 'no_connection' ? TROUBLE_MESSAGES[trouble] : undefined;

export const notSavedText = (trouble?: Trouble) => `${causeOf(trouble) ?? 'No connection'} — not saved`;

/** What to say of a write that is waiting or not known. */
export function progressText({ state, trouble }: Pick<Write, 'state' | 'trouble'>) {
  const progress = state === 'unknown' ? 'Checking whether it was saved…' : 'Waiting to send';
  const cause = causeOf(trouble);
  return cause ? `${cause}. ${progress}` : progress;
}
