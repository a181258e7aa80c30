import {
  blownWhistles,
  nextWhistles,
  whistleOrderProblem,
  WHISTLES,
  type Snapshot,
  type Stage,
  type Whistle,
} from '../matches';
import type { StatusChange } from './contract';
import { pastInstant, type SnapshotPatch } from './entries';
import { EntryRefused } from './refusal';

const STANDING: Record<Stage, string> = {
  scheduled: "hasn't kicked off",
  live: 'is being played',
  halftime: 'is at half-time',
  fulltime: 'has ended',
  disputed: 'has ended',
  signed: 'is signed',
};

export function wrongStatus(match: Snapshot) {
  if (match.calledOff) return new EntryRefused('called_off', `This match is ${match.calledOff.kind}.`);
  const next = nextWhistles(match).map((whistle) => WHISTLES[whistle].label.toLowerCase());
  const advice = next.length > 0 ? ` Its next whistle is ${next.join(' or ')}.` : '';
  return new EntryRefused('wrong_status', `This match ${STANDING[match.status]}.${advice}`);
}

function timeWhistle(match: Snapshot, whistle: Whistle, at: string | undefined, now: number): SnapshotPatch {
  const { field } = WHISTLES[whistle];
  const time = pastInstant('A whistle', at, now);
  const problem = whistleOrderProblem({ ...match, [field]: time });
  if (problem) throw new EntryRefused('invalid', problem);
  return { [field]: time, ...(whistle === 'halftime' && stoppagesEndedAt(match, time)) };
}

/** Half-time ends a stoppage, so that stoppage's end follows the whistle when it is corrected or undone. */
const stoppagesEndedAt = ({ stoppages, halftimeAt }: Snapshot, resumedAt: string | null) => ({
  stoppages: stoppages
    .map((stoppage) => (stoppage.resumedAt === halftimeAt ? { ...stoppage, resumedAt } : stoppage))
    .filter((stoppage) => !stoppage.resumedAt || stoppage.stoppedAt <= stoppage.resumedAt),
});

export function changeStatus(match: Snapshot, { status, at, from }: StatusChange, now: number) {
  if (match.calledOff) throw wrongStatus(match);
  const last = blownWhistles(match).at(-1)?.whistle;
  // The last whistle again is a retry, or a correction of its time.
  if (last && WHISTLES[last].status === status) {
    if (last === 'resume' && from === 'scheduled') throw wrongStatus(match);
    const isCorrection = at && (!from || from === match.status);
    return isCorrection ? timeWhistle(match, last, at, now) : null;
  }
  const whistle = nextWhistles(match).find((next) => WHISTLES[next].status === status);
  if (!whistle || (from && from !== match.status)) throw wrongStatus(match);
  return { ...timeWhistle(match, whistle, at, now), status };
}

export function correctWhistle(match: Snapshot, whistle: Whistle, at: string, now: number) {
  const { field, label } = WHISTLES[whistle];
  if (!match[field]) throw new EntryRefused('wrong_status', `${label} hasn't been recorded for this match.`);
  return timeWhistle(match, whistle, at, now);
}

export function undoWhistle(match: Snapshot, whistle: Whistle): SnapshotPatch | null {
  if (match.abandonedAt) throw wrongStatus(match);
  if (match.status === 'signed')
    throw new EntryRefused('wrong_status', "A signed match's whistles can't be undone.");
  const { field } = WHISTLES[whistle];
  const [last, previous] = blownWhistles(match).reverse();
  if (!last || !match[field]) return null;
  if (last.whistle !== whistle) {
    const label = WHISTLES[last.whistle].label.toLowerCase();
    throw new EntryRefused('wrong_status', `Only the last whistle can be undone, and that is ${label}.`);
  }
  if (!previous && match.events.length > 0) {
    throw new EntryRefused('has_events', "Delete this match's goals and cards before undoing its kick-off.");
  }
  if (!previous) return { [field]: null, status: 'scheduled', stoppages: [], ruledOut: [] };
  const { status } = WHISTLES[previous.whistle];
  return { [field]: null, status, ...(whistle === 'halftime' && stoppagesEndedAt(match, null)) };
}
