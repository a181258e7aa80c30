import { logFailure } from '@floodlit/client/log';

/** The service worker answers an image's request from this cache. */
const CACHE = 'floodlit-pass';

export async function keepPicture(url: string) {
  const cache = await caches.open(CACHE);
  // Another origin's answer can't be read, and may be an error page. So a kept one must prove to be a picture.
  const isKept = async () =>
    (await cache.match(url)) !== undefined &&
    Object.assign(new Image(), { referrerPolicy: 'no-referrer', src: url })
      .decode()
      .then(() => true, logFailure('Decoding a kept picture'));
  if (!(await isKept()))
    await cache.put(url, await fetch(url, { mode: 'no-cors', referrerPolicy: 'no-referrer' }));
  return url;
}

export async function eraseKeptPictures() {
  await caches.delete(CACHE);
}
