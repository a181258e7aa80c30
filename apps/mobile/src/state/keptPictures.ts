import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Not expo-image's cache, which the system empties as it sees fit.
const folder = () => new Directory(Paths.document, 'pass');

/** Stores a picture until sign-out, and gives an address that shows it with no connection. */
export async function keepPicture(url: string) {
  const kept = new File(folder(), await digestStringAsync(CryptoDigestAlgorithm.SHA256, url));
  if (kept.exists) return kept.uri;
  folder().create({ idempotent: true });
  // On Android a broken download leaves part of a file behind.
  const download = await File.downloadFileAsync(url, new File(folder(), randomUUID()));
  if (kept.exists) download.delete();
  else download.rename(kept.name);
  return kept.uri;
}

/** Erases the Pass's photo, and every other member's that has been shown. */
export async function eraseKeptPictures() {
  if (folder().exists) folder().delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
