export { openBrowserSocket as openSocket } from '@floodlit/client/browser';

export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;
