import type { Club } from '@floodlit/league/clubs';
import { involves } from '@floodlit/league/matches';
import type { ClubEntry } from '@floodlit/league/office';
import { and, eq } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import { conflict, refuseIfChanged } from '../../platform/http/refusal';
import { deleteClubs, saveClubs } from '../../records/clubs/editing';
import { freshKit } from '../../records/clubs/kits';
import { readAllClubs, readClubs } from '../../records/clubs/reading';
import { deleteFixtures, mayBeDeleted } from '../../records/matches/fixtures';
import { playedBy, lockMatches } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { saveMembers } from '../../records/members/editing';
import { planMembers } from '../../records/members/planning';
import { lockMembers, readMembers } from '../../records/members/reading';
import { deleteRegistrations } from '../../records/members/registering';
import { registrations } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';

export async function saveClub(writing: LeagueWriting, season: SeasonRow, id: string, form: ClubEntry) {
  const clubs = await readClubs(writing.db, season.id);
  const before = clubs.find((club) => club.id === id);
  const { seen, crestUrl, ...entry } = form;
  if (before) refuseIfChanged(before, form);
  else if (seen) throw conflict('changed_meanwhile', 'This club was deleted while you had it open.');
  const known = before ?? (await readAllClubs(writing.db)).find((club) => club.id === id);
  const club = {
    ...(known ?? { id, crestUrl: null, withdrawal: null, kit: freshKit(clubs.map(({ kit }) => kit)) }),
    ...entry,
    ...(crestUrl !== undefined && { crestUrl }),
  };
  await saveClubs(writing, season.id, [club]);
  return club;
}

/** Takes clubs out of a season in which they haven't played. Their fixtures go, and their members are unregistered. */
export async function removeClubs(writing: LeagueWriting, season: SeasonRow, clubs: Club[]) {
  const { db } = writing;
  const ids = clubs.map(({ id }) => id);
  const squads = await readMembers(db, season.id, isAmong(registrations.clubId, ids));
  await lockMembers(
    db,
    squads.map(({ id }) => id),
  );
  const isTheirs = playedBy(ids);
  const fixtures = await lockMatches(db, and(eq(matches.seasonId, season.id), isTheirs));
  const played = clubs.find(({ id }) =>
    fixtures.some((match) => !mayBeDeleted(match, season) && involves(match, id)),
  );
  if (played) throw conflict('has_played', `${played.name} has played this season. Withdraw it instead.`);

  await deleteFixtures(writing, season, fixtures);
  const changes = await planMembers(
    db,
    season,
    squads.map(({ id }) => ({ id, clubId: null })),
  );
  // The draft is left alone, since the club may be meant for next season.
  await saveMembers(writing, season, changes, { draftFollows: false });
  await deleteRegistrations(db, season.id, ids);
  await deleteClubs(writing, season.id, clubs);
  writing.announce('stale', { topics: ['members'] });
}
