import type { Api } from '@floodlit/client/http';
import { photoIdIn, pictureRoutes } from '@floodlit/league/pictures';
import { useQuery } from '@tanstack/react-query';
import { limitAsync } from 'es-toolkit/promise/limitAsync';

/** An image can't send a token, so an uploaded photo is fetched as any read is, and shown from memory. */
export function createPhotoHooks(api: Api) {
  // A few at a time, so that a long list's photos don't hold up the score.
  const fetchPhoto = limitAsync(async (url: string) => {
    const bytes = await api.call(pictureRoutes.photo, { params: { id: photoIdIn(url) ?? '' } });
    const text = String.fromCharCode(...bytes);
    if (!text.startsWith('WEBP', 8))
      throw new Error("A Wi-Fi portal or proxy answered in the photo's place.");
    return `data:image/webp;base64,${btoa(text)}`;
  }, 3);

  const usePhoto = (url: string) =>
    useQuery({
      queryKey: [url],
      queryFn: () => fetchPhoto(url),
      meta: { route: pictureRoutes.photo, unsaved: true },
      // A new photo gets a new address.
      staleTime: ({ state }) => (state.data ? 'static' : 0),
    }).data;

  return { fetchPhoto, usePhoto };
}
