import { AsyncLocalStorage } from 'node:async_hooks';
import { Id } from '@floodlit/league/api';
import {
  ALREADY_SETTLED,
  receiptRoutes,
  skippedIn,
  WRITE_ID_HEADER,
  type Receipt,
} from '@floodlit/league/receipts';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Changes } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict, invalid } from '../../platform/http/refusal';
import type { Routing } from '../../platform/http/routing';
import type { Caller } from './access';
import { receipts } from './loginTables';

/** The write id of the request being answered. Its first transaction takes it. */
const requested = new AsyncLocalStorage<{ memberId: string; writeId: string; isTaken?: true } | undefined>();

const ofWrites = (memberId: string, writeIds: string[]) =>
  and(eq(receipts.memberId, memberId), isAmong(receipts.writeId, writeIds));

/** False if the id has a receipt. It waits for any open transaction that is adding one. */
async function addReceipt(db: Database, memberId: string, writeId: string) {
  const added = await db.insert(receipts).values({ memberId, writeId }).onConflictDoNothing().returning();
  return added.length > 0;
}

function writeNamedBy(request: FastifyRequest) {
  const header = request.headers[WRITE_ID_HEADER];
  const caller = request.getDecorator<Caller | null>('caller');
  if (header === undefined || !caller) return undefined;
  const { data: writeId } = Id.safeParse(header);
  if (!writeId) throw invalid('The Write-Id header must be a UUID.');
  return { memberId: caller.member.id, writeId };
}

/** Gives a `serve` and a `write` that commit a request's receipt with its change, so that no handler has to. */
export function keepReceipts(pool: Database, routing: Routing<Caller>, changes: Changes) {
  routing.serve(receiptRoutes.settle, async ({ member, body }) => ({
    receipts: await settleWrites(pool, member.id, body.writeIds),
  }));

  const serve: typeof routing.serve = (route, answer, options) =>
    routing.serve(
      route,
      route.method === 'GET' ? answer : (call) => requested.run(writeNamedBy(call.request), answer, call),
      options,
    );

  const write: Changes['write'] = (work) => {
    const named = requested.getStore();
    if (!named || named.isTaken) return changes.write(work);
    named.isTaken = true;
    const { memberId, writeId } = named;
    return changes.write(async (writing) => {
      const { db } = writing;
      if (!(await addReceipt(db, memberId, writeId))) {
        throw conflict(ALREADY_SETTLED, 'This change was sent before. Its receipt says what became of it.');
      }
      const result = await work(writing);
      const skipped = skippedIn(result);
      if (skipped.length > 0)
        await db
          .update(receipts)
          .set({ skipped })
          .where(ofWrites(memberId, [writeId]));
      return result;
    });
  };

  return { serve, write };
}

/** A write with no receipt gets one that says "not saved", which shuts out a request that is still on its way. */
async function settleWrites(db: Database, memberId: string, writeIds: string[]): Promise<Receipt[]> {
  // Sorted, so that two of these can't deadlock.
  const unsaved = writeIds.toSorted().map((writeId) => ({ memberId, writeId, isSaved: false }));
  await db.insert(receipts).values(unsaved).onConflictDoNothing();
  return db.select().from(receipts).where(ofWrites(memberId, writeIds));
}

/** For the routes that also take a `writeId` in their body, and answer a repeat as if it were the first. */
export async function isRepeat(db: Database, memberId: string, writeId: string | undefined) {
  if (!writeId || writeId === requested.getStore()?.writeId) return false;
  return !(await addReceipt(db, memberId, writeId));
}
