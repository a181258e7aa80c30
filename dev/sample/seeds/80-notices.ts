import { involves } from '@floodlit/league/matches';
import { fixtureNews, fixturesNotice, pickNotice, type NoticeWords } from '@floodlit/league/notice-causes';
import { insertMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { readMatch } from '@floodlit/server/records/matches/reading';
import { readNaming } from '@floodlit/server/records/notices/naming';
import { noticeRecipients, notices } from '@floodlit/server/records/notices/tables';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { without } from 'es-toolkit';
import { sampleId } from '../chance';
import type { SampleLeague } from '../league';

/** The last few days at the test logins' club, as read but for the newest. No e-mail is due for any. */
export default async function seedNotices(db: Database, league: SampleLeague) {
  const {
    mode,
    now,
    live,
    accounts: { captain },
  } = league;
  if (mode !== 'playing') return;
  const lineup = league.lineups.find(
    ({ matchId, clubId }) => matchId === live.A.id && clubId === captain.clubId,
  );
  const coming = league.matches.find(
    (match) => match.status === 'scheduled' && involves(match, captain.clubId),
  );
  if (!lineup || !coming) return;
  const [today, next] = [await readMatch(db, live.A.id), await readMatch(db, coming.id)];
  const { clubId, starters, bench } = lineup;
  const naming = await readNaming(db, league.timeZone);

  async function store(words: NoticeWords, memberIds: string[], hoursAgo: number, isRead: boolean) {
    const id = sampleId('notice', words.title);
    const key = `sample:${id}`;
    await db.insert(notices).values({ ...words, id, key, createdAt: subHours(now, hoursAgo).toISOString() });
    await insertMany(
      db,
      noticeRecipients,
      memberIds.map((memberId) => ({ noticeId: id, memberId, key, isRead })),
    );
  }

  await store(pickNotice(today, 'starter', naming), without(starters, captain.id), 26, true);
  await store(pickNotice(today, 'bench', naming), without(bench, captain.id), 26, true);
  const before = { ...next, scheduledKickoff: addHours(next.scheduledKickoff, 1).toISOString() };
  const moved = fixturesNotice(clubId, fixtureNews([{ before, after: next }], now.getTime()), naming);
  const squadIds = league.players.flatMap((player) => (player.clubId === clubId ? player.id : []));
  await store(moved, squadIds, 6, false);
}
