export { logUncaught } from '@floodlit/client/browser';

// All that expo-clipboard does here, and its pictures and HTML stay out of the first download.
export const copyText = (text: string) => navigator.clipboard.writeText(text);

/** The main script's name holds a hash, which tells the build. */
export const releaseName = () =>
  document.querySelector<HTMLScriptElement>('script[src*="/index-"]')?.src.split('/').at(-1);

export const systemName = () => navigator.userAgent;
