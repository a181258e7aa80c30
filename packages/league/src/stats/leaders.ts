import { z } from 'zod';
import { Gender, Player } from '../accounts';
import { Totals } from './totals';

export const BOARD_SIZE = 50;

export const RankedStat = Totals.keyof().exclude(['appearances']);
export type RankedStat = z.infer<typeof RankedStat>;

export const Leader = Player.extend({ rank: z.int(), total: z.int(), appearances: z.int() });
export type Leader = z.infer<typeof Leader>;

export const Leaderboards = z.record(Gender, z.record(RankedStat, z.array(Leader)));
export type Leaderboards = z.infer<typeof Leaderboards>;

type Contender = Player & { totals: Totals };

/** Equal totals share a rank. Among them, fewer appearances come first, and then the order given. */
function rankBy(contenders: readonly Contender[], stat: RankedStat): Leader[] {
  const best = contenders
    .filter(({ totals }) => totals[stat] > 0)
    .sort((a, b) => b.totals[stat] - a.totals[stat] || a.totals.appearances - b.totals.appearances)
    .slice(0, BOARD_SIZE);
  return best.map(({ totals, ...player }) => ({
    ...player,
    rank: best.findIndex((other) => other.totals[stat] === totals[stat]) + 1,
    total: totals[stat],
    appearances: totals.appearances,
  }));
}

export function leaderboardsOf(everyone: readonly Contender[]): Leaderboards {
  function boardsOf(gender: Gender) {
    const contenders = everyone.filter((player) => player.gender === gender);
    return {
      goals: rankBy(contenders, 'goals'),
      assists: rankBy(contenders, 'assists'),
      cleanSheets: rankBy(contenders, 'cleanSheets'),
      yellows: rankBy(contenders, 'yellows'),
      reds: rankBy(contenders, 'reds'),
    };
  }
  return { M: boardsOf('M'), F: boardsOf('F') };
}
