import {
  blownWhistles,
  currentStoppage,
  isAbandoned,
  lastClockChange,
  WHISTLES,
  type Snapshot,
} from '../matches';
import { pastInstant, type SnapshotPatch } from './entries';
import { EntryRefused } from './refusal';
import { wrongStatus } from './whistles';

const MAX_STOPPAGES = 30;

export interface Halt {
  reason: string;
  at?: string;
}

function haltTime(match: Snapshot, at: string | undefined, now: number) {
  const time = pastInstant('A stoppage', at, now);
  if (Date.parse(time) < lastClockChange(match))
    throw new EntryRefused('invalid', "Play can't have stopped before the last whistle or stoppage.");
  return time;
}

export function stopPlay(
  match: Snapshot,
  id: string,
  { reason, at }: Halt,
  now: number,
): SnapshotPatch | null {
  const { stoppages } = match;
  if (stoppages.some((stoppage) => stoppage.id === id)) return null;
  if (match.status !== 'live') throw wrongStatus(match);
  if (currentStoppage(match)) throw new EntryRefused('wrong_status', 'Play is already stopped.');
  if (stoppages.length >= MAX_STOPPAGES)
    throw new EntryRefused('too_many', `A match can have at most ${MAX_STOPPAGES} stoppages.`);
  return { stoppages: [...stoppages, { id, reason, stoppedAt: haltTime(match, at, now), resumedAt: null }] };
}

export function resumePlay(
  { stoppages }: Snapshot,
  id: string,
  at: string | undefined,
  now: number,
): SnapshotPatch | null {
  const ended = stoppages.find((stoppage) => stoppage.id === id);
  if (!ended) throw new EntryRefused('not_found', 'There is no such stoppage.');
  if (ended.resumedAt && !at) return null;
  const resumedAt = pastInstant('A restart', at, now);
  if (resumedAt < ended.stoppedAt) throw new EntryRefused('invalid', "Play can't resume before it stopped.");
  return {
    stoppages: stoppages.map((stoppage) => (stoppage === ended ? { ...ended, resumedAt } : stoppage)),
  };
}

export function deleteStoppage(match: Snapshot, id: string): SnapshotPatch | null {
  const stoppages = match.stoppages.filter((stoppage) => stoppage.id !== id);
  return stoppages.length < match.stoppages.length ? { stoppages } : null;
}

/** Abandoning a match again changes only the reason. */
export function abandon(match: Snapshot, { reason, at }: Halt, now: number): SnapshotPatch | null {
  const calledOff = { kind: 'abandoned', reason } as const;
  if (isAbandoned(match)) return match.calledOff?.reason === reason ? null : { calledOff };
  if (match.status === 'signed') throw new EntryRefused('wrong_status', "A signed match can't be abandoned.");
  if (!match.actualKickoff)
    throw new EntryRefused('wrong_status', "This match hasn't kicked off. Postpone or cancel it instead.");
  return { calledOff, status: 'fulltime', abandonedAt: match.fulltimeAt ?? haltTime(match, at, now) };
}

/** The match goes back to where its whistles and stoppages left it. */
export const undoAbandonment = (match: Snapshot): SnapshotPatch => ({
  calledOff: null,
  abandonedAt: null,
  replayId: null,
  status: WHISTLES[blownWhistles(match).at(-1)?.whistle ?? 'kickoff'].status,
});
