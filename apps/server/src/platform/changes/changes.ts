import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { TOPICS, type Topic } from '@floodlit/league/api';
import type { News } from '@floodlit/league/live';
import { sql } from 'drizzle-orm';
import { chunk, groupBy, partition, uniq } from 'es-toolkit';
import type { Database, Store } from '../database/store';
import { changeJournal } from './tables';

const CHANNEL = 'floodlit';

/** A NOTIFY holds at most 8,000 bytes. */
const MEMBERS_PER_MESSAGE = 190;

/** A write that changes more records than this announces `everything`, which is then cheaper to act on. */
export const MAX_ANNOUNCED = 20;

/**
 * What a write can announce. Other instances get ids only: a field named `local` stays on this one.
 * A change with `topics` also goes into the journal, so that it reaches apps across a restart.
 */
export interface ChangeKinds {
  /** Reads are out of date. With `clubIds` or `memberIds`, only those members' apps are told. */
  stale: { topics: Topic[]; clubIds?: string[]; memberIds?: string[]; news?: News };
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
  /** Its row in the journal. */
  entryId?: string;
}

export interface Writing {
  /** The transaction. The outer `db` must not be used while it is open. */
  db: Database;
  /** Tells every instance, once the transaction has committed. */
  announce: <K extends Kind>(kind: K, change: ChangeKinds[K]) => void;
}

function stalenessOf({ kind, change }: Message): ChangeKinds['stale'] | undefined {
  if (kind === 'everything') return { topics: [...TOPICS] };
  return change && 'topics' in change ? change : undefined;
}

const withEntryId = (message: Message) =>
  stalenessOf(message) ? { ...message, entryId: randomUUID() } : message;

/** Tells the instances that are running and, through the journal, those yet to start, in one statement. */
async function notify(db: Database, messages: Message[]) {
  const entries = messages.flatMap((message) => {
    const [id, stale] = [message.entryId, stalenessOf(message)];
    return id && stale ? { id, topics: stale.topics, toldIds: stale.clubIds ?? stale.memberIds } : [];
  });
  const journalled =
    entries.length > 0 ? sql`with entered as (${db.insert(changeJournal).values(entries).getSQL()})` : sql``;
  const payloads = messages.map(({ change, ...message }) =>
    JSON.stringify({ ...message, change: change && { ...change, local: undefined } }),
  );
  await db.execute(sql`${journalled} select pg_notify(${CHANNEL}, unnest(${sql.param(payloads)}::text[]))`);
}

const staleOf = ({ kind, change }: Message) => (kind === 'stale' ? (change as ChangeKinds['stale']) : null);

/** Tells everyone of a match once, however many steps of a write changed it. */
function joinMatchNews(messages: Message[]) {
  const [withNews, others] = partition(messages, (message) => staleOf(message)?.news?.about === 'match');
  const byMatch = groupBy(withNews, (message) => staleOf(message)?.news?.id ?? '');
  const joined = Object.values(byMatch).map((alike) => {
    const changes = alike.flatMap((message) => staleOf(message) ?? []);
    const news = Object.assign({}, ...changes.map((change) => change.news)) as News;
    return {
      ...alike[0],
      change: { topics: uniq(changes.flatMap(({ topics }) => topics)), news },
    } as Message;
  });
  return [...others, ...joined];
}

/** Tells each member once, however many steps of a write named them, in messages that fit a NOTIFY. */
function regroupMembers(messages: Message[]) {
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
  if (!everything) return regroupMembers(joinMatchNews(messages));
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
      if (message.origin !== origin) listeners.emit(message.kind, message.change, message.entryId);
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
        messages = withoutRepeats(messages).map(withEntryId);
        if (messages.length > 0) await notify(db, messages);
        isCommitting = true;
        return done;
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have gone through.
        if (isCommitting) listeners.emit('everything');
        throw error;
      });
    for (const { kind, change, entryId } of messages) listeners.emit(kind, change, entryId);
    return result;
  }

  return {
    write,
    on<K extends Kind>(kind: K, listener: (change: ChangeKinds[K], entryId?: string) => void) {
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
