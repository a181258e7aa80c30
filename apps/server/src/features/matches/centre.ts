import { bestPlayersIn, topScorersOf, type Preview, type Report } from '@floodlit/league/centre';
import { byResultDate } from '@floodlit/league/matches';
import { and, eq, inArray, ne, notInArray } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { seasonClubs } from '../../records/clubs/tables';
import { readMatchSquads } from '../../records/matches/players';
import { readPlayerStats } from '../../records/matches/playerStats';
import { selectMatches, type StoredMatch } from '../../records/matches/reading';
import type { SeasonMatch } from '../../records/matches/seasonMatches';
import { matches } from '../../records/matches/tables';
import { latestOf, readRegistrations } from '../../records/members/players';
import { members, registrations } from '../../records/members/tables';
import { readSeason } from '../../records/seasons/reading';
import { signoffs } from '../team/tables';

const SIGNED = eq(matches.status, 'signed');

export async function readPreview(
  db: Database,
  match: StoredMatch,
  ofSeason: SeasonMatch[],
): Promise<Preview> {
  const clubIds = [match.homeId, match.awayId];
  const sides = [inArray(matches.homeId, clubIds), inArray(matches.awayId, clubIds)];
  const voidSeasons = db
    .select({ id: seasonClubs.seasonId })
    .from(seasonClubs)
    .where(and(inArray(seasonClubs.clubId, clubIds), eq(seasonClubs.withdrawal, 'void')));
  const meetings = await selectMatches(
    db,
    and(SIGNED, ...sides, ne(matches.id, match.id), notInArray(matches.seasonId, voidSeasons)),
  );

  const scorers = clubIds.flatMap((clubId) => topScorersOf(ofSeason, clubId));
  const isScorer = isAmong(
    registrations.memberId,
    scorers.map(({ id }) => id),
  );
  const players = latestOf(await readRegistrations(db, match.seasonId, isScorer));
  return {
    meetings: meetings.sort(byResultDate).reverse(),
    topScorers: scorers.flatMap(({ id, clubId, goals }) =>
      players
        .filter((player) => player.id === id)
        .map((player) => ({ ...player, clubId, goals, hasLeft: player.hasLeft || player.clubId !== clubId })),
    ),
  };
}

export async function readReport(db: Database, match: StoredMatch): Promise<Report> {
  const { scoring } = await readSeason(db, match.seasonId);
  const squads = await readMatchSquads(db, match);
  const bestPlayers = (await readPlayerStats(db, eq(matches.id, match.id))).flatMap((played) =>
    bestPlayersIn(played, scoring),
  );
  return {
    bestPlayers: squads.flatMap((player) =>
      bestPlayers
        .filter(({ id, clubId }) => id === player.id && clubId === player.clubId)
        .map(({ points }) => ({ ...player, points })),
    ),
    signatures: await db
      .select({ clubId: signoffs.clubId, name: members.name, at: signoffs.at })
      .from(signoffs)
      .innerJoin(members, eq(members.id, signoffs.signedBy))
      .where(and(eq(signoffs.matchId, match.id), eq(signoffs.decision, 'confirmed')))
      .orderBy(signoffs.at),
  };
}
