export { logUncaught } from '@floodlit/client/browser';

export const appVersion = () => process.env.APP_VERSION;

/** The main script's name holds a hash, which tells the build. */
export const releaseName = () =>
  document.querySelector<HTMLScriptElement>('script[src*="/index-"]')?.src.split('/').at(-1);

export const systemName = () => navigator.userAgent;
