import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { mailRoutes } from '@floodlit/league/mail';
import { officeRoutes } from '@floodlit/league/office';
import { settingsRoutes } from '@floodlit/league/settings';
import { MAX_PICTURE_BYTES, uploadRoutes } from '@floodlit/league/uploads';
import { photos } from '@floodlit/server/features/pictures/tables';
import { pictures } from '@floodlit/server/records/pictures/tables';
import sharp from 'sharp';
import { expect } from 'vitest';
import { crestFile, photoFile } from '../support/pictures';
import { test } from './support';

const [crest, photo] = await Promise.all([crestFile(), photoFile()]);

test('a photo is made small and upright, loses its metadata, and is for members only', async ({
  server,
  admin,
  member,
  league,
}) => {
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  await admin.call(uploadRoutes.setPhoto, { params: league.member, body: photo });
  const { photoUrl } = (await member.call(accountRoutes.me)).member;
  const getAs = ({ headers }) => fetch(server.url + photoUrl, { headers });

  const answer = await getAs(member);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'no-store',
  });
  const stored = sharp(await answer.arrayBuffer());
  const { width, height, exif, xmp, icc } = await stored.metadata();
  expect({ width, height, exif, xmp, icc }).toEqual({ width: 320, height: 320 });
  const [red, , blue] = await stored.extract({ left: 160, top: 310, width: 1, height: 1 }).raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);

  expect((await getAs(server.anyone)).status).toBe(401);
  expect((await getAs(await server.as(league.pending))).status).toBe(403);
  expect((await fetch(server.url + photoUrl.replace('photos', 'pictures'))).status).toBe(404);
});

test('a photo outlasts a form opened before it, and is deleted however it is replaced', async ({
  admin,
  league,
  db,
}) => {
  const params = league.member;
  const upload = async () => (await admin.call(uploadRoutes.setPhoto, { params, body: photo })).url;
  const saveForm = (photoUrl, query = {}) =>
    admin.call(officeRoutes.saveMember, { params, query, body: { ...league.member, photoUrl } });
  const stored = async () => (await db.select().from(photos)).map(({ url }) => url);

  const [first, second] = [await upload(), await upload()];
  expect(await saveForm(first)).toMatchObject({ photoUrl: second });
  expect(await stored()).toEqual([second]);

  const draft = await admin.call(officeRoutes.startSeason, { body: { season: 'Next', draft: true } });
  for (const replace of [
    () => admin.call(uploadRoutes.removePhoto, { params }),
    () => saveForm(null),
    () => saveForm('https://photos.example/jo.png', { season: draft.id }),
  ]) {
    await upload();
    await replace();
    expect(await stored()).toEqual([]);
  }
});

test('a closed season keeps its crest, and one that no season shows is deleted', async ({
  server,
  admin,
  league,
}) => {
  const params = league.home;
  const upload = async () => (await admin.call(uploadRoutes.setCrest, { params, body: crest })).url;
  const statusOf = async (url) => (await fetch(server.url + url)).status;
  const old = await upload();
  const query = { season: (await league.addClosedSeason()).id };
  const [slip, current] = [await upload(), await upload()];

  expect(await Promise.all([old, slip, current].map(statusOf))).toEqual([200, 404, 200]);
  expect(await admin.call(clubRoutes.one, { params, query })).toMatchObject({ crestUrl: old });
  expect(await admin.refusal(uploadRoutes.setCrest, { params, query, body: crest })).toMatchObject({
    status: 409,
  });
  const renamed = { ...league.home, name: 'Phoenix', crestUrl: slip };
  expect(await admin.call(officeRoutes.saveClub, { params, body: renamed })).toMatchObject({
    crestUrl: current,
  });
});

test("the league's name and logo reach sign-in and e-mails, and its arenas only members", async ({
  server,
  admin,
  member,
  mail,
}) => {
  const name = 'Tom & Jo’s Sevens';
  const arenas = { A: { name: 'The Cage', address: '1 Weir Lane' }, B: { name: 'The Dome', address: null } };
  await member.call(accountRoutes.me);
  await admin.call(settingsRoutes.save, { body: { name, arenas } });
  const { url: logoUrl } = await admin.call(uploadRoutes.setLogo, { body: crest });
  expect((await server.anyone.send(accountRoutes.about)).body).toEqual({
    name,
    logoUrl,
    websiteUrl: expect.any(String),
  });
  expect((await member.call(accountRoutes.me)).league).toMatchObject({ name, logoUrl, arenas });
  const twins = { ...arenas, B: { name: 'the  cage', address: null } };
  expect((await admin.refusal(settingsRoutes.save, { body: { arenas: twins } })).message).toMatch(
    'different names',
  );

  await admin.call(mailRoutes.sendTest);
  await expect.poll(() => mail.emails).toHaveLength(1);
  const [{ html, attachments }] = mail.emails;
  expect(html).toMatch(/cid:logo@floodlit.*Tom &amp; Jo’s Sevens.*on Floodlit/s);
  expect(attachments).toMatchObject([{ mimeType: 'image/png', contentId: '<logo@floodlit>' }]);
});

test('a file that is too large, cut short or no picture is refused, and the old picture stays', async ({
  admin,
  db,
}) => {
  const { url } = await admin.call(uploadRoutes.setLogo, { body: crest });
  // Only its header says 8,000 by 7,000, so a server that went on to decode it would give another message.
  const vast = await sharp(crest).jpeg().toBuffer();
  vast.writeUInt32BE(7_000 * 2 ** 16 + 8_000, vast.indexOf('ffc0', 0, 'hex') + 5);

  for (const [body, message] of [
    [Buffer.alloc(MAX_PICTURE_BYTES + 1), 'The limit is 15 MB'],
    [vast, 'The limit is 50 megapixels'],
    [photo.subarray(0, photo.length / 2), "can't be read"],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', "can't be read"],
    ['', "can't be read"],
  ]) {
    expect((await admin.refusal(uploadRoutes.setLogo, { body })).message).toMatch(message);
  }
  for (const route of [uploadRoutes.setCrest, uploadRoutes.setPhoto]) {
    expect(await admin.refusal(route, { params: { id: randomUUID() }, body: crest })).toMatchObject({
      status: 404,
    });
  }
  expect(await db.select().from(pictures)).toMatchObject([{ url }]);
});
