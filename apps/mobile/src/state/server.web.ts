import { openBrowserSocket } from '@floodlit/client/browser';

export const serverUrl = location.origin;

export const openSocket = openBrowserSocket;
