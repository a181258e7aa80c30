import { z } from 'zod';
import { diskCache } from '@/state/diskCache';
import { fetchPhoto } from '@/state/pictures';

const KEY = 'ownPhoto';

const KeptPhoto = z.object({ url: z.string(), copy: z.string() });

const keptPhoto = () => KeptPhoto.safeParse(diskCache.get(KEY)).data;

/** The one uploaded photo that reaches the disk. It lies with the cached reads, and is erased with them. */
export async function keepOwnPhoto(url: string) {
  const kept = keptPhoto();
  if (kept?.url === url) return kept.copy;
  const copy = await fetchPhoto(url);
  diskCache.save({ [KEY]: { url, copy } });
  return copy;
}

export function forgetOldPhoto(currentUrl: string | null) {
  const kept = keptPhoto();
  if (kept && kept.url !== currentUrl) diskCache.save({ [KEY]: undefined });
}
