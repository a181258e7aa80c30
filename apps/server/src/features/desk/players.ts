import { playerClubOf, type MatchEvent, type Snapshot } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import { clubs } from '../../records/clubs/tables';
import type { Database } from '../../platform/database/store';
import { invalid } from '../../platform/http/refusal';
import { lineups } from '../../records/matches/lineupTables';

const names = (event: MatchEvent, id: string) => event.playerId === id || event.assistId === id;

/** The name of a player who played for `clubId` in this match. Refuses anyone else. */
export async function nameOfPlayer(db: Database, match: Snapshot, clubId: string, playerId: string | null) {
  if (!playerId) return null;
  const [player] = await db
    .select({
      name: members.name,
      status: members.status,
      clubId: members.clubId,
      clubName: clubs.name,
      starters: lineups.starters,
      bench: lineups.bench,
    })
    .from(members)
    .innerJoin(clubs, eq(clubs.id, clubId))
    .leftJoin(lineups, and(eq(lineups.matchId, match.id), eq(lineups.clubId, clubId)))
    .where(eq(members.id, playerId));
  if (!player) throw invalid('There is no such player.');

  const isInClub = player.clubId === clubId && player.status === 'approved';
  // So that an old match can still be corrected after its players have moved on.
  const wasInMatch =
    player.starters?.includes(playerId) ||
    player.bench?.includes(playerId) ||
    match.events.some((event) => names(event, playerId) && playerClubOf(match, event) === clubId);
  if (!isInClub && !wasInMatch) throw invalid(`${player.name} doesn't play for ${player.clubName}.`);
  return player.name;
}
