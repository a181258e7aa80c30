import { bulkPatch, type BulkChange } from '@floodlit/league/office';
import { isAmong } from '../../platform/database/columns';
import { conflict, notFound } from '../../platform/http/refusal';
import { readClubs } from '../../records/clubs/reading';
import { patchMembers } from '../../records/members/editing';
import { readMembers } from '../../records/members/reading';
import { members } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';

/** Changes them all, or nobody if one can't be. */
export async function changeMembers(writing: LeagueWriting, season: SeasonRow, change: BulkChange) {
  const chosen = await readMembers(writing.db, season.id, isAmong(members.id, change.memberIds));
  if (chosen.length < new Set(change.memberIds).size) throw notFound('member');
  const clubs = await readClubs(writing.db, season.id);
  const patches = chosen.map((member) => {
    const { patch, problem } = bulkPatch(member, change, clubs);
    if (problem) throw conflict('not_for_all', `${problem} Nobody was changed.`);
    return { ...patch, id: member.id };
  });
  await patchMembers(writing, season, patches);
}
