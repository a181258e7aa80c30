import { matchRoutes } from '@floodlit/league/matches';
import { eq } from 'drizzle-orm';
import { members } from '../accounts/tables';
import { readPlayers } from '../clubs/players';
import type { Context } from '../context';
import { isAmong } from '../database/columns';
import { readMatch } from '../matches/reading';
import { lineups } from './tables';

export function serveLineups({ serveShared, db }: Context) {
  serveShared(matchRoutes.lineups, async ({ params: { id } }) => {
    const { actualKickoff } = await readMatch(db, id);
    const submitted = await db.select().from(lineups).where(eq(lineups.matchId, id)).orderBy(lineups.clubId);
    const named = submitted.flatMap(({ starters, bench }) => [...starters, ...bench]);
    return {
      lineups: submitted.map((lineup) => ({ ...lineup, locked: actualKickoff !== null })),
      players: await readPlayers(db, isAmong(members.id, named)),
    };
  });
}
