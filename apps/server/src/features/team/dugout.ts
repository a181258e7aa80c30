import type { Match } from '@floodlit/league/matches';
import type { Dugout } from '@floodlit/league/team';
import { and, desc, eq, isNotNull, or } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import { readPlayers } from '../../records/members/players';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { namedPlayerIds, readLineups, readSubstitutions } from '../../records/matches/lineups';
import { lineups } from '../../records/matches/lineupTables';
import { matches } from '../../records/matches/tables';
import { seasons } from '../../records/seasons/tables';
import { readAvailability } from './availability';
import { ofSide } from './sides';
import { asSeenBy, readSignoffs } from './signoffs';
import { checkIns } from './tables';

const { startersCount, minWomenOnPitch } = seasons;

async function readLastStarters(db: Database, clubId: string) {
  const [last] = await db
    .select({ starters: lineups.starters })
    .from(lineups)
    .innerJoin(matches, eq(matches.id, lineups.matchId))
    .where(and(eq(lineups.clubId, clubId), isNotNull(matches.actualKickoff)))
    .orderBy(desc(matches.actualKickoff))
    .limit(1);
  return last?.starters ?? [];
}

/** Needs the match locked or `readTogether`, so that its parts come from one moment. */
export async function readDugout(db: Database, match: Match, clubId: string): Promise<Dugout> {
  const side = { matchId: match.id, clubId };
  const own = (await readLineups(db, match)).filter((lineup) => lineup.clubId === clubId);
  const [lineup = null] = own;
  const substitutions = await readSubstitutions(db, own);
  const isNamed = isAmong(members.id, namedPlayerIds(own, substitutions));
  const rules = await db
    .select({ startersCount, minWomenOnPitch })
    .from(seasons)
    .where(eq(seasons.name, match.season));
  return {
    ...side,
    lineup,
    substitutions,
    rules: found(rules, 'season'),
    players: await readPlayers(db, or(eq(members.clubId, clubId), isNamed)),
    availability: await readAvailability(db, side),
    checkIns: await db.select().from(checkIns).where(ofSide(checkIns, side)).orderBy(checkIns.at),
    lastStarters: lineup ? [] : await readLastStarters(db, clubId),
    signoffs: asSeenBy(clubId, await readSignoffs(db, [match.id])),
  };
}
