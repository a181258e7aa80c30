import { partition } from 'es-toolkit/array/partition';
import {
  halfOf,
  inMatchOrder,
  scoreOf,
  sendingsOff,
  WHISTLES,
  type EventKind,
  type MatchEvent,
  type Score,
  type Snapshot,
  type Whistle,
} from '../matches';

export type Side = 'home' | 'away';
export type Incident = EventKind | 'second_yellow';

export interface EventRow {
  kind: 'event';
  id: string;
  event: MatchEvent;
  incident: Incident;
  /** The side credited with a goal, or booked. */
  side: Side;
  /** The score once this had happened. */
  score: Score;
}

export interface WhistleRow {
  kind: 'whistle';
  id: Exclude<Whistle, 'resume'>;
  at: string;
  score: Score;
}

/** Each half's events, earliest first. */
function eventsByHalf(match: Snapshot) {
  const events = inMatchOrder(match.events);
  // A minute typed ahead of the clock in the first half must not put the timeline out of order.
  const restart = events.find((event) => !event.half && halfOf(match, event) === 2)?.minute ?? Infinity;
  return partition(
    events,
    (event) => halfOf(match, event) === 1 && (event.half === 1 || event.minute <= restart),
  );
}

/** A match's goals and cards, earliest first. */
export function eventRowsOf(match: Snapshot): EventRow[] {
  const events = eventsByHalf(match).flat();
  const dismissals = new Set(sendingsOff(events).values());
  return events.map((event, index) => ({
    kind: 'event',
    id: event.id,
    event,
    incident: event.type === 'yellow' && dismissals.has(event) ? 'second_yellow' : event.type,
    side: event.clubId === match.homeId ? 'home' : 'away',
    score: scoreOf(match, events.slice(0, index + 1)),
  }));
}

/** A match's goals, cards and whistles, earliest first. An awarded score changes none of them. */
export function timelineOf(match: Snapshot): (EventRow | WhistleRow)[] {
  const rows = eventRowsOf(match);
  const firstHalf = rows.slice(0, eventsByHalf(match)[0].length);

  const whistle = (id: WhistleRow['id'], before: EventRow[]): WhistleRow[] => {
    const at = match[WHISTLES[id].field];
    return at ? [{ kind: 'whistle', id, at, score: before.at(-1)?.score ?? scoreOf(match, []) }] : [];
  };

  return [
    ...whistle('kickoff', []),
    ...firstHalf,
    ...whistle('halftime', firstHalf),
    ...rows.slice(firstHalf.length),
    ...(match.abandonedAt ? [] : whistle('fulltime', rows)),
  ];
}
