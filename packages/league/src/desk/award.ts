import { isInPlay, scoreOf, type Match, type Snapshot } from '../matches';
import type { Award } from './contract';

/** What awarding a score changes. A match in play ends there: at half-time, on the minute that froze. */
export function awarded(match: Match, { reason, ...score }: Award, now: number): Partial<Match> {
  const endedAt = match.status === 'halftime' ? match.halftimeAt : new Date(now).toISOString();
  return { ...score, status: 'signed', awardReason: reason, ...(isInPlay(match) && { fulltimeAt: endedAt }) };
}

/** What taking an award back changes: the match is unplayed again, or waits for its clubs to sign. */
export const withoutAward = (match: Snapshot): Partial<Match> => ({
  ...scoreOf(match, match.events),
  status: match.actualKickoff ? 'fulltime' : 'scheduled',
  awardReason: null,
});
