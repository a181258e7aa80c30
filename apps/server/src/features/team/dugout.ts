import type { Dugout } from '@floodlit/league/team';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { readLineups, readSubstitutions } from '../../records/matches/lineups';
import { readMatchSquads } from '../../records/matches/players';
import { readPitchRules, type StoredMatch } from '../../records/matches/reading';
import { lineups, matches, matchPlayers } from '../../records/matches/tables';
import { readAvailability } from './availability';
import { ofSide } from './sides';
import { asSeenBy, readSignoffs } from './signoffs';
import { checkIns } from './tables';

async function readLastStarters(db: Database, clubId: string) {
  const lastMatch = db
    .select({ id: matches.id })
    .from(lineups)
    .innerJoin(matches, eq(matches.id, lineups.matchId))
    .where(and(eq(lineups.clubId, clubId), isNotNull(matches.actualKickoff)))
    .orderBy(desc(matches.actualKickoff))
    .limit(1);
  const starters = await db
    .select({ id: matchPlayers.memberId })
    .from(matchPlayers)
    .where(
      and(
        eq(matchPlayers.matchId, lastMatch),
        eq(matchPlayers.clubId, clubId),
        eq(matchPlayers.place, 'starter'),
      ),
    )
    .orderBy(matchPlayers.slot);
  return starters.map(({ id }) => id);
}

/** Needs the match locked or `readTogether`, so that all of it comes from one moment. */
export async function readDugout(db: Database, match: StoredMatch, clubId: string): Promise<Dugout> {
  const side = { matchId: match.id, clubId };
  const own = (await readLineups(db, match)).filter((lineup) => lineup.clubId === clubId);
  const [lineup = null] = own;
  const players = (await readMatchSquads(db, match)).filter(
    (player) => player.clubId === clubId && player.mayBeNamed,
  );
  const arrivals = await db.select().from(checkIns).where(ofSide(checkIns, side)).orderBy(checkIns.at);
  return {
    ...side,
    lineup,
    players,
    substitutions: await readSubstitutions(db, own),
    rules: await readPitchRules(db, match.id),
    availability: await readAvailability(db, side, players),
    checkIns: arrivals.filter(({ memberId }) => players.some(({ id }) => id === memberId)),
    lastStarters: lineup ? [] : await readLastStarters(db, clubId),
    signoffs: asSeenBy(clubId, await readSignoffs(db, [match.id])),
  };
}
