import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../../platform/http/refusal';

// Node's four worker threads also check tokens and compress scores, which must not queue behind sign-ins.
const hashing = pLimit(2);
// About as many as can be hashed before an app gives up on its request.
const MAX_WAITING = 1_000;

async function inTurn<Result>(work: () => Promise<Result>) {
  if (hashing.pendingCount >= MAX_WAITING) {
    throw new Refusal(503, 'busy', 'Too many people are signing in. Try again in a moment.');
  }
  return hashing(work);
}

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id at the library's default cost, which is the one that OWASP advises. */
export const hashPassword = (password: string) => inTurn(() => hash(normalised(password)));

/** Takes as long when there is no hash to check, so that timing doesn't tell whether an account exists. */
export async function matchesHash(stored: string | undefined, password: string) {
  if (stored) return inTurn(() => verify(stored, normalised(password)));
  await hashPassword(password);
  return false;
}
