import { z } from 'zod';
import type { WhistleTimes } from './clock';
import type { Match, Stage } from './match';

export const Whistle = z.enum(['kickoff', 'halftime', 'resume', 'fulltime']);
export type Whistle = z.infer<typeof Whistle>;

/** For each whistle: the field that holds its time, and the status that it brings. */
export const WHISTLES = {
  kickoff: { field: 'actualKickoff', status: 'live', label: 'Kick-off' },
  halftime: { field: 'halftimeAt', status: 'halftime', label: 'Half-time' },
  resume: { field: 'resumedAt', status: 'live', label: 'Second half' },
  fulltime: { field: 'fulltimeAt', status: 'fulltime', label: 'Full time' },
} as const satisfies Record<Whistle, { field: keyof WhistleTimes; status: Stage; label: string }>;

/** The whistles so far, in the order of play. */
export const blownWhistles = (match: WhistleTimes) =>
  Whistle.options.flatMap((whistle) => {
    const at = match[WHISTLES[whistle].field];
    return at ? [{ whistle, at }] : [];
  });

/** The whistles that may come next. Half-time may be skipped, and comes at most once. */
export function nextWhistles({
  status,
  halftimeAt,
  calledOff,
}: Pick<Match, 'status' | 'halftimeAt' | 'calledOff'>): Whistle[] {
  if (calledOff) return [];
  if (status === 'scheduled') return ['kickoff'];
  if (status === 'halftime') return ['resume'];
  if (status !== 'live') return [];
  return halftimeAt ? ['fulltime'] : ['halftime', 'fulltime'];
}

/** Why these times can't be right, or null. */
export function whistleOrderProblem(match: WhistleTimes) {
  const blown = blownWhistles(match);
  for (const [index, { whistle, at }] of blown.entries()) {
    const previous = blown[index - 1];
    if (previous && Date.parse(at) < Date.parse(previous.at)) {
      return `${WHISTLES[whistle].label} can't be before ${WHISTLES[previous.whistle].label.toLowerCase()}.`;
    }
  }
  return null;
}
