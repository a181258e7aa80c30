import { createApi } from '@floodlit/client/http';
import { createLiveFeed } from '@floodlit/client/live';
import { createReads, MATCH_PREFIX } from '@floodlit/client/reads';
import { diskCache } from './diskCache';
import { openSocket, serverUrl } from './server';
import { tokenStore } from './tokenStore';

export const api = createApi({ baseUrl: serverUrl, tokens: tokenStore });

export const feed = createLiveFeed({ api, openSocket });

export const reads = createReads(api, feed, {
  ...diskCache,
  // A match is saved from the feed's book, and not under its path.
  savedAt: (key) => diskCache.savedAt(key.replace(/^\/matches\/(?=[^/]+$)/, MATCH_PREFIX)),
});
