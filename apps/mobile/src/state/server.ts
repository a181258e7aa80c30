import type { OpenSocket } from '@floodlit/client/live';
import { checkServerAddress } from './serverAddress';

export const serverUrl = checkServerAddress(process.env.EXPO_PUBLIC_SERVER_URL, { isRelease: !__DEV__ });

// React Native's WebSocket takes a third argument, which the DOM's type for that global lacks.
declare const WebSocket: new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => ReturnType<OpenSocket>;

export const openSocket: OpenSocket = (url, accessToken) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } });
