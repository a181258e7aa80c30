import type { Tokens } from '@floodlit/league/accounts';
import { logger } from '../log';
import { NoAnswer } from './errors';

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
  /** Reports what others write, for a store that browser tabs share. */
  watch?(listener: (tokens: Tokens | null) => void): void;
  /** Holds the refresh tokens of sessions that were signed out here, until the server has ended them too. */
  signedOut?: { read(): Promise<string | null>; write(text: string | null): Promise<void> };
}

export function memoryTokens(tokens: Tokens | null = null): TokenStore {
  return {
    read: () => Promise.resolve(tokens),
    write(next) {
      tokens = next;
      return Promise.resolve();
    },
  };
}

/** Holds the tokens in memory, so that a store that fails for a while, as on a locked phone, costs no session. */
export function holdTokens(store: TokenStore, onSwitchedElsewhere: () => void) {
  let held: Tokens | null | undefined;
  let isSaved = true;

  store.watch?.((tokens) => {
    const hasSwitched = held !== undefined && !held !== !tokens;
    held = tokens;
    if (hasSwitched) onSwitchedElsewhere();
  });

  async function replace(tokens: Tokens | null) {
    held = tokens;
    isSaved = false;
    try {
      await store.write(tokens);
      isSaved = held === tokens;
    } catch (error) {
      // `current` tries again.
      logger.warn('Storing tokens', error);
    }
  }

  /** Asks the store, where another tab may have left newer tokens. */
  async function reread() {
    const before = held;
    try {
      const stored = await store.read();
      if (isSaved && held === before) held = stored;
    } catch (error) {
      if (held === undefined) throw new NoAnswer(error);
    }
    return held ?? null;
  }

  async function current() {
    if (held === undefined) return reread();
    if (!isSaved) await replace(held);
    return held;
  }

  return { current, reread, replace };
}
