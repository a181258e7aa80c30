import { insertMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { adjustments, clubs, seasonClubs } from '@floodlit/server/records/clubs/tables';
import { lineups, matches, matchEvents, matchPlayers } from '@floodlit/server/records/matches/tables';
import { registrations } from '@floodlit/server/records/members/tables';
import { uniq } from 'es-toolkit';
import { insertMembers } from '../insert';
import { seasonsOf, type SampleLeague } from '../league';
import type { SampleSeason } from '../season';
import { PITCH_RULES } from '../selection';

async function insertSeason(db: Database, sample: SampleSeason) {
  const { seasonId } = sample;
  const clubRows = sample.clubs.map(({ id, ...club }) => ({ ...club, seasonId, clubId: id }));
  const matchRows = sample.matches.map(({ season, ...match }) => ({
    ...match,
    pitchRules: match.actualKickoff ? PITCH_RULES : null,
  }));
  const lineupRows = sample.lineups.map(({ starters, bench, ...lineup }) => lineup);
  await insertMany(db, seasonClubs, clubRows);
  await insertMany(db, adjustments, sample.adjustments);
  await insertMany(db, registrations, sample.registrations);
  await insertMany(db, matches, matchRows);
  await insertMany(db, lineups, lineupRows);
  await insertMany(db, matchPlayers, sample.matchPlayers);
  await insertMany(db, matchEvents, sample.events);
}

export default async function seedClubsAndMatches(db: Database, league: SampleLeague) {
  const clubIds = uniq(seasonsOf(league).flatMap((season) => season.clubs.map(({ id }) => id)));
  await insertMany(
    db,
    clubs,
    clubIds.map((id) => ({ id })),
  );
  await insertMembers(db, league.members);
  for (const season of seasonsOf(league)) await insertSeason(db, season);
}
