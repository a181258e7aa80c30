import { z } from 'zod';
import { defineRoutes, IdParams, InSeason } from '../api';

export const MAX_PICTURE_BYTES = 15 * 2 ** 20;

const answer = z.object({ url: z.string().nullable() });

const onLogo = { path: '/admin/logo', access: 'admin', answer } as const;
const onCrest = { ...onLogo, path: '/admin/clubs/:id/crest', params: IdParams, query: InSeason };
const onPhoto = { ...onLogo, path: '/admin/members/:id/photo', params: IdParams };

const upload = {
  method: 'PUT',
  fileType: 'image/*',
  body: z.instanceof(Uint8Array, { error: 'Send a picture, with a content type such as image/jpeg.' }),
} as const;

/** Each answers with the picture's new address. */
export const uploadRoutes = defineRoutes({
  setLogo: { ...onLogo, ...upload, summary: "Upload the league's logo" },
  removeLogo: { ...onLogo, method: 'DELETE', summary: "Remove the league's logo" },
  setCrest: { ...onCrest, ...upload, summary: "Upload a club's crest for a season" },
  removeCrest: { ...onCrest, method: 'DELETE', summary: "Remove a club's crest from a season" },
  setPhoto: { ...onPhoto, ...upload, summary: "Upload a member's photo" },
  removePhoto: { ...onPhoto, method: 'DELETE', summary: "Remove a member's photo" },
});
