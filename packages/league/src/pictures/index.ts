import { z } from 'zod';
import { defineRoutes, IdParams } from '../api';

const picture = {
  method: 'GET',
  params: IdParams,
  answer: z.instanceof(Uint8Array),
  answerType: 'image/*',
} as const;

export const pictureRoutes = defineRoutes({
  picture: { ...picture, path: '/pictures/:id', summary: 'An uploaded crest or logo', access: 'public' },
  photo: { ...picture, path: '/photos/:id', summary: 'An uploaded photo', access: 'member' },
});

/** Undefined for any address but an uploaded photo's. */
export const photoIdIn = (url: string) => /^\/photos\/(.+)/.exec(url)?.[1];
