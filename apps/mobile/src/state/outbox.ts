import { createWrites, isUnsent } from '@floodlit/client/writes';
import { createWriteHooks } from '@floodlit/hooks/writes';
import { api, feed, reads } from './client';
import { newId } from './newId';
import { writeStorage } from './writeStorage';

export const writes = createWrites({ api, feed, storage: writeStorage, newId, renew: reads.renew });

export const { queue: queueWrite, send: sendWrite } = writes;

const { useWrites, ...hooks } = createWriteHooks(writes);
export const { useChecking, useQueuedWrites, useRefusedWrites } = hooks;

/** What signing out would discard, each named once. */
export const useUnsentLabels = () => [
  ...new Set(
    useWrites()
      .filter(isUnsent)
      .map(({ label }) => label),
  ),
];

/** The oldest refusal that the member hasn't dismissed. */
export function useRefusedWrite() {
  const write = useWrites().find(({ refusal }) => refusal);
  return write && { ...write, reason: write.refusal?.message ?? '', dismiss: () => writes.dismiss(write.id) };
}
