import { z } from 'zod';
import type { PlayerStats } from './playerStats';

export const Totals = z.object({
  appearances: z.int(),
  goals: z.int(),
  assists: z.int(),
  cleanSheets: z.int(),
  yellows: z.int(),
  reds: z.int(),
});
export type Totals = z.infer<typeof Totals>;

type Counted = Pick<PlayerStats, 'appeared' | 'goals' | 'assists' | 'cleanSheet' | 'yellows' | 'red'>;

export function totalsOf(matches: readonly Counted[]): Totals {
  const sum = (field: keyof Counted) => matches.reduce((total, stats) => total + Number(stats[field]), 0);
  return {
    appearances: sum('appeared'),
    goals: sum('goals'),
    assists: sum('assists'),
    cleanSheets: sum('cleanSheet'),
    yellows: sum('yellows'),
    reds: sum('red'),
  };
}

export function sumOfTotals(all: readonly Totals[]) {
  const sum = totalsOf([]);
  for (const totals of all) for (const stat of Totals.keyof().options) sum[stat] += totals[stat];
  return sum;
}
