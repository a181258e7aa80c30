import { hash } from 'node:crypto';
import type { FeedRow } from './tables';

// A SEQUENCE is the second of a change, so it rises even after a backup is restored. From here, 32 bits last to 2088.
const EPOCH_MS = Date.UTC(2020, 0);

export const timeOfSequence = (sequence: number) => new Date(EPOCH_MS + sequence * 1000);

export type FeedState = Pick<FeedRow, 'sequence' | 'served'>;

/** Raises the SEQUENCE of each entry that differs from the one last served, whatever changed it. */
export function withSequences<Entry extends { id: string }>(
  entries: Entry[],
  before: FeedState,
  now: number,
) {
  const next = Math.max(before.sequence + 1, Math.floor((now - EPOCH_MS) / 1000));
  const state: FeedState = { sequence: before.sequence, served: {} };
  const numbered = entries.map((entry) => {
    const digest = hash('sha1', JSON.stringify(entry), 'base64url');
    const last = before.served[entry.id];
    const sequence = last?.digest === digest ? last.sequence : next;
    state.served[entry.id] = { digest, sequence };
    state.sequence = Math.max(state.sequence, sequence);
    return { ...entry, sequence };
  });
  return { entries: numbered, state };
}
