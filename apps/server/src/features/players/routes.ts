import { directoryOf, playerRoutes, STATS_TOPICS, type PlayerRecord } from '@floodlit/league/players';
import { appearancesIn, leaderboardsOf, totalsOf } from '@floodlit/league/stats';
import { and, eq } from 'drizzle-orm';
import { readPlayers } from '../../records/members/players';
import type { Context } from '../../context';
import { readTogether, type Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { matches } from '../../records/matches/tables';
import { readRules } from '../../records/seasons/reading';
import { readPlayerStats } from '../../records/matches/playerStats';

async function readRecords(db: Database): Promise<PlayerRecord[]> {
  const { season } = await readRules(db);
  const appearances = appearancesIn(
    await readPlayerStats(db, and(eq(matches.season, season), eq(matches.status, 'signed'))),
  );
  return (await readPlayers(db)).map((player) => {
    const gameweeks = appearances.get(player.id) ?? [];
    return { ...player, season, totals: totalsOf(gameweeks), gameweeks };
  });
}

export function servePlayers({ serveShared, derive, db }: Context) {
  const keptRecords = derive<PlayerRecord[]>(STATS_TOPICS, 1);
  const records = () => keptRecords('season', () => readTogether(db, readRecords));
  const keptDirectory = derive<ReturnType<typeof directoryOf>>(playerRoutes.directory.follows, 1);

  serveShared(playerRoutes.directory, async ({ query }) => {
    const pageOf = await keptDirectory('everyone', async () => directoryOf(await readPlayers(db)));
    return pageOf(query);
  });

  serveShared(playerRoutes.one, async ({ params }) =>
    found(
      (await records()).filter(({ id }) => id === params.id),
      'player',
    ),
  );

  serveShared(playerRoutes.leaderboards, async () => leaderboardsOf(await records()));
}
