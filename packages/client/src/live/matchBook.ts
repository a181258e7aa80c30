import { isInPlay, Match, newest, Snapshot } from '@floodlit/league/matches';
import { pick } from 'es-toolkit/object/pick';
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

const copiesIn = finderOf((shape, candidate) => parseKnown(shape, candidate).data);

/** For an answer or a message, which has passed its schema already. It takes only a match's own fields. */
export const copiesInParsed = finderOf(({ shape }, candidate) => {
  const names = Object.keys(shape) as (keyof Match)[];
  return names.every((name) => name in candidate) ? pick(candidate as Match, names) : undefined;
});

type Unchecked = Pick<Match, 'id' | 'status'>;

/** What looks like a match, before any is checked. */
function uncheckedIn(value: unknown): Unchecked[] {
  if (typeof value !== 'object' || value === null) return [];
  return 'rev' in value && 'homeId' in value
    ? [value as object as Unchecked]
    : Object.values(value).flatMap(uncheckedIn);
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
  const inPlay = new Map<string, Match>();
  /** Saved copies that nothing has asked for yet. Checking a whole season's would delay a launch. */
  const unchecked = new Map<string, Unchecked[]>();

  function check(id: string) {
    const saved = unchecked.get(id);
    if (unchecked.delete(id)) copiesIn(saved).forEach(take);
  }

  const getterOf =
    <Copy>(copies: Map<string, Copy>) =>
    (id: string) => {
      check(id);
      return copies.get(id);
    };

  function take(copy: Match) {
    check(copy.id);
    const isNewRow = keepNewest(rows, copy);
    if (isNewRow && isInPlay(copy)) inPlay.set(copy.id, copy);
    else if (isNewRow) inPlay.delete(copy.id);
    const isNewSnapshot = hasEvents(copy) && keepNewest(snapshots, copy);
    return isNewRow || isNewSnapshot;
  }

  function announce(changed: Unchecked[]) {
    const ids = changed.map(({ id }) => id);
    if (ids.length > 0) events.emit('change', ids);
  }

  function forget(ids: string[]) {
    for (const held of [unchecked, rows, snapshots, inPlay]) for (const id of ids) held.delete(id);
    events.emit('change', ids);
  }

  return {
    /** The newest copy of any kind. */
    row: getterOf(rows),
    /** The newest copy that has events; a list may have brought a newer row since. */
    snapshot: getterOf(snapshots),
    inPlay: () => [...inPlay.values()],
    subscribe: (listener: (ids: string[]) => void) => events.on('change', listener),
    merge: (copies: readonly Match[]) => announce(copies.filter(take)),
    /** Takes every match inside rows from the disk. */
    recall(saved: unknown) {
      const changed = uncheckedIn(saved).filter((copy) => {
        if (isInPlay(copy) || rows.has(copy.id)) return copiesIn(copy).some(take);
        unchecked.set(copy.id, [...(unchecked.get(copy.id) ?? []), copy]);
        return true;
      });
      announce(changed);
    },
    forget,
    clear: () => forget([...rows.keys(), ...unchecked.keys()]),
  };
}

export type MatchBook = ReturnType<typeof createMatchBook>;
