import { isInPlay, isSameScore, NO_ADMIN_RESULT, scoreOf, type Match, type Snapshot } from '../matches';
import type { Award } from './contract';
import type { SnapshotPatch } from './entries';
import { EntryRefused } from './refusal';

export const WALKOVER_GOALS = 3;

export const walkoverScore = ({ homeId }: Match, winnerId: string) =>
  winnerId === homeId
    ? { homeGoals: WALKOVER_GOALS, awayGoals: 0 }
    : { homeGoals: 0, awayGoals: WALKOVER_GOALS };

/** Also ends a match that has no full time: when half-time began, when it was abandoned, or else now. */
function signedByAdmin(match: Match, now: number): SnapshotPatch {
  const isUnfinished = isInPlay(match) || (match.abandonedAt && !match.fulltimeAt);
  const fulltimeAt =
    (!match.resumedAt && match.halftimeAt) || match.abandonedAt || new Date(now).toISOString();
  return {
    ...NO_ADMIN_RESULT,
    status: 'signed',
    calledOff: null,
    abandonedAt: null,
    replayId: null,
    ...(isUnfinished && { fulltimeAt }),
  };
}

/** What accepting the recorded score changes. It is then an ordinary result. */
export function accepted(match: Match, reason: string | undefined, now: number): SnapshotPatch | null {
  if (match.awardReason)
    throw new EntryRefused('wrong_status', 'This score was awarded. Take the award back first.');
  const rewords = match.accepted && reason && reason !== match.resultNote;
  if (match.status === 'signed') return rewords ? { resultNote: reason } : null;
  if (!match.actualKickoff || isInPlay(match))
    throw new EntryRefused('wrong_status', 'A score can be accepted only after full time.');
  return { ...signedByAdmin(match, now), accepted: true, resultNote: reason ?? null };
}

/** What awarding a score changes, or null for a repeat. The score that was played is accepted, and not marked as an award. */
export function awarded(match: Snapshot, award: Award, now: number): SnapshotPatch | null {
  const { reason, homeGoals, awayGoals, goalsStand = true } = award;
  const wasPlayed = match.actualKickoff && goalsStand && isSameScore(award, scoreOf(match, match.events));
  const isRepeat =
    (wasPlayed ? match.resultNote : match.awardReason) === reason &&
    match.goalsStand === goalsStand &&
    isSameScore(match, award);
  if (isRepeat) return null;
  const signed = { ...signedByAdmin(match, now), homeGoals, awayGoals };
  if (wasPlayed) return { ...signed, accepted: true, resultNote: reason };
  return {
    ...signed,
    awardReason: reason,
    awardedAt: match.awardedAt ?? new Date(now).toISOString(),
    goalsStand,
  };
}

/** What taking back an award or an acceptance changes: the match is unplayed again, or waits for its clubs to sign. */
export const withoutAward = (match: Snapshot): SnapshotPatch => ({
  ...scoreOf(match, match.events),
  ...NO_ADMIN_RESULT,
  status: match.actualKickoff ? 'fulltime' : 'scheduled',
});
