import { randomUUID } from 'node:crypto';
import type { Api } from '@floodlit/client/http';
import { signInAs } from '@floodlit/dev/sign-in';
import { startStandIn, type StandIn, type StandInOptions } from '@floodlit/dev/stand-in';
import { Position } from '@floodlit/league/accounts';
import { banRoutes } from '@floodlit/league/bans';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { involves } from '@floodlit/league/matches';
import { announcementRoutes } from '@floodlit/league/notices';
import { officeRoutes } from '@floodlit/league/office';
import { members } from '@floodlit/server/records/members/tables';
import { seasonClubs } from '@floodlit/server/records/clubs/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import { events } from '@floodlit/server/features/events/tables';
import { fantasySquads, fantasyTeams, fantasyWeeks } from '@floodlit/server/features/fantasy/tables';
import { matches } from '@floodlit/server/records/matches/tables';
import { notices } from '@floodlit/server/records/notices/tables';
import { leagueSettings } from '@floodlit/server/records/settings/tables';
import { signoffs } from '@floodlit/server/features/team/tables';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { partition, sortBy } from 'es-toolkit';
import { ago, lateIn, openDesk } from '../support/desk';
import { touchlineAt } from '../support/touchline';

async function idsIn({ league, store }: StandIn) {
  const { id: player, clubId } = league.accounts.member;
  const own = league.matches.filter((match) => clubId && involves(match, clubId));
  const inWeek = (week: number) => own.find((match) => match.week === week)?.id;
  const [manager] = await store.db
    .select()
    .from(fantasyTeams)
    .where(and(eq(fantasyTeams.seasonId, league.seasonId), ne(fantasyTeams.ownerId, player)));
  return {
    player,
    club: clubId,
    manager: manager?.id,
    live: league.live.A.id,
    next: inWeek(league.thisWeek + 1),
    later: inWeek(league.thisWeek + 2),
    last: own.at(-1)?.id,
    closed: league.past.at(-1)?.seasonId,
    oldMatch: league.past.at(-1)?.matches[0]?.id,
    leaver: league.leaver.id,
    played: inWeek(league.thisWeek - 1),
  };
}

type Ids = Awaited<ReturnType<typeof idsIn>>;

export interface League {
  standIn: StandIn;
  /** What `:live`, `:club` and the like stand for in a screen's path. */
  ids: Record<string, string | null | undefined>;
}

/** An id that the league lacks becomes one of nothing, as in a link to something since deleted. */
export const addressIn = ({ ids }: League, path: string) =>
  path.replace(/:(\w+)/g, (_, name: string) => ids[name] ?? randomUUID());

async function start(
  { isLong, ...options }: StandInOptions & { isLong?: boolean },
  alter?: (db: Database, ids: Ids) => Promise<unknown>,
) {
  const standIn = await startStandIn(options);
  const ids = await idsIn(standIn);
  // The server keeps answers in memory, so the database is altered only while it is stopped.
  if (isLong || alter) {
    await standIn.restart(async () => {
      await alter?.(standIn.store.db, ids);
      if (isLong) await lengthenNames(standIn.store.db);
    });
  }
  return { standIn, ids };
}

/** Both arenas in play, with more goals for the logins' club, whose last result is still to be signed. */
async function matchDay(isLong: boolean) {
  const league = await start({ mode: 'playing', isLong }, async (db, { played = '' }) => {
    await db.update(matches).set({ status: 'fulltime' }).where(eq(matches.id, played));
    await db.delete(signoffs).where(eq(signoffs.matchId, played));
  });
  const { call } = await signInAs('admin', league.standIn.url);
  const desk = await openDesk(call, league.ids.live);
  const [provider, scorer] = desk.home.starters.slice(-2);
  for (let goal = 0; goal < (isLong ? 10 : 1); goal++)
    await desk.goal('home', { playerId: scorer?.id, assistId: provider?.id });
  return league;
}

/** Leaves Arena B's match running overnight, and in week 20 one match unplayed and one abandoned. */
async function leaveUnfinished(call: Api['call'], sample: StandIn['league'], sparedClubId: string) {
  await (await openDesk(call, sample.live.B.id)).kickedOff(ago({ hours: 12 }));
  const [unplayed = '', abandoned = ''] = sample.matches
    .filter((match) => match.week === 20 && match.arena === 'A' && !involves(match, sparedClubId))
    .map(({ id }) => id);
  await call(deskRoutes.move, { params: { id: unplayed }, body: { scheduledKickoff: ago({ hours: 14 }) } });
  const desk = await openDesk(call, abandoned);
  await desk.whistle('live', ago({ minutes: 30 }));
  await desk.goal('home');
  const { replayId } = await call(deskRoutes.callOff, {
    params: { id: abandoned },
    body: { kind: 'abandoned', reason: 'The floodlights failed.' },
  });
  return { abandoned, unplayed, replay: String(replayId) };
}

/** One announcement to the captains, and one pinned for everyone, whose id it gives. */
async function announce(call: Api['call']) {
  await call(announcementRoutes.save, {
    params: { id: randomUUID() },
    body: { title: 'Captains’ meeting', body: 'Monday at 19:00, in the clubhouse.', audience: 'captains' },
  });
  const { id } = await call(announcementRoutes.save, {
    params: { id: randomUUID() },
    body: {
      title: 'The car park is closed',
      body: 'It is being resurfaced for the next two weeks. Please use the one on Mill Lane, and allow ten minutes for the walk.\n\nThere is a map at https://league.example.org/arenas/directions-and-parking.',
      pinnedUntil: ago({ days: -14 }),
    },
  });
  return id;
}

/** The logins' club has lost a starter of its next match, the opponent after that has withdrawn, and a rival is docked. */
async function upsets(isLong: boolean) {
  const league = await start({ mode: 'still', isLong });
  const { url, league: sample } = league.standIn;
  const { next = '', later, club } = league.ids;
  const [admin, captain] = await Promise.all([signInAs('admin', url), signInAs('captain', url)]);
  const { id, home, away, whistle } = await openDesk(admin.call, sample.live.A.id);
  await whistle('fulltime');
  await touchlineAt(captain.call, id).confirm();
  await touchlineAt(captain.call, next).mark(home.squad, 'confirmed');
  await touchlineAt(captain.call, next).submit(
    sortBy(home.starters, [({ position }) => Position.options.indexOf(position)]),
  );

  const starter = home.starters.find(({ role }) => role === 'member');
  const { members: everyone } = await admin.call(officeRoutes.members);
  for (const leaver of everyone.filter((member) =>
    [starter?.id, sample.accounts.member.id].includes(member.id),
  )) {
    await admin.call(officeRoutes.saveMember, {
      params: { id: leaver.id },
      body: { ...leaver, clubId: null },
    });
  }
  const { homeId = '', awayId = '' } = sample.matches.find((match) => match.id === later) ?? {};
  const withdrawn = { id: homeId === club ? awayId : homeId };
  await admin.call(officeRoutes.withdrawClub, { params: withdrawn, body: { results: 'void' } });
  const { abandoned, replay } = await leaveUnfinished(admin.call, sample, withdrawn.id);
  await admin.call(officeRoutes.saveAdjustment, {
    params: { id: randomUUID() },
    body: { clubId: away.id, points: -20, reason: 'Fielded a banned player in six matches.' },
  });
  await admin.call(banRoutes.save, {
    params: { id: randomUUID() },
    body: { memberId: home.squad.at(-1)?.id ?? '', matchCount: 2, reason: 'Abused the referee' },
  });
  const announcement = await announce(admin.call);
  const draft = await admin.call(officeRoutes.startSeason, { body: { season: 'Summer 2040', draft: true } });
  return { ...league, ids: { ...league.ids, draft: draft.id, abandoned, replay, announcement } };
}

/** The logins' match is stopped with a goal ruled out, and every other thing that can befall a match has befallen one. */
async function badNight(isLong: boolean) {
  const league = await start({ mode: 'still', isLong });
  const { url, league: sample } = league.standIn;
  const { club, live, next = '', played = '', last = '' } = league.ids;
  const { call } = await signInAs('admin', url);
  const desk = await openDesk(call, live);
  await desk.whistle('fulltime');
  const { abandoned, unplayed } = await leaveUnfinished(call, sample, club ?? '');
  await call(deskRoutes.undoWhistle, { params: { id: live, whistle: 'fulltime' } });
  await desk.goal('home');
  await desk.remove(await desk.goal('away', { tappedAt: ago({ minutes: 1 }) }));
  await desk.stopPlay('A player is injured, and an ambulance is on its way');

  await (await openDesk(call, next)).move(lateIn(sample.matches, sample.thisWeek + 2));
  const body = { homeGoals: 3, awayGoals: 0, reason: 'An ineligible player', goalsStand: false };
  for (const id of [played, last]) await call(deskRoutes.award, { params: { id }, body });
  return { ...league, ids: { ...league.ids, awaiting: sample.live.B.id, abandoned, unplayed } };
}

/** Gives the member a Wildcard played in week 1. */
async function spendWildcard(db: Database, { player }: Ids) {
  const ownTeam = db
    .select({ id: fantasyTeams.id })
    .from(fantasyTeams)
    .where(eq(fantasyTeams.ownerId, player));
  await db
    .update(fantasySquads)
    .set({ chip: 'wildcard' })
    .where(and(inArray(fantasySquads.teamId, ownTeam), eq(fantasySquads.week, 1)));
}

/**
 * Nothing is in play, and the logins' club has just won. It plays twice next week, for which the member
 * is on the bench and has played Triple Captain.
 */
async function quietDay(isLong: boolean) {
  const league = await start({ mode: 'still', isLong }, spendWildcard);
  const { player, next = '', last = '' } = league.ids;
  const { url, league: sample } = league.standIn;
  const { call } = await signInAs('admin', url);
  const desk = await openDesk(call, sample.live.A.id);
  for (const [at, place] of [-1, -2, -1, -3].entries())
    await desk.goal('home', { playerId: desk.home.starters.at(place)?.id, minute: at + 1 });
  await desk.goal('away', { playerId: desk.away.starters.at(-1)?.id });
  for (const { id } of Object.values(sample.live)) await (await openDesk(call, id)).whistle('fulltime');

  await (await openDesk(call, last)).move(lateIn(sample.matches, sample.thisWeek + 1));
  const [captain, member] = await Promise.all([signInAs('captain', url), signInAs('member', url)]);
  const [bench, others] = partition(desk.home.squad, ({ id }) => id === player);
  await touchlineAt(captain.call, next).mark(desk.home.squad, 'confirmed');
  // Women first, for the quota.
  await touchlineAt(captain.call, next).submit(sortBy(others, ['gender']).slice(0, 7), bench);
  const { version = 0 } = (await member.call(fantasyRoutes.mine)).team ?? {};
  await member.call(fantasyRoutes.change, {
    body: { week: sample.thisWeek + 1, version, chip: 'triple_captain' },
  });
  return league;
}

async function lengthenNames(db: Database) {
  const address = 'Behind the Queen Elizabeth II Leisure Centre, 1402 Old Wolverhampton Road, EW14 9QT';
  await db.update(leagueSettings).set({
    name: 'Eastwater and Wolverhampton District Mixed Football League',
    arenas: {
      A: { name: 'Wolverhampton Park North', address },
      B: { name: 'Wolverhampton Park South', address },
    },
  });
  await db.update(members).set({ name: sql`left(name || '-Featherstonehaugh-Cholmondeley', 40)` });
  await db.update(seasonClubs).set({ name: sql`rtrim(left(name || ' and Wolverhampton Wanderers', 40))` });
}

export const LEAGUES = {
  matchDay,
  quietDay,
  upsets,
  badNight,
  /** Clubs and members, and nothing else. */
  preSeason: () =>
    start({ mode: 'playing', fullSeasons: 0 }, (db) =>
      db.execute(sql`truncate ${matches}, ${events}, ${fantasyTeams}, ${fantasyWeeks}, ${notices} cascade`),
    ),
  /** Only the admin's account. */
  brandNew: () => start({ mode: 'empty' }),
};
