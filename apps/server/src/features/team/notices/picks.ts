import { changedPicks, isAhead, pickNotice, usefulUntil } from '@floodlit/league/notice-causes';
import { partition, uniqBy } from 'es-toolkit';
import type { LineupChange } from '../../../records/matches/lineups';
import { readNaming } from '../../../records/notices/naming';
import { notify, withdrawNotices } from '../../../records/notices/notifying';
import type { LeagueWriting } from '../../../records/writing';

const keyOf = (matchId: string) => `picked:${matchId}`;

export const withdrawPicks = (places: { matchId: string; memberId: string }[], writing: LeagueWriting) =>
  withdrawNotices(
    writing,
    places.map(({ matchId, memberId }) => ({ key: keyOf(matchId), memberIds: [memberId] })),
  );

export const notifyOfPicks =
  (timeZone: string) =>
  async ({ match, before, after }: LineupChange, writing: LeagueWriting) => {
    if (!isAhead(match, Date.now())) return;
    const [own, others] = partition(
      changedPicks(before, after),
      ({ memberId }) => memberId === writing.authorId,
    );
    // The other captain may have given the author the place that they have just given up.
    await withdrawPicks(
      own.flatMap(({ memberId, from }) => (from === 'none' ? [] : { matchId: match.id, memberId })),
      writing,
    );
    if (others.length === 0) return;
    const naming = await readNaming(writing.db, timeZone);
    const toPlayers = uniqBy(others, ({ from, to }) => from + to).map(({ from, to }) => ({
      ...pickNotice(match, to, naming),
      ...{ key: keyOf(match.id), change: { from, to }, emailUntil: usefulUntil(match) },
      memberIds: others.flatMap((pick) => (pick.from === from && pick.to === to ? pick.memberId : [])),
    }));
    await notify(writing, toPlayers);
  };
