import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Node's four worker threads also check tokens and compress scores, which must not queue behind sign-ins.
const inTurn = pLimit(2);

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
