import { signInAs } from '@floodlit/dev/sign-in';
import { startStandIn, type StandIn, type StandInOptions } from '@floodlit/dev/stand-in';
import { involves } from '@floodlit/league/matches';
import { members } from '@floodlit/server/records/members/tables';
import { seasonClubs } from '@floodlit/server/records/clubs/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import { events } from '@floodlit/server/features/events/tables';
import { fantasyTeams, fantasyWeeks } from '@floodlit/server/features/fantasy/tables';
import { matches } from '@floodlit/server/records/matches/tables';
import { signoffs } from '@floodlit/server/features/team/tables';
import { eq, sql } from 'drizzle-orm';
import { openDesk } from '../support/desk';

async function idsIn({ league, store }: StandIn) {
  const { id: player, clubId } = league.accounts.member;
  const own = league.matches.filter((match) => clubId && involves(match, clubId));
  const inWeek = (week: number) => own.find((match) => match.week === week)?.id;
  const [manager] = await store.db.select().from(fantasyTeams).limit(1).offset(1);
  return {
    player,
    club: clubId,
    manager: manager?.id,
    live: league.live.A.id,
    next: inWeek(league.thisWeek + 1),
    played: inWeek(league.thisWeek - 1),
  };
}

type Ids = Awaited<ReturnType<typeof idsIn>>;

async function start(options: StandInOptions, alter?: (db: Database, ids: Ids) => Promise<unknown>) {
  const standIn = await startStandIn(options);
  const ids = await idsIn(standIn);
  if (alter) await standIn.restart(() => alter(standIn.store.db, ids));
  const addressOf = (path: string) => path.replace(/:(\w+)/, (_, name: keyof Ids) => String(ids[name]));
  return { standIn, addressOf };
}

export type League = Awaited<ReturnType<typeof start>>;

/** Both arenas in play, with more goals for the logins' club, whose last result is still to be signed. */
async function matchDay(goals: number, rename?: (db: Database) => Promise<void>) {
  const league = await start({ mode: 'playing' }, async (db, { played = '' }) => {
    await db.update(matches).set({ status: 'fulltime' }).where(eq(matches.id, played));
    await db.delete(signoffs).where(eq(signoffs.matchId, played));
    await rename?.(db);
  });
  const { call } = await signInAs('admin', league.standIn.url);
  const desk = await openDesk(call, league.standIn.league.live.A.id);
  const [provider, scorer] = desk.home.starters.slice(-2);
  for (let goal = 0; goal < goals; goal++)
    await desk.goal('home', { playerId: scorer?.id, assistId: provider?.id });
  return league;
}

async function lengthenNames(db: Database) {
  await db.update(members).set({ name: sql`left(name || '-Featherstonehaugh-Cholmondeley', 40)` });
  await db.update(seasonClubs).set({ name: sql`rtrim(left(name || ' and Wolverhampton Wanderers', 40))` });
}

export const LEAGUES = {
  matchDay: () => matchDay(1),
  longNames: () => matchDay(10, lengthenNames),
  /** Clubs and members, and nothing else. */
  preSeason: () =>
    start({ mode: 'playing', fullSeasons: 0 }, (db) =>
      db.execute(sql`truncate ${matches}, ${events}, ${fantasyTeams}, ${fantasyWeeks} cascade`),
    ),
  /** Only the admin's account. */
  brandNew: () => start({ mode: 'empty' }),
};
