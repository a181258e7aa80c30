import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id at the library's default cost, which is the one that OWASP advises. */
export const hashPassword = (password: string) => hash(normalised(password));

/** Takes as long when there is no hash to check, so that timing doesn't tell whether an account exists. */
export async function matchesHash(stored: string | null | undefined, password: string) {
  if (stored) return verify(stored, normalised(password));
  await hashPassword(password);
  return false;
}
