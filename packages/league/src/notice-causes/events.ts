import { compact } from 'es-toolkit';
import { phaseOfEvent, type LeagueEvent } from '../events';
import { describeTime, type NoticeWords } from './wording';

type Details = Pick<LeagueEvent, 'title' | 'startsAt' | 'venue' | 'isCancelled'>;

/** What those who are going must be told of. An event's type and capacity change nothing for them. */
export const eventPlanOf = ({ title, startsAt, venue, isCancelled }: Details) =>
  JSON.stringify([title, Date.parse(startsAt), venue, isCancelled]);

const whenAndWhere = ({ startsAt, venue }: Details, timeZone: string) =>
  `${describeTime(startsAt, timeZone)}, ${venue}`;

export function eventNotice(
  before: Details,
  after: Details,
  timeZone: string,
  now: number,
): NoticeWords | null {
  if (eventPlanOf(before) === eventPlanOf(after) || phaseOfEvent(after, now) === 'past') return null;
  const [was, is] = [before, after].map((details) => whenAndWhere(details, timeZone));
  const about = { kind: 'eventChanged', link: '/events' } as const;
  if (after.isCancelled)
    return { ...about, title: `${before.title} is cancelled`, body: `It was due on ${was}.` };
  return {
    ...about,
    title: `${before.title} ${was === is ? 'has a new name' : 'has moved'}`,
    body: compact([
      before.title !== after.title && `It is now called “${after.title}”.`,
      `It is on ${is}.`,
      was !== is && `It was due on ${was}.`,
    ]).join(' '),
  };
}

/** The words for a guest who missed the event's last notice, and so never knew the plan that has just changed. */
export const eventRecap = (event: Details, timeZone: string) =>
  event.isCancelled
    ? { title: `${event.title} is cancelled`, body: "It won't take place." }
    : { title: `${event.title} has changed`, body: `It is now on ${whenAndWhere(event, timeZone)}.` };
