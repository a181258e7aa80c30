import { parseJson, type TokenStore } from '@floodlit/client/http';
import { Tokens } from '@floodlit/league/accounts';
import * as SecureStore from 'expo-secure-store';

const KEY = 'floodlit.tokens';
const SIGNED_OUT_KEY = `${KEY}.signedOut`;

// A refresh may finish after the phone is locked and pocketed, and tokens shouldn't travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const store = (key: string, text: string | null) =>
  text ? SecureStore.setItemAsync(key, text, OPTIONS) : SecureStore.deleteItemAsync(key, OPTIONS);

export const tokenStore: TokenStore = {
  read: async () => parseJson(Tokens, await SecureStore.getItemAsync(KEY, OPTIONS)) ?? null,
  write: (tokens) => store(KEY, tokens && JSON.stringify(tokens)),
  signedOut: {
    read: () => SecureStore.getItemAsync(SIGNED_OUT_KEY, OPTIONS),
    write: (text) => store(SIGNED_OUT_KEY, text),
  },
};
