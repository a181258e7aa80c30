import { createApi } from '@floodlit/client/http';
import { createLiveFeed } from '@floodlit/client/live';
import { createReads } from '@floodlit/client/reads';
import { diskCache } from './diskCache';
import { openSocket, serverUrl } from './server';
import { tokenStore } from './tokenStore';

export const api = createApi({ baseUrl: serverUrl, tokens: tokenStore });

export const feed = createLiveFeed({ api, openSocket });

export const reads = createReads(api, feed, diskCache);
