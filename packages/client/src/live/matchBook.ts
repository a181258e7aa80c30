import { isInPlay, Match, newest, Snapshot } from '@floodlit/league/matches';
import { createNanoEvents } from 'nanoevents';
import { parseKnown } from '../http';

const hasEvents = (copy: Match): copy is Snapshot => 'events' in copy;

type Shape = typeof Match | typeof Snapshot;

/** Finds every match inside a value, at any depth, so that no route can forget to report its own. */
const finderOf = (read: (shape: Shape, candidate: object) => Match | undefined) =>
  function find(value: unknown): Match[] {
    if (typeof value !== 'object' || value === null) return [];
    const copy = 'rev' in value && read('events' in value ? Snapshot : Match, value);
    return copy ? [copy] : Object.values(value).flatMap(find);
  };

export const copiesIn = finderOf((shape, candidate) => parseKnown(shape, candidate).data);

/** For an answer or a message, which has passed its schema already. It takes only a match's own fields. */
export const copiesInParsed = finderOf(({ shape }, candidate) => {
  const fields = Object.entries(candidate).filter(([name]) => name in shape);
  return fields.length === Object.keys(shape).length ? (Object.fromEntries(fields) as Match) : undefined;
});

const eventCount = (copy: Match) => (hasEvents(copy) ? copy.events.length : 0);

/** An earlier release may have saved this rev without its season, or without events of a kind that it didn't know. */
const isFuller = (arrived: Match, held: Match) =>
  Boolean(arrived.seasonId && !held.seasonId) ||
  (arrived.rev === held.rev && hasEvents(held) && eventCount(arrived) > eventCount(held));

function keepNewest<Copy extends Match>(copies: Map<string, Copy>, arrived: Copy) {
  const held = copies.get(arrived.id);
  const kept = held && isFuller(arrived, held) ? arrived : newest(held, arrived);
  copies.set(arrived.id, kept);
  return kept !== held;
}

/** The newest copy of every match seen, whether on the socket, in an answer or on disk. */
export function createMatchBook() {
  const events = createNanoEvents<{ change(ids: string[]): void }>();
  const rows = new Map<string, Match>();
  const snapshots = new Map<string, Snapshot>();

  function take(copy: Match) {
    const isNewRow = keepNewest(rows, copy);
    const isNewSnapshot = hasEvents(copy) && keepNewest(snapshots, copy);
    return isNewRow || isNewSnapshot;
  }

  function forget(ids: string[]) {
    for (const id of ids) {
      rows.delete(id);
      snapshots.delete(id);
    }
    events.emit('change', ids);
  }

  return {
    /** The newest copy of any kind. */
    row: (id: string) => rows.get(id),
    /** The newest copy that has events; a list may have brought a newer row since. */
    snapshot: (id: string) => snapshots.get(id),
    inPlay: () => [...rows.values()].filter(isInPlay),
    subscribe: (listener: (ids: string[]) => void) => events.on('change', listener),
    merge(copies: readonly Match[]) {
      const changed = copies.filter(take).map(({ id }) => id);
      if (changed.length > 0) events.emit('change', changed);
    },
    forget,
    clear: () => forget([...rows.keys()]),
  };
}

export type MatchBook = ReturnType<typeof createMatchBook>;
