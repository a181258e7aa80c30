import type { ParsedInput } from '@floodlit/league/api';
import {
  actingCaptainId,
  captainMultiplier,
  squadIn,
  STANDINGS_PAGE,
  totalPoints,
  weekScores,
  type fantasyRoutes,
  type ScoredPlayer,
} from '@floodlit/league/fantasy';
import { notFound } from '../../platform/http/refusal';
import { playerMatches } from './market';
import { progressOf, rankByTotal, rankByWeek, rowOf, type Place } from './ranking';
import { lockedWeek, type Scores } from './scores';
import type { Team } from './teams';

type Query = ParsedInput<typeof fantasyRoutes.standings>['query'];

/** A manager who has left stays with their last club. */
const clubIdOf = ({ game }: Scores, memberId: string) => game.players.get(memberId)?.clubId ?? null;

function placesIn(scores: Scores, { week, club }: Query) {
  const tallies = club
    ? scores.tallies.filter(({ team }) => clubIdOf(scores, team.ownerId) === club)
    : scores.tallies;
  if (week !== undefined) return rankByWeek(tallies, lockedWeek(scores, week));
  return club ? rankByTotal(tallies, scores.locked) : scores.overall();
}

export function pageOf(scores: Scores, query: Query, memberId: string) {
  const places = placesIn(scores, query);
  const index = places.findIndex(({ tally }) => tally.team.ownerId === memberId);
  const own = places[index];
  const weeks = scores.locked.map(({ week }) => week);
  return {
    week: weeks.at(-1) ?? null,
    weeks,
    managers: places.length,
    rows: places.slice((query.page - 1) * STANDINGS_PAGE, query.page * STANDINGS_PAGE).map(rowOf),
    own: own ? { ...rowOf(own), page: Math.floor(index / STANDINGS_PAGE) + 1 } : null,
    ownClubId: clubIdOf(scores, memberId),
  };
}

/** A team's place, and each week that brought it there. */
export function seasonOf({ tallies, locked }: Scores, place: Place) {
  const progress = progressOf(place.tally, tallies, locked);
  const weeks = weekScores(place.tally.team, locked).map((score) => {
    const { rank = null, average = null } = progress.get(score.week) ?? {};
    return { rank, average, ...score };
  });
  return { ...rowOf(place), managers: tallies.length, weeks };
}

/** The squad that played a locked week, with each player's points. */
export function scoredSquad(scores: Scores, team: Team, week: number): ScoredPlayer[] {
  const scored = lockedWeek(scores, week);
  const squad = squadIn(team, week);
  if (!squad) throw notFound('week for this team');
  const captainId = actingCaptainId(squad, scored);
  return squad.players.map((id) => {
    const matches = playerMatches(scores.game, id, week);
    const armband = id === squad.captainId ? 'captain' : id === squad.viceCaptainId ? 'vice' : null;
    const multiplier = id === captainId ? captainMultiplier(squad.chip) : 1;
    return { memberId: id, armband, multiplier, points: multiplier * totalPoints(matches), outings: matches };
  });
}
