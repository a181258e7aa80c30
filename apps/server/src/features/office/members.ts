import type { MemberEntry } from '@floodlit/league/office';
import { eq } from 'drizzle-orm';
import { editMember } from '../../records/members/editing';
import { members, resetCodes } from '../../records/members/tables';
import type { Writing } from '../../platform/changes/changes';
import { clubs } from '../../records/clubs/tables';
import { found } from '../../platform/http/refusal';
import { restampMatches } from '../../records/matches/revs';
import { readRules } from '../../records/seasons/reading';
import { memberNumbers } from '../../records/members/numbers';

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
