import { clubRoleOf } from '@floodlit/league/accounts';
import type { Returning, SeasonEntry } from '@floodlit/league/office';
import { isNotNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict, notFound } from '../../platform/http/refusal';
import { saveClubs } from '../../records/clubs/editing';
import { withFreeShortNames } from '../../records/clubs/names';
import { readAllClubs, readClubs } from '../../records/clubs/reading';
import { seasonClubs } from '../../records/clubs/tables';
import { patchMembers } from '../../records/members/editing';
import type { MemberPatch } from '../../records/members/planning';
import { lockMembers, readMembers } from '../../records/members/reading';
import { members, registrations } from '../../records/members/tables';
import { addDraft, deleteDraft } from '../../records/seasons/editing';
import { CURRENT_SEASON, readSeason } from '../../records/seasons/reading';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';
import { removeClubs } from './clubs';

export async function readDraft(db: Database, id: string) {
  const season = await readSeason(db, id);
  if (season.state !== 'draft')
    throw conflict('not_a_draft', `The season ${season.name} has already been opened.`);
  return season;
}

async function bringBackClubs(writing: LeagueWriting, draft: SeasonRow, ids: string[]) {
  const wanted = (await readAllClubs(writing.db)).filter(({ id }) => ids.includes(id));
  if (wanted.length < new Set(ids).size) throw notFound('club');
  const present = await readClubs(writing.db, draft.id);
  const joining = wanted.filter(({ id }) => !present.some((club) => club.id === id));
  await saveClubs(writing, draft.id, withFreeShortNames(joining, present));
}

async function bringBackMembers(writing: LeagueWriting, draft: SeasonRow, ids: string[]) {
  const { db } = writing;
  const wanted = await readMembers(db, CURRENT_SEASON, isAmong(members.id, ids));
  if (wanted.length < new Set(ids).size) throw notFound('member');
  const clubs = await readClubs(db, draft.id);
  const present = await readMembers(db, draft.id, isNotNull(registrations.id));
  const presentIds = new Set(present.map(({ id }) => id));
  const captainedIds = present.flatMap(({ role, clubId }) => (role === 'captain' ? clubId : []));

  const patches = wanted.flatMap((member): MemberPatch[] => {
    const clubId = clubs.find(({ id }) => id === (member.clubId ?? member.formerClubId))?.id;
    if (!clubId || presentIds.has(member.id)) return [];
    const clubRole =
      member.role === 'captain' && captainedIds.includes(clubId) ? 'member' : clubRoleOf(member);
    const kept = pick(member, ['id', 'gender', 'position', 'startingTenths']);
    return [{ ...kept, clubId, clubRole, shirtIfFree: member.shirtNumber }];
  });
  await patchMembers(writing, draft, patches);
}

export async function changeReturning(
  writing: LeagueWriting,
  draft: SeasonRow,
  { add = {}, remove = {} }: Partial<Record<'add' | 'remove', Partial<Returning>>>,
) {
  // Removing a club locks its matches, and members must be locked before any match.
  if (remove.clubIds && add.memberIds) await lockMembers(writing.db, add.memberIds);
  if (remove.memberIds) {
    const leaving = await readMembers(writing.db, draft.id, isAmong(members.id, remove.memberIds));
    await patchMembers(
      writing,
      draft,
      leaving.map(({ id }) => ({ id, clubId: null })),
    );
  }
  if (remove.clubIds) {
    await removeClubs(
      writing,
      draft,
      await readClubs(writing.db, draft.id, isAmong(seasonClubs.clubId, remove.clubIds)),
    );
  }
  if (add.clubIds) await bringBackClubs(writing, draft, add.clubIds);
  if (add.memberIds) await bringBackMembers(writing, draft, add.memberIds);
}

export async function prepareDraft(writing: LeagueWriting, current: SeasonRow, entry: SeasonEntry) {
  const { db } = writing;
  const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);
  const {
    clubIds = idsOf((await readClubs(db, current.id)).filter(({ withdrawal }) => !withdrawal)),
    memberIds = idsOf(await readMembers(db, current.id, isNotNull(registrations.id))),
  } = entry;
  const draft = await addDraft(writing, current, entry.season);
  await changeReturning(writing, draft, { add: { clubIds, memberIds } });
  return draft;
}

/** Accounts that were made for the draft stay, registered nowhere. */
export async function discardDraft(writing: LeagueWriting, draft: SeasonRow) {
  await removeClubs(writing, draft, await readClubs(writing.db, draft.id));
  await deleteDraft(writing, draft);
}
