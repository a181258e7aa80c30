import { answeredMeanwhile, savedAtAfter, weighLateAnswer, type Problem } from '../api';
import { RSVP_NAMES, type LeagueEvent, type Rsvp, type RsvpAnswer } from './contract';

/** An event stays listed for a while after it starts, for those on their way. */
export const LISTED_AFTER_START_MS = 3 * 60 * 60_000;

export function phaseOfEvent({ startsAt }: Pick<LeagueEvent, 'startsAt'>, now: number) {
  const since = now - Date.parse(startsAt);
  return since < 0 ? 'upcoming' : since < LISTED_AFTER_START_MS ? 'started' : 'past';
}

export const isFull = ({ capacity, going }: Pick<LeagueEvent, 'capacity' | 'going'>) =>
  capacity !== null && going >= capacity;

/** Why the member can't give this answer, or null. */
export function rsvpProblem(event: LeagueEvent, answer: RsvpAnswer, now: number) {
  if (event.isCancelled) return { code: 'cancelled', message: 'This event has been cancelled.' };
  if (answer === event.myAnswer) return null;
  if (phaseOfEvent(event, now) !== 'upcoming')
    return { code: 'closed', message: 'This event has already started.' };
  if (answer === 'going' && isFull(event)) return { code: 'full', message: 'Full: every place is taken.' };
  return null;
}

/** The event once the member has given this answer. */
export const withAnswer = (event: LeagueEvent, answer: RsvpAnswer): LeagueEvent => ({
  ...event,
  myAnswer: answer,
  going: event.going - Number(event.myAnswer === 'going') + Number(answer === 'going'),
});

/** What to send for a tap. `queued` is the last answer that this phone has on its way. */
export const rsvpOf = (
  event: LeagueEvent,
  queued: Rsvp | undefined,
  answer: RsvpAnswer,
  now: number,
): Rsvp => ({
  answer,
  seen: queued?.answer ?? event.myAnswer,
  savedAt: savedAtAfter([event.answeredAt, queued?.savedAt ?? null], now),
});

/** The event after an RSVP that may have waited on a phone, or why it is refused. */
export function planRsvp(
  event: LeagueEvent,
  rsvp: Rsvp,
  now: number,
): { after: LeagueEvent; problem: Problem | null } {
  const { at, isOlder, overtakenBy } = weighLateAnswer({ ...event, answer: event.myAnswer }, rsvp, now);
  const problem = overtakenBy
    ? answeredMeanwhile(RSVP_NAMES[overtakenBy])
    : rsvpProblem(event, rsvp.answer, now);
  return {
    after: problem || isOlder ? event : { ...withAnswer(event, rsvp.answer), answeredAt: at },
    problem,
  };
}
