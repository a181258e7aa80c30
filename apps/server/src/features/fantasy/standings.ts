import {
  lockedRounds,
  ranksOf,
  STANDINGS_PAGE,
  totalPoints,
  weekScores,
  type ScoredRound,
} from '@floodlit/league/fantasy';
import type { Context } from '../../context';
import type { Prices } from './prices';
import { SCORE_TOPICS, type Scores } from './scores';
import type { Team } from './teams';

/** A team's total over `rounds`, or null if it played in none, added up once for each version of the team. */
function totalsOver(rounds: ScoredRound[]) {
  const totals = new WeakMap<Team, number | null>();
  return (team: Team) => {
    if (!totals.has(team)) {
      const weeks = weekScores(team, rounds);
      totals.set(team, weeks.length > 0 ? totalPoints(weeks) : null);
    }
    return totals.get(team) ?? null;
  };
}

interface Sources {
  prices: () => Promise<Prices>;
  scores: () => Promise<Scores>;
  teams: () => Promise<Team[]>;
}

export function followStandings({ derive }: Context, sources: Sources) {
  const earlierTotals = derive<ReturnType<typeof totalsOver>>([], 1);

  async function rank(locked: ScoredRound[]) {
    const [{ approvedNames }, teams] = await Promise.all([sources.prices(), sources.teams()]);
    const [earlier, latest] = [locked.slice(0, -1), locked.slice(-1)];
    // Keyed by their points, so that a goal tonight doesn't add up the whole season again.
    const key = JSON.stringify(earlier.map(({ week, points }) => [week, ...points]));
    const earlierTotalOf = await earlierTotals(key, async () => totalsOver(earlier));

    const scored = teams.flatMap((team) => {
      const manager = approvedNames.get(team.ownerId);
      if (manager === undefined) return [];
      const before = earlierTotalOf(team);
      const weekPoints = totalPoints(weekScores(team, latest));
      return { team, manager, before, weekPoints, total: (before ?? 0) + weekPoints };
    });
    const ranks = ranksOf(scored.map(({ total }) => total));
    const lastRanks = ranksOf(scored.flatMap(({ before }) => before ?? []));
    return scored
      .sort((a, b) => b.total - a.total || b.weekPoints - a.weekPoints)
      .map(({ team, manager, before, weekPoints, total }) => ({
        team,
        row: {
          teamId: team.id,
          name: team.name,
          manager,
          rank: ranks.get(total) ?? 1,
          lastRank: before === null ? null : (lastRanks.get(before) ?? null),
          weekPoints,
          total,
        },
      }));
  }

  const kept = derive<Awaited<ReturnType<typeof rank>>>(['fantasy', ...SCORE_TOPICS], 2);

  return async () => {
    const now = Date.now();
    const lockedNow = async () => lockedRounds((await sources.scores()).rounds, now);
    const [locked] = await Promise.all([lockedNow(), sources.teams()]);
    // Read again inside, so that what is kept is never older than the topics it is kept under.
    return { locked, ranked: await kept(String(locked.length), async () => rank(await lockedNow())) };
  };
}

export type Standings = Awaited<ReturnType<ReturnType<typeof followStandings>>>;

export function pageOf({ locked, ranked }: Standings, page: number, memberId: string) {
  const place = ranked.findIndex(({ team }) => team.ownerId === memberId);
  const own = ranked[place]?.row;
  return {
    week: locked.at(-1)?.week ?? null,
    managers: ranked.length,
    rows: ranked.slice((page - 1) * STANDINGS_PAGE, page * STANDINGS_PAGE).map(({ row }) => row),
    own: own ? { ...own, page: Math.floor(place / STANDINGS_PAGE) + 1 } : null,
  };
}
