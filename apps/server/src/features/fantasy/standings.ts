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
  type ScoredWeek,
  type ScoredPlayer,
} from '@floodlit/league/fantasy';
import { notFound } from '../../platform/http/refusal';
import { playerMatches } from './market';
import type { Game } from './players';
import type { Team } from './teams';

function scoreLockedWeeks({ programme, players }: Game, now: number) {
  function clubIdOf(id: string) {
    const player = players.get(id);
    return player && !player.hasLeft ? player.clubId : null;
  }
  return lockedWeeks(programme.weeks, now).map(({ week }, index, { length }) =>
    scoreWeek({ week, matches: programme.matchesIn(week), isLatest: index === length - 1 }, clubIdOf),
  );
}

export function standingsOf(game: Game, teams: Team[], now: number) {
  const locked = scoreLockedWeeks(game, now);
  const scored = teams.map((team) => {
    const weeks = weekScores(team, locked);
    const [total, weekPoints] = [totalPoints(weeks), weeks.at(-1)?.points ?? 0];
    return { team, total, weekPoints, before: weeks.length > 1 ? total - weekPoints : null };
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
  return { game, locked, ranked };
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
