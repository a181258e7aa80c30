import type { Player } from '../accounts';
import type { AvailabilityState, Dugout } from './records';

const AT = '2026-10-22T17:00:00.000Z';
const SIDE = { matchId: 'match', clubId: 'home' };

/** Ids that start with w are women's. */
export const STARTERS = ['m1', 'm2', 'w1', 'm3', 'w2', 'm4', 'm5'];
export const BENCH = ['m6', 'w3'];
export const EVERYONE = [...STARTERS, ...BENCH, 'm7', 'w4'];

const aPlayer = (id: string): Player => ({
  id,
  name: id,
  gender: id.startsWith('w') ? 'F' : 'M',
  clubId: 'home',
  position: 'MID',
  role: 'member',
  shirtNumber: null,
  photoUrl: null,
});

export const marked = (state: AvailabilityState, ...ids: string[]) =>
  ids.map((memberId) => ({ ...SIDE, memberId, state, hasNote: false, updatedBy: 'w1', updatedAt: AT }));

export const checkedIn = (...ids: string[]) => ids.map((memberId) => ({ ...SIDE, memberId, at: AT }));

/** A lineup with exactly two women starting. m7 and w4 are not marked. */
export const aDugout = (fields: Partial<Dugout> = {}): Dugout => ({
  ...SIDE,
  rules: { startersCount: 7, minWomenOnPitch: 2 },
  players: EVERYONE.map(aPlayer),
  availability: marked('confirmed', ...STARTERS, ...BENCH),
  replies: [],
  lapsedReplies: 0,
  remindedAt: null,
  bannedIds: [],
  notes: [],
  checkIns: [],
  lineup: {
    ...SIDE,
    id: 'lineup',
    starters: STARTERS,
    gaps: [],
    bench: BENCH,
    submittedAt: AT,
    locked: false,
    version: 1,
  },
  lastStarters: [],
  substitutions: [],
  signoffs: [],
  ...fields,
});
