import type { Score, Sides } from '@floodlit/league/matches';
import { Pill } from '../ui';

/** A result as one club saw it, its own goals first: "Lost 1–3". */
export function ResultPill({ match, clubId }: { match: Sides & Score; clubId: string }) {
  const { homeGoals, awayGoals } = match;
  const [scored, conceded] = match.homeId === clubId ? [homeGoals, awayGoals] : [awayGoals, homeGoals];
  const score = `${scored}–${conceded}`;
  if (scored > conceded) return <Pill tone="green" label={`Won ${score}`} />;
  if (scored < conceded) return <Pill tone="redText" label={`Lost ${score}`} />;
  return <Pill tone="white" label={`Drew ${score}`} />;
}
