import pLimit from 'p-limit';
import { Refusal } from '../../platform/http/refusal';
import { createMemberTurns, createTurns } from '../../platform/http/turns';

/** More than a whole arena, which shares one network address. */
export const MAX_SIGN_INS_FROM_A_NETWORK = 400;
// About as many as can be hashed before an app gives up on its request.
const MAX_SIGN_INS = 800;
const AT_ONCE = 4;

const refusal = () => new Refusal(429, 'busy', 'Too many people are signing in. Try again in a moment.');

interface Origin {
  ip: string;
  /** The account or session that a device has proved it signed in to before. */
  knownAs?: string;
}

/** Each sign-in costs a hash. Networks take turns, so a flood delays only its own, and no known device at all. */
export function createSignInTurns() {
  const known = createMemberTurns();
  const inAll = createTurns({ atOnce: MAX_SIGN_INS, most: MAX_SIGN_INS, refusal });
  // Newest first, so that whoever comes after a burst doesn't wait for it.
  const byNetwork = createTurns({
    atOnce: AT_ONCE,
    most: MAX_SIGN_INS_FROM_A_NETWORK,
    newestFirst: true,
    refusal,
  });
  const working = pLimit(AT_ONCE);

  return <Result>({ ip, knownAs }: Origin, work: () => Promise<Result>) =>
    knownAs ? known(knownAs, work) : inAll('strangers', () => byNetwork(ip, () => working(work)));
}

export type SignInTurns = ReturnType<typeof createSignInTurns>;
