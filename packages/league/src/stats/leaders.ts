import { z } from 'zod';
import { Gender, Player } from '../accounts';
import { Totals } from './totals';

export const BOARD_SIZE = 50;

export const RankedStat = Totals.keyof().exclude(['appearances']);
export type RankedStat = z.infer<typeof RankedStat>;

export const Leader = Player.extend({
  rank: z.int(),
  total: z.int(),
  appearances: z.int(),
  /** On a full board's last row, how many more players have the same total. */
  moreTied: z.int().optional(),
});
export type Leader = z.infer<typeof Leader>;

export const Leaderboards = z.record(Gender, z.record(RankedStat, z.array(Leader)));
export type Leaderboards = z.infer<typeof Leaderboards>;

type Contender = Player & { totals: Totals };

/** Equal totals share a rank. Among them, fewer appearances come first, and then the order given. */
function rankBy(contenders: readonly Contender[], stat: RankedStat): Leader[] {
  const ranked = contenders
    .filter(({ totals }) => totals[stat] > 0)
    .sort((a, b) => b.totals[stat] - a.totals[stat] || a.totals.appearances - b.totals.appearances);
  const best = ranked.slice(0, BOARD_SIZE);
  const moreTied = ranked
    .slice(BOARD_SIZE)
    .filter(({ totals }) => totals[stat] === best.at(-1)?.totals[stat]).length;
  return best.map(({ totals, ...player }, index) => ({
    ...player,
    rank: best.findIndex((other) => other.totals[stat] === totals[stat]) + 1,
    total: totals[stat],
    appearances: totals.appearances,
    ...(moreTied > 0 && index === BOARD_SIZE - 1 && { moreTied }),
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
