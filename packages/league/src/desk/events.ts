import {
  halfOf,
  halfOfMinute,
  inMatchOrder,
  isGoal,
  isInPlay,
  isOver,
  isSameScore,
  MAX_MINUTE,
  minuteAt,
  playerClubOf,
  scoreOf,
  sentOffProblem,
  type MatchEvent,
  type Snapshot,
} from '../matches';
import { MAX_EVENTS, type EventEntry, type NewEvent } from './contract';
import { entryProblem, type SnapshotPatch } from './entries';
import { EntryRefused } from './refusal';

/** A goal deleted sooner than this was a wrong tap, and leaves no trace. */
const WRONG_TAP_MS = 30_000;

/** Two people who record one goal may give it minutes this far apart. */
const DUPLICATE_MINUTES = 2;

/** The name of a player who is on this club's side. */
export type NameOf = (playerId: string, clubId: string) => string | null | undefined;

const without = (match: Snapshot, id: string) => match.events.filter((event) => event.id !== id);

function withScore(match: Snapshot, events: MatchEvent[]): SnapshotPatch {
  if (match.awardReason) return { events };
  const score = scoreOf(match, events);
  // A finished match whose score changes must be signed again.
  const reopens = isOver(match) && !isSameScore(match, score);
  return { events, ...score, ...(reopens && { status: 'fulltime', accepted: false, resultNote: null }) };
}

function withEvent(match: Snapshot, event: Omit<MatchEvent, 'playerName' | 'assistName'>, nameOf: NameOf) {
  const problem = entryProblem(match, event);
  if (problem) throw new EntryRefused('invalid', problem);
  const name = (id: string | null) => (id && nameOf(id, playerClubOf(match, event))) ?? null;
  // A correction may name other players, whose distinct names only the server knows.
  const { playerDistinctName, assistDistinctName, ...fields } = event;
  const named = { ...fields, playerName: name(event.playerId), assistName: name(event.assistId) };
  const events = inMatchOrder([...without(match, event.id), named]);
  const sentOff = sentOffProblem(events);
  if (sentOff) throw new EntryRefused('sent_off', sentOff);
  return withScore(match, events);
}

function refuseDuplicate(match: Snapshot, entry: NewEvent, minute: number) {
  const { seenEventIds, keepBoth } = entry;
  if (!seenEventIds || keepBoth) return;
  // Two people can disagree about who scored.
  const isAlike = (event: MatchEvent) =>
    isGoal(entry) ? isGoal(event) : event.type === entry.type && event.playerId === entry.playerId;
  const other = match.events.find(
    (event) =>
      !seenEventIds.includes(event.id) &&
      event.clubId === entry.clubId &&
      Math.abs(event.minute - minute) <= DUPLICATE_MINUTES &&
      isAlike(event),
  );
  if (!other) return;
  const what = isGoal(other)
    ? `a goal ${other.playerName ? `by ${other.playerName}` : 'for this club'}`
    : `this card for ${other.playerName}`;
  throw new EntryRefused(
    'possible_duplicate',
    `Someone else recorded ${what} at ${other.minute}'. Keep both?`,
  );
}

export function recordEvent(match: Snapshot, id: string, entry: NewEvent, now: number, nameOf: NameOf) {
  const known = [...match.events, ...match.ruledOut];
  if (known.some((event) => event.id === id)) return null;
  if (!match.actualKickoff)
    throw new EntryRefused('wrong_status', 'Kick off the match before recording a goal or a card.');
  if (match.events.length >= MAX_EVENTS)
    throw new EntryRefused('too_many', `A match can have at most ${MAX_EVENTS} goals and cards.`);
  const {
    type,
    clubId,
    playerId = null,
    assistId = null,
    minute = Math.min(minuteAt(match, now), MAX_MINUTE),
  } = entry;
  refuseDuplicate(match, entry, minute);
  // No two share a time, so that events of one minute have one order everywhere.
  const taken = new Set(known.map(({ recordedAt }) => Date.parse(recordedAt)));
  let time = now;
  while (taken.has(time)) time += 1;
  const recordedAt = new Date(time).toISOString();
  // Settled now for the minute that the halves share, so that correcting the restart's time can't move it.
  const half =
    entry.half ?? (halfOfMinute(match, minute) ? null : halfOf(match, { half: null, minute, recordedAt }));
  return withEvent(
    match,
    { id, matchId: match.id, type, clubId, playerId, assistId, minute, half, recordedAt },
    nameOf,
  );
}

function halfAfterMove(match: Snapshot, event: MatchEvent, minute: number) {
  if (minute === event.minute || !match.halftimeAt) return event.half;
  return halfOfMinute(match, minute) ?? halfOf(match, event);
}

export function correctEvent(match: Snapshot, id: string, correction: Partial<EventEntry>, nameOf: NameOf) {
  const event = match.events.find((recorded) => recorded.id === id);
  if (!event) throw new EntryRefused('not_found', 'There is no such goal or card.');
  const {
    type = event.type,
    clubId = event.clubId,
    playerId = event.playerId,
    // A goal that turns out to be something else takes its assist with it.
    assistId = type === 'goal' ? event.assistId : null,
    minute = event.minute,
    half = halfAfterMove(match, event, minute),
  } = correction;
  return withEvent(match, { ...event, type, clubId, playerId, assistId, minute, half }, nameOf);
}

export function deleteEvent(match: Snapshot, id: string, now: number): SnapshotPatch | null {
  const event = match.events.find((recorded) => recorded.id === id);
  if (!event) return null;
  const patch = withScore(match, without(match, id));
  const wasSeen = isGoal(event) && isInPlay(match) && now - Date.parse(event.recordedAt) > WRONG_TAP_MS;
  if (!wasSeen || match.ruledOut.length >= MAX_EVENTS) return patch;
  return {
    ...patch,
    ruledOut: inMatchOrder([...match.ruledOut, { ...event, ruledOutAt: new Date(now).toISOString() }]),
  };
}
