import { randomUUID } from 'node:crypto';
import { and, eq, notExists } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import { saveClubs } from '../../records/clubs/editing';
import { readClub } from '../../records/clubs/reading';
import { seasonClubs } from '../../records/clubs/tables';
import { editMember } from '../../records/members/editing';
import type { MemberChange } from '../../records/members/planning';
import { pictures } from '../../records/pictures/tables';
import { readOpenSeason } from '../../records/seasons/reading';
import { readLeagueSettings, saveLeagueSettings } from '../../records/settings/leagueSettings';
import { leagueSettings } from '../../records/settings/tables';
import type { LeagueWriting } from '../../records/writing';
import type { Encoded } from './encoding';
import { photos } from './tables';

/** A crest stays while any season shows it, closed ones included. */
export async function deleteUnusedPictures({ db }: Writing) {
  const asCrest = db.select().from(seasonClubs).where(eq(seasonClubs.crestUrl, pictures.url));
  const asLogo = db.select().from(leagueSettings).where(eq(leagueSettings.logoUrl, pictures.url));
  await db.delete(pictures).where(and(notExists(asCrest), notExists(asLogo)));
}

async function replacePicture(
  writing: Writing,
  picture: Encoded | null,
  saveUrl: (url: string | null) => Promise<unknown>,
) {
  const row = picture && { ...picture, url: `/pictures/${randomUUID()}` };
  if (row) await writing.db.insert(pictures).values(row);
  const url = row?.url ?? null;
  await saveUrl(url);
  await deleteUnusedPictures(writing);
  return { url };
}

export async function setLogo(writing: Writing, logo: Encoded | null) {
  const settings = await readLeagueSettings(writing.db);
  return replacePicture(writing, logo, (logoUrl) => saveLeagueSettings(writing, { ...settings, logoUrl }));
}

export async function setCrest(writing: LeagueWriting, id: string, crest: Encoded | null, seasonId?: string) {
  const season = await readOpenSeason(writing.db, seasonId);
  const club = await readClub(writing.db, season.id, id);
  return replacePicture(writing, crest, (crestUrl) => saveClubs(writing, season.id, [{ ...club, crestUrl }]));
}

export async function setPhoto(writing: LeagueWriting, id: string, photo: Encoded | null) {
  const row = photo && { ...photo, memberId: id, url: `/photos/${randomUUID()}` };
  const { photoUrl } = await editMember(writing, { id, photoUrl: row?.url ?? null });
  if (row) await writing.db.insert(photos).values(row);
  return { url: photoUrl };
}

/** Whether an upload, a form or an import replaced them. */
export async function deleteReplacedPhotos(changes: MemberChange[], { db }: Writing) {
  const ids = changes.flatMap(({ before, after }) =>
    before?.photoUrl && before.photoUrl !== after.photoUrl ? after.id : [],
  );
  if (ids.length > 0) await db.delete(photos).where(isAmong(photos.memberId, ids));
}
