import { isComing } from '@floodlit/league/matches';
import { banNotices, fixtureNews, starterNotice, usefulUntil } from '@floodlit/league/notice-causes';
import { and, eq, like } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { readBans } from '../../records/bans/reading';
import { selectMatches, THIS_SEASON } from '../../records/matches/reading';
import { matches, matchPlayers } from '../../records/matches/tables';
import { members } from '../../records/members/tables';
import { readNaming } from '../../records/notices/naming';
import { notify, withdrawNotices } from '../../records/notices/notifying';
import { LEADS_CLUB, readClubRecipients } from '../../records/notices/recipients';
import { readStandingNotices } from '../../records/notices/standing';
import { noticeRecipients, notices } from '../../records/notices/tables';
import type { WholeWrite } from '../../records/writing';
import { announceBans } from './following';

type Bans = Awaited<ReturnType<typeof readBans>>;

const BAN = 'ban:';
const BANNED_STARTER = 'bannedStarter:';

const starterKey = (memberId: string, matchId = '') => `${BANNED_STARTER}${memberId}:${matchId}`;

/** Gives the ids of those whose bans have changed. */
async function tellPlayers(writing: Writing, memberIds: string[], bans: Bans) {
  const standing = await readStandingNotices(
    writing.db,
    and(isAmong(noticeRecipients.memberId, memberIds), like(noticeRecipients.key, `${BAN}%`)),
  );
  const toPlayers = memberIds.flatMap((memberId) => {
    const isOwn = (row: { memberId: string }) => row.memberId === memberId;
    const own = standing.filter(isOwn).map((notice) => ({ ...notice, id: notice.key.slice(BAN.length) }));
    const told = new Map(own.map(({ id, changedTo }) => [id, Number(changedTo)]));
    const unheardIds = own.flatMap(({ id, isKnown, changedFrom }) =>
      !isKnown && changedFrom === '0' ? id : [],
    );
    return banNotices(memberId, bans.filter(isOwn), told, unheardIds).map(({ banId, from, to, words }) => ({
      ...words,
      key: BAN + banId,
      memberIds: [memberId],
      change: { from: String(from), to: String(to) },
    }));
  });
  await notify(writing, toPlayers);
  return toPlayers.flatMap((notice) => notice.memberIds);
}

/** The coming matches that these players are picked to start, banned or not. */
async function readStarts(db: Database, memberIds: string[]) {
  const { matchId, memberId, clubId, place } = matchPlayers;
  const starts = await db
    .select({ matchId, memberId, clubId, name: members.name })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchId))
    .innerJoin(members, eq(members.id, memberId))
    .where(
      and(THIS_SEASON, eq(matches.status, 'scheduled'), isAmong(memberId, memberIds), eq(place, 'starter')),
    );
  if (starts.length === 0) return [];
  const picked = await selectMatches(
    db,
    isAmong(
      matches.id,
      starts.map((start) => start.matchId),
    ),
  );
  return picked
    .filter((match) => isComing(match, Date.now()))
    .flatMap((match) => starts.flatMap((start) => (start.matchId === match.id ? { ...start, match } : [])));
}

/** Tells captains of each starter whom a ban now covers, or no longer does. */
async function tellCaptains(writing: Writing, memberIds: string[], bans: Bans, timeZone: string) {
  if (memberIds.length === 0) return;
  const { db } = writing;
  const covered = new Set(
    bans.flatMap(({ memberId, matchIds }) => matchIds.map((id) => starterKey(memberId, id))),
  );
  const told = await readStandingNotices(db, like(notices.key, `${BANNED_STARTER}%`));
  const starts = await readStarts(db, memberIds);
  const stillStarts = new Set(starts.map(({ memberId, matchId }) => starterKey(memberId, matchId)));
  const isTheirs = (key: string) => memberIds.some((id) => key.startsWith(starterKey(id)));
  await withdrawNotices(
    writing,
    told.filter(({ key }) => isTheirs(key) && !covered.has(key) && !stillStarts.has(key)),
  );
  if (starts.length === 0) return;

  const captainsOf = await readClubRecipients(
    db,
    starts.map(({ clubId }) => clubId),
    LEADS_CLUB,
  );
  const naming = await readNaming(db, timeZone);
  const toCaptains = starts.map(({ match, memberId, clubId, name }) => {
    const key = starterKey(memberId, match.id);
    const isBanned = covered.has(key);
    const [from, to] = isBanned ? (['unbanned', 'banned'] as const) : (['banned', 'unbanned'] as const);
    const wasTold = (id: string) => told.some((notice) => notice.key === key && notice.memberId === id);
    return {
      ...starterNotice(name, to, match, naming),
      ...{ key, change: { from, to }, emailUntil: usefulUntil(match) },
      memberIds: captainsOf(clubId).filter((id) => id !== memberId && (isBanned || wasTold(id))),
    };
  });
  await notify(writing, toCaptains);
}

export const notifyOfBans = (timeZone: string) => async (memberIds: string[], writing: Writing) => {
  const bans = await readBans(writing.db, memberIds);
  await tellCaptains(writing, await tellPlayers(writing, memberIds, bans), bans, timeZone);
};

/** A ban covers whichever matches come next, so moving one can cost another its starter. */
export const notifyOfMovedBans = (timeZone: string) => async (made: WholeWrite, writing: Writing) => {
  const isNews =
    made.matchesAdded || made.matchesDeleted || fixtureNews(made.match ?? [], Date.now()).length > 0;
  if (!isNews && !made.programme) return;
  const bans = await readBans(writing.db);
  const bannedIds = uniq(bans.flatMap(({ memberId, matchesLeft }) => (matchesLeft > 0 ? memberId : [])));
  if (made.programme && bannedIds.length > 0) announceBans(writing, bannedIds);
  if (isNews) await tellCaptains(writing, bannedIds, bans, timeZone);
};
