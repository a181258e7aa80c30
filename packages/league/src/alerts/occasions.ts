import { daysUntil } from '../calendar';
import {
  isGoal,
  isInPlay,
  isOver,
  opponentOf,
  startsWithin,
  type Match,
  type MatchEvent,
  type Snapshot,
} from '../matches';
import type { AlertKind } from './alert';

export const REMINDER_LEAD_MS = 10 * 60_000;

/** A goal or card entered later than this after full time mends the record, and is no news. */
const LATE_ENTRY_MS = 10 * 60_000;

/** Something that the members of some clubs may want to hear of. Its key is never alerted twice. */
export interface Occasion {
  key: string;
  kind: AlertKind;
  clubIds: string[];
  event?: MatchEvent;
}

export type EventOccasion = Required<Occasion>;

const forBothClubs = (match: Match, kind: AlertKind, cause = match.id): Occasion => ({
  key: `${kind}:${cause}`,
  kind,
  clubIds: [match.homeId, match.awayId],
});

function occasionsOf(match: Match, event: MatchEvent): EventOccasion[] {
  const cause = `${event.id}:${event.clubId}${event.type === 'red' ? ':red' : ''}`;
  const as = (kind: AlertKind) => ({ ...forBothClubs(match, kind, cause), event });
  if (!isGoal(event)) return [as('cards')];
  return [
    { ...as('goalFor'), clubIds: [event.clubId] },
    { ...as('goalAgainst'), clubIds: [opponentOf(match, event.clubId)] },
  ];
}

const occasionsOfEvents = (match: Snapshot) => match.events.flatMap((event) => occasionsOf(match, event));

const occasionsOfWhistles = (match: Match) => [
  ...(match.actualKickoff ? [forBothClubs(match, 'kickoff')] : []),
  ...(isOver(match) ? [forBothClubs(match, 'fullTime')] : []),
];

const keyOf = ({ key }: Occasion) => key;

function onlyIn<Found extends Occasion>(
  match: Snapshot,
  other: Snapshot,
  list: (match: Snapshot) => Found[],
) {
  const keys = new Set(list(other).map(keyOf));
  return list(match).filter(({ key }) => !keys.has(key));
}

const copyIn = (match: Snapshot, event: MatchEvent) => match.events.find(({ id }) => id === event.id);

/** The alerts of a new whistle, goal or card. A walkover causes none. */
export function occasionsCaused(before: Snapshot, after: Snapshot): Occasion[] {
  const ofNewEvents = onlyIn(after, before, occasionsOfEvents).filter(({ event }) => !copyIn(before, event));
  if (isInPlay(before) || isInPlay(after))
    return [...ofNewEvents, ...onlyIn(after, before, occasionsOfWhistles)];
  const { fulltimeAt } = after;
  return ofNewEvents.filter(
    ({ event }) => fulltimeAt && Date.parse(event.recordedAt) - Date.parse(fulltimeAt) <= LATE_ENTRY_MS,
  );
}

/** The alerts of what corrected events have become. A card that becomes or stays a yellow is no news. */
export const occasionsCorrected = (before: Snapshot, after: Snapshot) =>
  onlyIn(after, before, occasionsOfEvents).filter(({ event }) => {
    const was = copyIn(before, event);
    return was && (isGoal(was) || event.type !== 'yellow');
  });

/** The alerts that deleting or correcting an event makes untrue. */
export const occasionsWithdrawn = (before: Snapshot, after: Snapshot) =>
  onlyIn(before, after, occasionsOfEvents);

/** The once-a-match alerts that a change makes untrue: an undone whistle's, and a moved or called-off match's reminder. */
export function keysLapsed(before: Snapshot, after: Snapshot) {
  const isOff = before.scheduledKickoff !== after.scheduledKickoff || (!before.calledOff && after.calledOff);
  return [...onlyIn(before, after, occasionsOfWhistles), ...(isOff ? [forBothClubs(after, 't10')] : [])].map(
    keyOf,
  );
}

/** The once-a-match alerts may come again once the match has moved to another day. */
export const keysFreed = (before: Match, after: Match, timeZone: string) =>
  before.scheduledKickoff === after.scheduledKickoff ||
  daysUntil(after.scheduledKickoff, timeZone, Date.parse(before.scheduledKickoff)) === 0
    ? []
    : (['t10', 'kickoff', 'fullTime'] as const).map((kind) => forBothClubs(after, kind).key);

/** The 10-minute alert, from ten minutes before the scheduled kick-off until that time or the actual one. */
export const reminderDue = (match: Match, now: number) =>
  startsWithin(match, REMINDER_LEAD_MS, now) ? forBothClubs(match, 't10') : null;
