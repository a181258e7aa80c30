import { hashSync } from '@node-rs/argon2';

/** The server checks a hash at the cost that it was made with, and most tests sign in several times. */
export const cheapHash = (password: string) => hashSync(password, { memoryCost: 8, timeCost: 1 });
