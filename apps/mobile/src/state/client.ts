import { createApi } from '@floodlit/client/http';
import { createLiveFeed } from '@floodlit/client/live';
import { openSocket, serverUrl } from './server';
import { tokenStore } from './tokenStore';

export const api = createApi({ baseUrl: serverUrl, tokens: tokenStore });

export const feed = createLiveFeed({ api, openSocket });

export const onPong = (listener: () => void) =>
  feed.on('message', ({ type }) => {
    if (type === 'pong') listener();
  });
