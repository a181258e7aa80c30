import {
  lockedWeeks,
  scoreWeek,
  weekScores,
  type FantasyWeek,
  type ScoredWeek,
} from '@floodlit/league/fantasy';
import { once, zip } from 'es-toolkit';
import { Refusal } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/pacing';
import type { Game } from './players';
import { rankByTotal, type Place, type Tally } from './ranking';
import type { Team } from './teams';

/** Every team's points in every locked week. */
export interface Scores {
  game: Game;
  teams: Team[];
  locked: ScoredWeek[];
  tallies: Tally[];
  /** The standings of all, worked out when first asked for. */
  overall: () => Place[];
}

// These two functions outlive their caller. Made in its scope, they would keep `outdated`, and so every earlier
// scoring, in memory.
const rankLater = (tallies: Tally[], locked: ScoredWeek[]) => once(() => rankByTotal(tallies, locked));

const clubIdAmong = (players: Game['players']) => (id: string) => {
  const player = players.get(id);
  return player && !player.hasLeft ? player.clubId : null;
};

/** An earlier week whose matches haven't changed stays the same object. */
function scoreWeeks({ programme, players }: Game, weeks: FantasyWeek[], outdated?: Scores) {
  const earlier = outdated?.locked.slice(0, -1) ?? [];
  return weeks.map(({ week }, index) => {
    const [matches, isLatest, known] = [
      programme.matchesIn(week),
      index === weeks.length - 1,
      earlier[index],
    ];
    const isUnchanged = zip(matches, outdated?.game.programme.matchesIn(week) ?? []).every(
      ([now, was]) => now === was,
    );
    return known?.week === week && isUnchanged && !isLatest
      ? known
      : scoreWeek({ week, matches, isLatest }, clubIdAmong(players));
  });
}

/** Scores only the weeks and the teams that have changed since `outdated`. */
export async function scoresOf(game: Game, teams: Team[], now: number, outdated?: Scores): Promise<Scores> {
  const weeks = lockedWeeks(game.programme.weeks, now);
  if (outdated?.game === game && outdated.teams === teams && outdated.locked.length === weeks.length) {
    return outdated;
  }
  const locked = scoreWeeks(game, weeks, outdated);
  const indexOf = new Map(locked.map(({ week }, index) => [week, index]));
  const changed = locked.filter((scored, index) => scored !== outdated?.locked[index]);
  const known = new Map(outdated?.tallies.map(({ team, points }) => [team, points]));

  // One block of memory for all, which is several times quicker to fill and to free than one for each team.
  const sheet = new Int32Array(teams.length * locked.length);
  const tallies = await mapPaced(teams.entries(), ([row, team]): Tally => {
    const [points, before] = [
      sheet.subarray(row * locked.length, (row + 1) * locked.length),
      known.get(team),
    ];
    if (before) points.set(before.subarray(0, locked.length));
    for (const { week } of changed) points[indexOf.get(week) ?? 0] = 0;
    for (const score of weekScores(team, before ? changed : locked)) {
      points[indexOf.get(score.week) ?? 0] = score.points;
    }
    let total = 0;
    for (let index = 0; index < points.length; index++) total += points[index] ?? 0;
    return { team, points, total, firstWeek: team.squads[0]?.week ?? Infinity };
  });
  return { game, teams, locked, tallies, overall: rankLater(tallies, locked) };
}

/** A locked week, with its place in each tally's `points`. */
export function lockedWeek({ locked }: Scores, week: number) {
  const index = locked.findIndex((scored) => scored.week === week);
  const scored = locked[index];
  if (!scored) throw new Refusal(404, 'not_found', 'That week has no points yet.');
  return { ...scored, index };
}
