import { browserTokens } from '@floodlit/client/browser';

export const tokenStore = browserTokens('floodlit.tokens');
