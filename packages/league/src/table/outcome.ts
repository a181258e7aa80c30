import { z } from 'zod';
import type { Score, Sides } from '../matches';

export const Outcome = z.enum(['W', 'D', 'L']);
export type Outcome = z.infer<typeof Outcome>;

function outcomeOf(scored: number, conceded: number): Outcome {
  if (scored === conceded) return 'D';
  return scored > conceded ? 'W' : 'L';
}

/** A score as one of its two clubs saw it. */
export function resultFor({ homeId, homeGoals, awayGoals }: Sides & Score, clubId: string) {
  const [scored, conceded] = homeId === clubId ? [homeGoals, awayGoals] : [awayGoals, homeGoals];
  return { scored, conceded, outcome: outcomeOf(scored, conceded) };
}
