import { z } from 'zod';
import { Id } from '../api';
import type { Snapshot } from '../matches';
import type { Pong } from './messages';

/**
 * A short ping is this number alone, and if it is right the pong is the server's time alone. A sum is
 * enough, because on one socket each `rev` and `at` only rises.
 */
export const checksumOf = ({ revs, changedAt = {} }: Pick<Pong, 'revs' | 'changedAt'>) =>
  [...Object.values(revs), ...Object.values(changedAt)].reduce((sum, value) => (sum + value) % 1e9, 0);

/**
 * A `match.update` without what is the same as at `baseRev`. Its `events` follow that copy's first `keptEvents`.
 */
export const MatchPatch = z.looseObject({
  type: z.literal('match.update'),
  id: Id,
  rev: z.int(),
  baseRev: z.int(),
  keptEvents: z.int().min(0),
  events: z.array(z.unknown()),
});
export type MatchPatch = z.infer<typeof MatchPatch>;

const IN_EVERY_UPDATE = ['status', 'homeGoals', 'awayGoals', 'actualKickoff'];

const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

export function patchBetween(base: Snapshot, { id, rev, events, ...fields }: Snapshot): MatchPatch {
  const changed = Object.entries(fields).filter(
    ([name, value]) => IN_EVERY_UPDATE.includes(name) || !isSame(value, base[name as keyof Snapshot]),
  );
  const firstChanged = events.findIndex((event, index) => !isSame(event, base.events[index]));
  const keptEvents = firstChanged < 0 ? events.length : firstChanged;
  return {
    type: 'match.update',
    id,
    rev,
    baseRev: base.rev,
    ...Object.fromEntries(changed),
    keptEvents,
    events: events.slice(keptEvents),
  };
}

export const withPatch = (base: { events: unknown[] }, { baseRev, keptEvents, ...patch }: MatchPatch) => ({
  ...base,
  ...patch,
  events: [...base.events.slice(0, keptEvents), ...patch.events],
});
