import type { Score, Sides } from '@floodlit/league/matches';
import { resultFor } from '@floodlit/league/table';
import { Pill } from '../ui';
import { OUTCOMES } from './outcomes';

/** A result as one club saw it, its own goals first: "Lost 1–3". */
export function ResultPill({ match, clubId }: { match: Sides & Score; clubId: string }) {
  const { scored, conceded, outcome } = resultFor(match, clubId);
  const { name, tone } = OUTCOMES[outcome];
  return <Pill tone={tone} label={`${name} ${scored}–${conceded}`} />;
}
