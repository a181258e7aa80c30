import { logFailure, logger } from '@floodlit/client/log';
import { AppState } from 'react-native';

let started: Promise<void> | undefined;

async function start() {
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox('/app/sw.js');
  workbox.addEventListener('waiting', () => workbox.messageSkipWaiting());
  await workbox.register();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') workbox.update().catch(logFailure('Looking for a new release', 'info'));
  });
}

/**
 * Has a service worker keep the app's files, and swap in a new release for the next launch. The swap
 * deletes this release's files, so call it only once the page has loaded all of its own.
 */
export async function keepAppOffline() {
  // A browser allows no worker without HTTPS.
  if (!('serviceWorker' in navigator)) return;
  await (started ??= start().catch((error: unknown) => {
    logger.warn('Saving the app for offline use', error);
    started = undefined;
  }));
}
