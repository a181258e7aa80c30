import { Skipped } from '@floodlit/league/receipts';
import { z } from 'zod';
import { parseJson, pathOf } from '../http';
import type { WriteStorage } from './storage';

const Fields = z.record(z.string(), z.unknown());

const SHARED = {
  id: z.string(),
  memberId: z.string(),
  /** Lowest is sent first. */
  order: z.number(),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  params: Fields.optional(),
  body: Fields.optional(),
  label: z.string(),
  refreshes: z.array(z.string()).default([]),
};

/** A device may hold one of these through an upgrade, so every later release must still open this form. */
export const StoredWrite = z.object({
  ...SHARED,
  version: z.literal(2),
  query: Fields.optional(),
  /** A queued write is sent until it is answered. Any other is sent once, and then only asked about. */
  isQueued: z.boolean(),
  record: z.string(),
  replaces: z.boolean().optional(),
  form: z.string().optional(),
  /** Kept until the author has seen it. With `skipped`, the rest of the write was saved. */
  refusal: z
    .object({ message: z.string(), code: z.string().optional(), skipped: Skipped.optional() })
    .optional(),
});
export type StoredWrite = z.infer<typeof StoredWrite>;

/** Stands for a stored write's route, whose own declaration may not be loaded. */
export const routeOf = ({ method, path }: Pick<StoredWrite, 'method' | 'path'>) =>
  ({ method, path, summary: '', access: 'member', answer: z.unknown() }) as const;

const Version1 = z
  .object({ ...SHARED, version: z.literal(1), refusal: z.string().optional() })
  .transform(({ refusal, ...write }): StoredWrite => ({
    ...write,
    version: 2,
    isQueued: true,
    record: pathOf(routeOf(write), write),
    refusal: refusal === undefined ? undefined : { message: refusal },
  }));

const AnyVersion = z.union([StoredWrite, Version1]);

/** One member's writes. Each has a row, so that two browser tabs never overwrite each other's. */
export function diskOf(storage: WriteStorage, memberId: string) {
  const prefix = `floodlit.outbox:${memberId}:`;
  return {
    save: (write: StoredWrite) => storage.set(prefix + write.id, JSON.stringify(StoredWrite.parse(write))),
    remove: (id: string) => storage.remove(prefix + id),
    load: async () =>
      Object.values(await storage.read(prefix)).flatMap((text) => parseJson(AnyVersion, text) ?? []),
    erase: async () => Promise.all(Object.keys(await storage.read(prefix)).map((key) => storage.remove(key))),
    watch: (listener: (id: string, write: StoredWrite | undefined) => void) =>
      storage.watch?.((key, text) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length), parseJson(AnyVersion, text));
      }),
  };
}
