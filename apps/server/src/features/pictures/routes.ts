import { pictureRoutes } from '@floodlit/league/pictures';
import { MAX_PICTURE_BYTES, uploadRoutes } from '@floodlit/league/uploads';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, notFound } from '../../platform/http/refusal';
import { readPicture } from '../../records/pictures/reading';
import { deleteUnusedPictures, setCrest, setLogo, setPhoto } from './editing';
import { encodePicture } from './encoding';
import { photos } from './tables';

const UPLOAD = { bodyLimit: MAX_PICTURE_BYTES };

export function servePictures({ app, serve, db, writeInTurn, workers }: Context) {
  app.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  // For the crest of a club that has been deleted, or given a link.
  workers.hourly('prune pictures', () => writeInTurn(null, deleteUnusedPictures));

  serve(pictureRoutes.picture, async ({ params, reply }) => {
    const picture = await readPicture(db, `/pictures/${params.id}`);
    if (!picture) throw notFound('picture');
    reply.type(picture.contentType).header('cache-control', 'public, max-age=31536000, immutable');
    return picture.bytes;
  });

  serve(pictureRoutes.photo, async ({ params, reply }) => {
    const url = `/photos/${params.id}`;
    const photo = found(await db.select().from(photos).where(eq(photos.url, url)), 'photo');
    reply.type(photo.contentType);
    return photo.bytes;
  });

  serve(
    uploadRoutes.setLogo,
    async ({ member, body }) => {
      const logo = await encodePicture('logo', body);
      return writeInTurn(member, (writing) => setLogo(writing, logo));
    },
    UPLOAD,
  );

  serve(
    uploadRoutes.setCrest,
    async ({ member, params, query, body }) => {
      const crest = await encodePicture('crest', body);
      return writeInTurn(member, (writing) => setCrest(writing, params.id, crest, query.season));
    },
    UPLOAD,
  );

  serve(
    uploadRoutes.setPhoto,
    async ({ member, params, body }) => {
      const photo = await encodePicture('photo', body);
      return writeInTurn(member, (writing) => setPhoto(writing, params.id, photo));
    },
    UPLOAD,
  );

  serve(uploadRoutes.removeLogo, ({ member }) => writeInTurn(member, (writing) => setLogo(writing, null)));

  serve(uploadRoutes.removeCrest, ({ member, params, query }) =>
    writeInTurn(member, (writing) => setCrest(writing, params.id, null, query.season)),
  );

  serve(uploadRoutes.removePhoto, ({ member, params }) =>
    writeInTurn(member, (writing) => setPhoto(writing, params.id, null)),
  );
}
