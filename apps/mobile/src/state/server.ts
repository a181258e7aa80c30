import type { OpenSocket } from '@floodlit/client/live';

const setting = process.env.EXPO_PUBLIC_SERVER_URL;
if (!setting) throw new Error("Build the app with EXPO_PUBLIC_SERVER_URL set to the league's server.");

export const serverUrl: string = setting;

// React Native's WebSocket takes a third argument, which the DOM's type for that global lacks.
declare const WebSocket: new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => ReturnType<OpenSocket>;

export const openSocket: OpenSocket = (url, accessToken) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } });
