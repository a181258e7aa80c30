import { browserTokens, openBrowserSocket } from '@floodlit/client/browser';
import { createApi } from '@floodlit/client/http';
import { createLiveFeed } from '@floodlit/client/live';
import { createReads, isDeskRoute } from '@floodlit/client/reads';
import { deskCache } from './deskCache';

// A key of its own, so that the app in the same browser can be signed in as somebody else.
export const api = createApi({ baseUrl: location.origin, tokens: browserTokens('floodlit.console.tokens') });

export const feed = createLiveFeed({ api, openSocket: openBrowserSocket });

export const reads = createReads(api, feed, deskCache, isDeskRoute);
