import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Topic } from '@floodlit/league/api';
import { sql } from 'drizzle-orm';
import { chunk, groupBy, uniq } from 'es-toolkit';
import type { Database, Store } from '../database/store';

const CHANNEL = 'floodlit';

/** A NOTIFY holds at most 8,000 bytes. */
const MEMBERS_PER_MESSAGE = 190;

/** A write that changes more records than this announces `everything`, which is then cheaper to act on. */
export const MAX_ANNOUNCED = 20;

/** What a write can announce. Other instances get ids only: a field named `local` stays on this one. */
export interface ChangeKinds {
  /** Reads are out of date. With `clubIds` or `memberIds`, only those members' apps are told. */
  stale: { topics: Topic[]; clubIds?: string[]; memberIds?: string[] };
  /** A member's record or sessions changed. */
  account: { memberId: string };
  /** Anything may have changed. */
  everything: null;
}

type Kind = keyof ChangeKinds;

interface Message {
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

async function notify(db: Database, messages: Message[]) {
  const payloads = messages.map(({ change, ...message }) =>
    JSON.stringify({ ...message, change: change && { ...change, local: undefined } }),
  );
  await db.execute(sql`select pg_notify(${CHANNEL}, unnest(${sql.param(payloads)}::text[]))`);
}

/** Tells each member once, however many steps of a write named them, in messages that fit a NOTIFY. */
function regroupMembers(messages: Message[]) {
  const staleOf = ({ kind, change }: Message) => (kind === 'stale' ? (change as ChangeKinds['stale']) : null);
  const forMembers = messages.filter((message) => staleOf(message)?.memberIds);
  const byTopics = groupBy(forMembers, (message) => String(staleOf(message)?.topics));
  return [
    ...messages.filter((message) => !staleOf(message)?.memberIds),
    ...Object.values(byTopics).flatMap((alike) => {
      const [first] = alike as [Message];
      const everyone = uniq(alike.flatMap((message) => staleOf(message)?.memberIds ?? []));
      return chunk(everyone, MEMBERS_PER_MESSAGE).map(
        (memberIds) => ({ ...first, change: { ...first.change, memberIds } }) as Message,
      );
    }),
  ];
}

/** Each `stale` or `everything` makes every open app fetch again, and one `everything` covers them all. */
function withoutRepeats(messages: Message[]) {
  const everything = messages.find(({ kind }) => kind === 'everything');
  if (!everything) return regroupMembers(messages);
  return [...messages.filter(({ kind }) => kind !== 'stale' && kind !== 'everything'), everything];
}

export async function followChanges(store: Store) {
  const origin = randomUUID();
  const listeners = new EventEmitter().setMaxListeners(0);
  let isHearing = true;

  await store.listen(
    CHANNEL,
    (payload) => {
      const message = JSON.parse(payload) as Message;
      if (message.origin !== origin) listeners.emit(message.kind, message.change);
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
    let messages: Message[] = [];
    let isCommitting = false;
    const result = await store.db
      .transaction(async (db) => {
        const done = await work({ db, announce: (kind, change) => messages.push({ origin, kind, change }) });
        messages = withoutRepeats(messages);
        if (messages.length > 0) await notify(db, messages);
        isCommitting = true;
        return done;
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have gone through.
        if (isCommitting) listeners.emit('everything');
        throw error;
      });
    for (const { kind, change } of messages) listeners.emit(kind, change);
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
