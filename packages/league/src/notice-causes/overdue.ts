import { millisecondsInHour } from 'date-fns/constants';
import { scoreText, startsWithin, type Match } from '../matches';
import { describeMatch, describeSides, type Naming, type NoticeWords } from './wording';

const LINEUP_DUE_BEFORE_MS = 24 * millisecondsInHour;
const SIGNATURE_DUE_AFTER_MS = 12 * millisecondsInHour;
/** An older result is not brought up, as it would be after an upgrade or an outage. */
const SIGNATURE_CHASED_FOR_MS = 12 * millisecondsInHour;

export const isLineupLate = ({ status, scheduledKickoff }: Match, now: number) =>
  status === 'scheduled' && Date.parse(scheduledKickoff) - now <= LINEUP_DUE_BEFORE_MS;

/** A club that has no playable lineup for it by now is told so. */
export const isLineupChased = (match: Match, now: number) => startsWithin(match, LINEUP_DUE_BEFORE_MS, now);

/** A club that hasn't signed it by now is told so. */
export function isSignatureChased({ status, calledOff, fulltimeAt }: Match, now: number) {
  if (status !== 'fulltime' || calledOff || !fulltimeAt) return false;
  const late = now - Date.parse(fulltimeAt) - SIGNATURE_DUE_AFTER_MS;
  return late >= 0 && late < SIGNATURE_CHASED_FOR_MS;
}

export const overdueLineupNotice = (
  match: Match,
  lineup: 'missing' | 'outdated',
  naming: Naming,
): NoticeWords => ({
  kind: 'lineupOverdue',
  title: lineup === 'missing' ? 'Your lineup is overdue' : 'Your lineup needs a change',
  body: `Submit it before kick-off in ${describeMatch(match, naming)}.`,
  link: `/team/${match.id}/lineup`,
});

export const overdueSignatureNotice = (match: Match, naming: Naming): NoticeWords => ({
  kind: 'signatureOverdue',
  title: 'Your signature is overdue',
  body: `${describeSides(match, naming)} ended ${scoreText(match)}. It counts once both clubs have signed.`,
  link: `/team/${match.id}/signoff`,
});
