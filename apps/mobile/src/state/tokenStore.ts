import { parseJson, type TokenStore } from '@floodlit/client/http';
import { Tokens } from '@floodlit/league/accounts';
import * as SecureStore from 'expo-secure-store';

const KEY = 'floodlit.tokens';
const SIGNED_OUT_KEY = `${KEY}.signedOut`;

// A refresh may finish after the phone is locked and pocketed, and tokens shouldn't travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: async () => parseJson(Tokens, await SecureStore.getItemAsync(KEY, OPTIONS)) ?? null,
  write: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
  signedOut: {
    read: () => SecureStore.getItemAsync(SIGNED_OUT_KEY, OPTIONS),
    write: (text) => SecureStore.setItemAsync(SIGNED_OUT_KEY, text, OPTIONS),
  },
};
