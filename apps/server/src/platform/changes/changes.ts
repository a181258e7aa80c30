import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Topic } from '@floodlit/league/api';
import { sql } from 'drizzle-orm';
import type { Database, Store } from '../database/store';

const CHANNEL = 'floodlit';

/** A write that changes more records than this announces `everything`, which is then cheaper to act on. */
export const MAX_ANNOUNCED = 20;

/** What a write can announce. Other instances get ids only: a field named `local` stays on this one. */
export interface ChangeKinds {
  /** Reads are out of date. With `clubIds` or `memberId`, only those members' apps are told. */
  stale: { topics: Topic[]; clubIds?: string[]; memberId?: string };
  /** A member's record or sessions changed. */
  account: { memberId: string };
  /** Anything may have changed. */
  everything: null;
}

type Kind = keyof ChangeKinds;

interface Notice {
  origin: string;
  kind: Kind;
  change: ChangeKinds[Kind];
}

export interface Writing {
  /** The transaction. The outer `db` must not be used while it is open. */
  db: Database;
  /** Tells every instance, once the transaction has committed. */
  announce: <K extends Kind>(kind: K, change: ChangeKinds[K]) => void;
}

async function notify(db: Database, notices: Notice[]) {
  const payloads = notices.map(({ change, ...notice }) =>
    JSON.stringify({ ...notice, change: change && { ...change, local: undefined } }),
  );
  await db.execute(sql`select pg_notify(${CHANNEL}, unnest(${sql.param(payloads)}::text[]))`);
}

/** Each `stale` or `everything` makes every open app fetch again, and one `everything` covers them all. */
function withoutRepeats(notices: Notice[]) {
  const everything = notices.find(({ kind }) => kind === 'everything');
  if (!everything) return notices;
  return [...notices.filter(({ kind }) => kind !== 'stale' && kind !== 'everything'), everything];
}

export async function followChanges(store: Store) {
  const origin = randomUUID();
  const listeners = new EventEmitter().setMaxListeners(0);
  let isHearing = true;

  await store.listen(
    CHANNEL,
    (payload) => {
      const notice = JSON.parse(payload) as Notice;
      if (notice.origin !== origin) listeners.emit(notice.kind, notice.change);
    },
    () => {
      isHearing = true;
      listeners.emit('everything');
      listeners.emit('resumed');
    },
    () => {
      isHearing = false;
    },
  );

  async function write<Result>(work: (writing: Writing) => Promise<Result>) {
    let notices: Notice[] = [];
    let isCommitting = false;
    const result = await store.db
      .transaction(async (db) => {
        const done = await work({ db, announce: (kind, change) => notices.push({ origin, kind, change }) });
        notices = withoutRepeats(notices);
        if (notices.length > 0) await notify(db, notices);
        isCommitting = true;
        return done;
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have gone through.
        if (isCommitting) listeners.emit('everything');
        throw error;
      });
    for (const { kind, change } of notices) listeners.emit(kind, change);
    return result;
  }

  return {
    write,
    on<K extends Kind>(kind: K, listener: (change: ChangeKinds[K]) => void) {
      listeners.on(kind, listener);
    },
    onResumed(listener: () => void) {
      listeners.on('resumed', listener);
    },
    /** False while other instances' writes can't be heard, when nothing held in memory can be trusted. */
    isHearing: () => isHearing,
  };
}

export type Changes = Awaited<ReturnType<typeof followChanges>>;
