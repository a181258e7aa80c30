import {
  actingCaptainId,
  captainMultiplier,
  lockedWeeks,
  ranksOf,
  scoreWeek,
  squadIn,
  STANDINGS_PAGE,
  totalPoints,
  weekScores,
  type FantasyWeek,
  type ScoredPlayer,
  type ScoredWeek,
} from '@floodlit/league/fantasy';
import { zip } from 'es-toolkit';
import { notFound } from '../../platform/http/refusal';
import { playerMatches } from './market';
import type { Game } from './players';
import type { Team } from './teams';

function scoreWeeks({ programme, players }: Game, weeks: FantasyWeek[], isLatest: boolean) {
  function clubIdOf(id: string) {
    const player = players.get(id);
    return player && !player.hasLeft ? player.clubId : null;
  }
  return weeks.map(({ week }) => scoreWeek({ week, matches: programme.matchesIn(week), isLatest }, clubIdOf));
}

/** Scores the weeks before the latest, and again only if their matches change: a goal needn't add up the season. */
export function earlierWeeksScorer() {
  let kept = {
    sources: [] as unknown[],
    scored: [] as ScoredWeek[],
    totals: new WeakMap<Team, number | null>(),
  };

  return (game: Game, weeks: FantasyWeek[]) => {
    const sources = weeks.flatMap(({ week }) => [week, ...game.programme.matchesIn(week)]);
    if (zip(sources, kept.sources).some(([source, old]) => source !== old)) {
      kept = { sources, scored: scoreWeeks(game, weeks, false), totals: new WeakMap() };
    }
    const { scored, totals } = kept;
    /** Null for a team that played in none of them. */
    const totalOf = (team: Team) => {
      if (!totals.has(team)) {
        const scores = weekScores(team, scored);
        totals.set(team, scores.length > 0 ? totalPoints(scores) : null);
      }
      return totals.get(team) ?? null;
    };
    return { scored, totalOf };
  };
}

export function standingsOf(
  game: Game,
  teams: Team[],
  now: number,
  scoreEarlierWeeks: ReturnType<typeof earlierWeeksScorer>,
) {
  const weeks = lockedWeeks(game.programme.weeks, now);
  const earlier = scoreEarlierWeeks(game, weeks.slice(0, -1));
  const latest = scoreWeeks(game, weeks.slice(-1), true);
  const scored = teams.map((team) => {
    const [before, weekPoints] = [earlier.totalOf(team), totalPoints(weekScores(team, latest))];
    return { team, before, weekPoints, total: (before ?? 0) + weekPoints };
  });
  const ranks = ranksOf(scored.map(({ total }) => total));
  const lastRanks = ranksOf(scored.flatMap(({ before }) => before ?? []));
  const ranked = scored
    .sort((a, b) => b.total - a.total || b.weekPoints - a.weekPoints)
    .map(({ team, before, weekPoints, total }) => ({
      team,
      row: {
        teamId: team.id,
        name: team.name,
        manager: team.manager,
        rank: ranks.get(total) ?? 1,
        lastRank: before === null ? null : (lastRanks.get(before) ?? null),
        weekPoints,
        total,
      },
    }));
  return { game, locked: [...earlier.scored, ...latest], ranked };
}

export type Standings = ReturnType<typeof standingsOf>;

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

/** The squad that played a locked week, with each player's points. */
export function scoredSquad(game: Game, team: Team, scored: ScoredWeek): ScoredPlayer[] {
  const squad = squadIn(team, scored.week);
  if (!squad) throw notFound('week for this team');
  const captainId = actingCaptainId(squad, scored);
  return squad.players.map((id) => {
    const matches = playerMatches(game, id, scored.week);
    const multiplier = id === captainId ? captainMultiplier(squad.chip) : 1;
    return { memberId: id, multiplier, points: multiplier * totalPoints(matches), outings: matches };
  });
}
