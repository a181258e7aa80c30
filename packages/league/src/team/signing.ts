import type { Problem } from '../api';
import { isAbandoned, isOver, isSameScore, scoreText, type Match, type Stage } from '../matches';
import type { Verdict } from './entries';
import type { Decision, ResultSignoff } from './records';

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

/** A club can give its own reason after the other has disputed. `decided` is what it has said so far. */
export const mayDispute = ({ status }: Match, decided?: Decision) =>
  status === 'fulltime' || (status === 'disputed' && decided !== 'disputed');

/** Why a club can't give this verdict on the score that it names, or null. */
export function signoffProblem(match: Match, verdict: Verdict, decided?: Decision): Problem | null {
  if (isAbandoned(match))
    return { code: 'called_off', message: 'This match was abandoned, so it has no result to sign.' };
  const addsDispute = verdict.decision === 'disputed' && mayDispute(match, decided);
  if (match.status !== 'fulltime' && !addsDispute)
    return { code: 'wrong_status', message: CLOSED[match.status] };
  if (isSameScore(match, verdict)) return null;
  return {
    code: 'score_changed',
    message: `The score has been corrected to ${scoreText(match)}. Check it and sign again.`,
  };
}

export function stageAfter(signoffs: readonly Signature[]): Stage {
  if (signoffs.some(({ decision }) => decision === 'disputed')) return 'disputed';
  return signoffs.length === 2 ? 'signed' : 'fulltime';
}

/** Whether a change clears the clubs' signatures: it changes the score, or reopens the result. */
export function voidsSignatures(before: Match, after: Match) {
  const isReopened = after.status === 'fulltime' && before.status !== 'fulltime';
  return isOver(before) && (!isOver(after) || isReopened || !isSameScore(before, after));
}
