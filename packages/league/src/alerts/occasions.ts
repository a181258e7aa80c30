import {
  isGoal,
  isInPlay,
  isOver,
  isToBePlayed,
  opponentOf,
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

const forBothClubs = (match: Match, kind: AlertKind, cause = match.id): Occasion => ({
  key: `${kind}:${cause}`,
  kind,
  clubIds: [match.homeId, match.awayId],
});

const reminderOf = (match: Match) =>
  forBothClubs(match, 't10', `${match.id}:${Date.parse(match.scheduledKickoff)}`);

function occasionsOf(match: Match, event: MatchEvent): Occasion[] {
  const as = (kind: AlertKind) => ({ ...forBothClubs(match, kind, `${event.id}:${event.clubId}`), event });
  if (!isGoal(event)) return [as('cards')];
  return [
    { ...as('goalFor'), clubIds: [event.clubId] },
    { ...as('goalAgainst'), clubIds: [opponentOf(match, event.clubId)] },
  ];
}

const occasionsSoFar = (match: Snapshot) => [
  reminderOf(match),
  ...(match.actualKickoff ? [forBothClubs(match, 'kickoff')] : []),
  ...match.events.flatMap((event) => occasionsOf(match, event)),
  ...(isOver(match) ? [forBothClubs(match, 'fullTime')] : []),
];

function onlyIn(match: Snapshot, other: Snapshot) {
  const keys = new Set(occasionsSoFar(other).map(({ key }) => key));
  return occasionsSoFar(match).filter(({ key }) => !keys.has(key));
}

/** The alerts that a change to a match causes. Corrections and walkovers cause none. */
export function occasionsCaused(before: Snapshot, after: Snapshot) {
  return onlyIn(after, before).filter(({ kind, event }) => {
    if (kind === 't10' || before.events.some(({ id }) => id === event?.id)) return false;
    if (isInPlay(before) || isInPlay(after)) return true;
    if (!event || !after.fulltimeAt) return false;
    return Date.parse(event.recordedAt) - Date.parse(after.fulltimeAt) <= LATE_ENTRY_MS;
  });
}

/** The keys of the alerts that a change makes untrue: a deleted or reassigned event's, an undone whistle's, a moved match's. */
export const keysWithdrawn = (before: Snapshot, after: Snapshot) =>
  onlyIn(before, after).map(({ key }) => key);

/** The 10-minute alert, from ten minutes before the scheduled kick-off until that time or the actual one. */
export function reminderDue(match: Match, now: number) {
  const leftMs = Date.parse(match.scheduledKickoff) - now;
  return isToBePlayed(match) && leftMs > 0 && leftMs <= REMINDER_LEAD_MS ? reminderOf(match) : null;
}
