import { z } from 'zod';
import { defineRoutes, Id } from '../api';

/** On any signed-in write: a UUID under which the write is applied at most once. */
export const WRITE_ID_HEADER = 'write-id';

/** The code of the 409 that answers a write whose id has a receipt already. */
export const ALREADY_SETTLED = 'already_settled';

export const MAX_SETTLED = 100;

/** The parts of a saved write that were left out, each with a message for its author. */
export const Skipped = z.array(z.looseObject({ message: z.string() }));
export type Skipped = z.infer<typeof Skipped>;

const SavedInPart = z.object({ skipped: Skipped });

export const skippedIn = (answer: unknown) => SavedInPart.safeParse(answer).data?.skipped ?? [];

const Receipt = z.object({ writeId: Id, isSaved: z.boolean(), skipped: Skipped });
export type Receipt = z.infer<typeof Receipt>;

export const receiptRoutes = defineRoutes({
  settle: {
    method: 'POST',
    path: '/me/receipts',
    summary:
      'Whether the writes sent with these `Write-Id` headers were saved; one that was not never will be',
    access: 'member',
    body: z.object({
      writeIds: z
        .array(Id)
        .min(1, 'Name at least one write.')
        .max(MAX_SETTLED, `Name at most ${MAX_SETTLED} writes.`),
    }),
    answer: z.object({ receipts: z.array(Receipt) }),
  },
});
