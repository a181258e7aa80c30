import { openBrowserSocket } from '@floodlit/client/browser';

export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;

export const openSocket = openBrowserSocket;
