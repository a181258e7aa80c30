import { isInPlay, Match, newest, Snapshot } from '@floodlit/league/matches';
import { createNanoEvents } from 'nanoevents';
import { parseKnown } from '../http';

const hasEvents = (copy: Match): copy is Snapshot => 'events' in copy;

/** Every match inside an answer, at any depth, so that no route can forget to report its own. */
export function copiesIn(answer: unknown): Match[] {
  if (typeof answer !== 'object' || answer === null) return [];
  const copy = 'rev' in answer && parseKnown('events' in answer ? Snapshot : Match, answer).data;
  return copy ? [copy] : Object.values(answer).flatMap(copiesIn);
}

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
