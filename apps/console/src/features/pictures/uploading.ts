import { MAX_PICTURE_BYTES, uploadRoutes } from '@floodlit/league/uploads';
import { save } from '@/state';

/** Refuses a large file before it has travelled. */
async function bytesOf(file: File) {
  if (file.size > MAX_PICTURE_BYTES)
    throw new Error(`This picture is too large. The limit is ${MAX_PICTURE_BYTES / 2 ** 20} MB.`);
  return new Uint8Array(await file.arrayBuffer());
}

export const uploadLogo = async (file: File) =>
  save(uploadRoutes.setLogo, { body: await bytesOf(file) }, 'The logo');

export const uploadCrest = async (id: string, file: File, query: { season: string }) =>
  save(uploadRoutes.setCrest, { params: { id }, query, body: await bytesOf(file) }, 'A crest');

export const uploadPhoto = async (id: string, file: File) =>
  save(uploadRoutes.setPhoto, { params: { id }, body: await bytesOf(file) }, 'A photo');
