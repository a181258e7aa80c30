import { isInPlay, Match, newest, Snapshot } from '@floodlit/league/matches';
import { createNanoEvents } from 'nanoevents';

const hasEvents = (copy: Match): copy is Snapshot => 'events' in copy;

/** Every match inside an answer, at any depth, so that no route can forget to report its own. */
export function copiesIn(answer: unknown): Match[] {
  if (typeof answer !== 'object' || answer === null) return [];
  const copy = 'rev' in answer && ('events' in answer ? Snapshot : Match).safeParse(answer).data;
  return copy ? [copy] : Object.values(answer).flatMap(copiesIn);
}

function keepNewest<Copy extends Match>(copies: Map<string, Copy>, arrived: Copy) {
  const held = copies.get(arrived.id);
  // A copy saved before seasons had ids can have the same rev as one that names its season.
  const kept = arrived.seasonId && !held?.seasonId ? arrived : newest(held, arrived);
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
