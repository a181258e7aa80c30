import type { StatusChange } from '@floodlit/league/desk';
import {
  blownWhistles,
  nextWhistles,
  whistleOrderProblem,
  WHISTLES,
  type Snapshot,
  type Stage,
  type Whistle,
} from '@floodlit/league/matches';
import { conflict, invalid } from '../../platform/http/refusal';
import type { MatchPatch } from '../../records/matches/editing';

// The caller's "now" may be a little ahead of the server's.
const CLOCK_SLACK_MS = 2_000;

const STANDING: Record<Stage, string> = {
  scheduled: "hasn't kicked off",
  live: 'is being played',
  halftime: 'is at half-time',
  fulltime: 'has ended',
  disputed: 'has ended',
  signed: 'is signed',
};

function wrongStatus(match: Snapshot) {
  if (match.calledOff) return conflict('called_off', `This match is ${match.calledOff.kind}.`);
  const next = nextWhistles(match).map((whistle) => WHISTLES[whistle].label.toLowerCase());
  const advice = next.length > 0 ? ` Its next whistle is ${next.join(' or ')}.` : '';
  return conflict('wrong_status', `This match ${STANDING[match.status]}.${advice}`);
}

function timeWhistle(match: Snapshot, whistle: Whistle, at: string | undefined): MatchPatch {
  const now = Date.now();
  const time = at ? Date.parse(at) : now;
  if (time > now + CLOCK_SLACK_MS) throw invalid("A whistle can't be in the future.");
  const patch = { [WHISTLES[whistle].field]: new Date(Math.min(time, now)).toISOString() };
  const problem = whistleOrderProblem({ ...match, ...patch });
  if (problem) throw invalid(problem);
  return patch;
}

export function changeStatus(match: Snapshot, { status, at, from }: StatusChange) {
  const last = blownWhistles(match).at(-1)?.whistle;
  // The last whistle again is a retry, or a correction of its time.
  if (last && WHISTLES[last].status === status) {
    if (last === 'resume' && from === 'scheduled') throw wrongStatus(match);
    const isCorrection = at && (!from || from === match.status);
    return isCorrection ? timeWhistle(match, last, at) : null;
  }
  const whistle = nextWhistles(match).find((next) => WHISTLES[next].status === status);
  if (!whistle || (from && from !== match.status)) throw wrongStatus(match);
  return { ...timeWhistle(match, whistle, at), status };
}

export function correctWhistle(match: Snapshot, whistle: Whistle, at: string) {
  const { field, label } = WHISTLES[whistle];
  if (!match[field]) throw conflict('wrong_status', `${label} hasn't been recorded for this match.`);
  return timeWhistle(match, whistle, at);
}

export function undoWhistle(match: Snapshot, whistle: Whistle): MatchPatch | null {
  if (match.status === 'signed') throw conflict('wrong_status', "A signed match's whistles can't be undone.");
  const { field } = WHISTLES[whistle];
  const [last, previous] = blownWhistles(match).reverse();
  if (!last || !match[field]) return null;
  if (last.whistle !== whistle) {
    const label = WHISTLES[last.whistle].label.toLowerCase();
    throw conflict('wrong_status', `Only the last whistle can be undone, and that is ${label}.`);
  }
  if (!previous && match.events.length > 0) {
    throw conflict('has_events', "Delete this match's goals and cards before undoing its kick-off.");
  }
  return { [field]: null, status: previous ? WHISTLES[previous.whistle].status : 'scheduled' };
}
