import type { MemberEntry } from '@floodlit/league/office';
import { eq } from 'drizzle-orm';
import { editMember } from '../accounts/editor';
import { members, resetCodes } from '../accounts/tables';
import type { Writing } from '../changes/changes';
import { clubs } from '../clubs/tables';
import { found } from '../http/refusal';
import { restampMatches } from '../matches/revs';
import { readRules } from '../seasons/current';
import { memberNumbers } from './memberNumbers';

async function addMember({ db, announce }: Writing, id: string, entry: MemberEntry) {
  const { season } = await readRules(db);
  const taken = (await db.select({ memberNo: members.memberNo }).from(members)).map((row) => row.memberNo);
  const memberNo = entry.memberNo ?? memberNumbers(season, taken)();
  announce('stale', { topics: ['members'] });
  return found(
    await db
      .insert(members)
      .values({ ...entry, id, season, memberNo })
      .returning(),
    'member',
  );
}

export async function saveMember(writing: Writing, id: string, entry: MemberEntry) {
  const { db } = writing;
  if (entry.clubId) found(await db.select().from(clubs).where(eq(clubs.id, entry.clubId)), 'club');
  const [before] = await db.select().from(members).where(eq(members.id, id));
  if (!before) return addMember(writing, id, entry);

  // Timelines carry names. Matches are locked before members, in the order that a goal takes them.
  if (entry.name !== before.name) await restampMatches(writing);
  const member = await editMember(writing, id, entry);
  if (member.email !== before.email) {
    await db.update(resetCodes).set({ triesLeft: 0 }).where(eq(resetCodes.memberId, id));
  }
  return member;
}
