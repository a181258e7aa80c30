import { randomUUID } from 'node:crypto';
import { involves, isComing, type Match } from '@floodlit/league/matches';
import {
  bodyAfterMove,
  changesDay,
  fixtureNews,
  fixturesNotice,
  isAhead,
  isCallOff,
  newSeasonNotice,
  newsSince,
  pairReplacements,
  planOf,
  usefulUntil,
  type FixtureChange,
  type FixtureNews,
} from '@floodlit/league/notice-causes';
import { and, eq, inArray, ne, notInArray, or, sql } from 'drizzle-orm';
import { groupBy, uniq, uniqBy, without, zip } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { flatMapPaced } from '../../platform/pacing';
import { selectMatches } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readNaming } from '../../records/notices/naming';
import { notify, withdrawNotices } from '../../records/notices/notifying';
import { readClubRecipients } from '../../records/notices/recipients';
import { hasKeyAmong, readStandingNotices, rewordStandingNotices } from '../../records/notices/standing';
import { notices } from '../../records/notices/tables';
import { readSeason } from '../../records/seasons/reading';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting, WholeWrite } from '../../records/writing';

const keyOf = ({ id }: Match) => `match:${id}`;

const earlierKeysOf = (news: FixtureNews[]) => news.flatMap(({ before }) => (before ? keyOf(before) : []));

const clubsIn = (list: Match[]) => uniq(list.flatMap(({ homeId, awayId }) => [homeId, awayId]));

/** Picks the notices that open one of these matches, or a captain's screen for it. */
const opensAnyOf = (changes: FixtureChange[]) =>
  sql`split_part(${notices.link}, '/', 3) = any(${sql.param(changes.flatMap(({ before }) => before?.id ?? []))}::text[])`;

/** Reminders and drop-outs were about the match's day. Picks hold for as long as the match is to be played. */
async function withdrawPreparations(
  writing: LeagueWriting,
  changes: FixtureChange[],
  news: FixtureNews[],
  timeZone: string,
) {
  const gone = changes.filter(({ before, after }) => before && before.id !== after?.id);
  const offTheDay = await flatMapPaced(news, (each) =>
    isCallOff(each) || changesDay(each, timeZone) ? [each] : [],
  );
  if (gone.length + offTheDay.length === 0) return;
  const ended = [...gone, ...news.filter((each) => isCallOff(each) && each.outcome !== 'postponed')];
  const untrue = await readStandingNotices(
    writing.db,
    and(
      notInArray(notices.kind, ['matchMoved', 'matchCalledOff']),
      or(opensAnyOf(ended), and(opensAnyOf(offTheDay), ne(notices.kind, 'picked'))),
    ),
  );
  await withdrawNotices(
    writing,
    uniqBy(untrue, ({ key }) => key),
  );
}

/** The picks, drop-outs and reminders that outlast a move give the match's new time and place. */
async function rewordPreparations(
  writing: LeagueWriting,
  edited: Required<FixtureChange>[],
  timeZone: string,
) {
  const moves = edited.filter(
    ({ before, after }) =>
      isAhead(after, Date.now()) && (planOf(before) !== planOf(after) || before.homeId !== after.homeId),
  );
  if (moves.length === 0) return;
  const naming = await readNaming(writing.db, timeZone);
  const describesMatch = inArray(notices.kind, ['picked', 'starterOut', 'lineupOverdue']);
  await rewordStandingNotices(writing, and(describesMatch, opensAnyOf(moves)), (notice) => {
    const move = moves.findLast(({ after }) => notice.link.includes(after.id));
    if (!move) return notice;
    return { body: bodyAfterMove(notice, move, naming), emailUntil: usefulUntil(move.after) ?? null };
  });
}

/**
 * Gives a function that divides a club's players by what they last knew of its matches, each group with the news as
 * it is for them. They differ when a match's last notice has reached only some.
 */
async function readWhatPlayersKnow(db: Database, news: FixtureNews[]) {
  const standing = await readStandingNotices(db, hasKeyAmong(earlierKeysOf(news)));
  const missed = groupBy(
    standing.filter(({ isKnown }) => !isKnown),
    ({ memberId }) => memberId,
  );
  const planBeforeMissed = (memberId: string, { before }: FixtureNews) =>
    before && missed[memberId]?.find(({ key }) => key === keyOf(before))?.changedFrom;
  return (playerIds: string[], own: FixtureNews[]) => {
    const byPlans = groupBy(playerIds, (id) =>
      id in missed ? own.map((each) => planBeforeMissed(id, each)).join() : '',
    );
    return Object.entries(byPlans).map(([plans, memberIds]) => ({
      memberIds,
      theirs: zip(own, plans.split(',')).map(([each, plan]) =>
        plan ? newsSince(plan, each, Date.now()) : each,
      ),
    }));
  };
}

async function tellOfChanges(writing: LeagueWriting, news: FixtureNews[], timeZone: string) {
  const { db } = writing;
  const clubIds = clubsIn(news.map(({ match }) => match));
  const playersOf = await readClubRecipients(db, clubIds);
  const naming = await readNaming(db, timeZone);
  const byWhatTheyKnow = await readWhatPlayersKnow(db, news);
  const superseded: { key: string; memberIds: string[] }[] = [];
  const toClubs = await flatMapPaced(clubIds, (clubId) => {
    const own = news.filter(({ match }) => involves(match, clubId));
    const playerIds = playersOf(clubId);
    const [only] = own.length === 1 ? own : [];
    const about = only
      ? {
          key: keyOf(only.match),
          change: { from: planOf(only.before), to: planOf(only.after) },
          emailUntil: usefulUntil(only.match),
        }
      : { key: `matches:${randomUUID()}` };
    superseded.push(...without(earlierKeysOf(own), about.key).map((key) => ({ key, memberIds: playerIds })));
    return byWhatTheyKnow(playerIds, own).map(({ memberIds, theirs }) => ({
      ...fixturesNotice(clubId, theirs, naming),
      ...about,
      memberIds,
    }));
  });
  await withdrawNotices(writing, superseded);
  await notify(writing, toClubs);
}

async function tellOfSeason(writing: LeagueWriting, season: SeasonRow, cancelled: Match[], timeZone: string) {
  const { db } = writing;
  const programme = await selectMatches(db, eq(matches.seasonId, season.id));
  const coming = programme.filter((match) => isComing(match, Date.now()));
  const clubIds = clubsIn([...coming, ...cancelled]);
  const playersOf = await readClubRecipients(db, clubIds);
  const naming = await readNaming(db, timeZone);
  await withdrawNotices(
    writing,
    cancelled.map((match) => ({ key: keyOf(match) })),
  );
  await notify(
    writing,
    clubIds.map((clubId) => {
      const own = (list: Match[]) => list.filter((match) => involves(match, clubId));
      const opened = { name: season.name, coming: own(coming), cancelled: own(cancelled).length };
      return {
        ...newSeasonNotice(clubId, opened, naming),
        key: `season:${season.id}`,
        memberIds: playersOf(clubId),
      };
    }),
  );
}

/** Gives each club's players one notice of all that a write did to their coming or abandoned matches. */
export const notifyOfFixtures = (timeZone: string) => async (made: WholeWrite, writing: LeagueWriting) => {
  const { match: edited = [], matchesDeleted = [], matchesAdded = [], seasonOpened: [opened] = [] } = made;
  const changes = [...edited, ...pairReplacements(matchesDeleted.flat(), matchesAdded.flat())];
  const news = fixtureNews(changes, Date.now());
  await withdrawPreparations(writing, changes, news, timeZone);
  await rewordPreparations(writing, edited, timeZone);
  const [first] = news;
  if (opened)
    await tellOfSeason(
      writing,
      opened,
      news.map(({ match }) => match),
      timeZone,
    );
  // A write changes one season's matches, and members don't see the draft's.
  else if (first && first.match.seasonId === (await readSeason(writing.db)).id)
    await tellOfChanges(writing, news, timeZone);
};
