import type { Problem } from '../api';
import { isOver, isSameScore, scoreText, type Match, type Score, type Stage } from '../matches';
import type { ResultSignoff } from './records';

type Signature = Pick<ResultSignoff, 'clubId' | 'decision'>;

const NOT_YET = 'A result can be signed only after full time.';
const CLOSED: Record<Exclude<Stage, 'fulltime'>, string> = {
  scheduled: NOT_YET,
  live: NOT_YET,
  halftime: NOT_YET,
  signed: 'This result is already signed.',
  disputed: 'This result is disputed, and the league admin will settle it.',
};

export const signoffOf = <Row extends Signature>(signoffs: readonly Row[], clubId: string | null) =>
  signoffs.find((signoff) => signoff.clubId === clubId);

/** Why a captain who saw the score `seen` can't confirm or dispute it, or null. */
export function signoffProblem(match: Match, seen: Score): Problem | null {
  if (match.status !== 'fulltime') return { code: 'wrong_status', message: CLOSED[match.status] };
  if (isSameScore(match, seen)) return null;
  return {
    code: 'score_changed',
    message: `The score has been corrected to ${scoreText(match)}. Check it and sign again.`,
  };
}

export function stageAfter(signoffs: readonly Signature[]): Stage {
  if (signoffs.some(({ decision }) => decision === 'disputed')) return 'disputed';
  return signoffs.length === 2 ? 'signed' : 'fulltime';
}

/** Whether a change to a match leaves the clubs' signatures standing for a result that is no longer its own. */
export function voidsSignatures(before: Match, after: Match) {
  const isReopened = after.status === 'fulltime' && before.status !== 'fulltime';
  return isOver(before) && (!isOver(after) || isReopened || !isSameScore(before, after));
}
