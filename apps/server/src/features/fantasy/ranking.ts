import { ranksOf, type ManagerRow, type ScoredWeek } from '@floodlit/league/fantasy';
import type { Team } from './teams';

export interface Tally {
  team: Team;
  firstWeek: number;
  /** In each locked week, earliest first. 0 before `firstWeek`. */
  points: Int32Array;
  total: number;
}

export type Place = Pick<ManagerRow, 'rank' | 'lastRank' | 'weekPoints'> & { tally: Tally };

export const rowOf = ({ tally: { team, total }, ...place }: Place): ManagerRow => ({
  ...{ teamId: team.id, name: team.name, manager: team.manager, total },
  ...place,
});

// Every phone looks its member up in the overall standings.
const ownerIndexes = new WeakMap<Place[], Map<string, number>>();

/** -1 for a member who has no team among them. */
export function indexOfOwner(places: Place[], memberId: string) {
  const indexes =
    ownerIndexes.get(places) ?? new Map(places.map(({ tally }, index) => [tally.team.ownerId, index]));
  ownerIndexes.set(places, indexes);
  return indexes.get(memberId) ?? -1;
}

/** Best first, and among equals by the latest week's points. */
export function rankByTotal(tallies: Tally[], locked: ScoredWeek[]): Place[] {
  const latestOf = ({ points }: Tally) => points[locked.length - 1] ?? 0;
  const hadPlayed = ({ firstWeek }: Tally) => firstWeek <= (locked.at(-2)?.week ?? 0);
  const totalBefore = (tally: Tally) => tally.total - latestOf(tally);
  const ranks = ranksOf(tallies.map(({ total }) => total));
  const lastRanks = ranksOf(tallies.filter(hadPlayed).map(totalBefore));
  return tallies
    .map((tally) => ({
      tally,
      rank: ranks.get(tally.total) ?? 1,
      lastRank: hadPlayed(tally) ? (lastRanks.get(totalBefore(tally)) ?? null) : null,
      weekPoints: latestOf(tally),
    }))
    .sort((a, b) => a.rank - b.rank || b.weekPoints - a.weekPoints);
}

/** Those who played in a week, best first, and among equals by their totals. */
export function rankByWeek(tallies: Tally[], { week, index }: { week: number; index: number }): Place[] {
  const pointsOf = ({ points }: Tally) => points[index] ?? 0;
  const playing = tallies.filter(({ firstWeek }) => firstWeek <= week);
  const ranks = ranksOf(playing.map(pointsOf));
  return playing
    .map((tally) => ({
      tally,
      rank: ranks.get(pointsOf(tally)) ?? 1,
      lastRank: null,
      weekPoints: pointsOf(tally),
    }))
    .sort((a, b) => a.rank - b.rank || b.tally.total - a.tally.total);
}

export const averageOf = (sum: number, count: number) => Math.round(sum / Math.max(count, 1));

/** By week, a team's rank after it and the average of those who played in it. */
export function progressOf(own: Tally, tallies: Tally[], locked: ScoredWeek[]) {
  let ownTotal = 0;
  const weeks = locked.map(({ week }, index) => {
    ownTotal += own.points[index] ?? 0;
    return { week, index, ownTotal, ahead: 0, sum: 0, playing: 0 };
  });
  const latest = weeks.at(-1);
  for (const { points, firstWeek } of tallies) {
    let total = 0;
    for (const counts of weeks) {
      const hasJoined = firstWeek <= counts.week;
      const scored = points[counts.index] ?? 0;
      total += scored;
      counts.sum += scored;
      if (hasJoined) counts.playing++;
      // The latest rank is the one in the standings, which list teams that have yet to play.
      if (total > counts.ownTotal && (hasJoined || counts === latest)) counts.ahead++;
    }
  }
  return new Map(
    weeks.map(({ week, ahead, sum, playing }) => [
      week,
      { rank: ahead + 1, average: averageOf(sum, playing) },
    ]),
  );
}
