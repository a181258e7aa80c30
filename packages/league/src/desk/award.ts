import { isInPlay, scoreOf, type Match, type Snapshot } from '../matches';
import type { Award } from './contract';

type Outcome = Partial<Omit<Match, 'seasonId'>>;

/** What awarding a score changes. A match in play ends there: at half-time, on the minute that froze. */
export function awarded(match: Match, { reason, homeGoals, awayGoals }: Award, now: number): Outcome {
  const endedAt = match.status === 'halftime' ? match.halftimeAt : new Date(now).toISOString();
  return {
    homeGoals,
    awayGoals,
    status: 'signed',
    calledOff: null,
    awardReason: reason,
    ...(isInPlay(match) && { fulltimeAt: endedAt }),
  };
}

/** What taking an award back changes: the match is unplayed again, or waits for its clubs to sign. */
export const withoutAward = (match: Snapshot): Outcome => ({
  ...scoreOf(match, match.events),
  status: match.actualKickoff ? 'fulltime' : 'scheduled',
  awardReason: null,
});
