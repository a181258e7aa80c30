import { logFailure } from '@floodlit/client/log';

async function register() {
  const worker = await navigator.serviceWorker.register('/console/sw.js');
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(logFailure('Looking for a new release', 'info'));
  });
}

/** Has a service worker keep the console's files, and fetch a new release for the next launch. */
export function keepConsoleOffline() {
  // A browser allows no worker without HTTPS.
  if ('serviceWorker' in navigator)
    register().catch(logFailure('Saving the console for offline use', 'info'));
}
