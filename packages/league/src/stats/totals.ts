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
  const totals = { appearances: 0, goals: 0, assists: 0, cleanSheets: 0, yellows: 0, reds: 0 };
  for (const stats of matches) {
    totals.appearances += Number(stats.appeared);
    totals.goals += stats.goals;
    totals.assists += stats.assists;
    totals.cleanSheets += Number(stats.cleanSheet);
    totals.yellows += stats.yellows;
    totals.reds += Number(stats.red);
  }
  return totals;
}

export function sumOfTotals(all: readonly Totals[]) {
  const sum = totalsOf([]);
  for (const totals of all) for (const stat of Totals.keyof().options) sum[stat] += totals[stat];
  return sum;
}
