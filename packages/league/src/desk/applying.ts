import { madeAt } from '../api';
import type { Snapshot, Whistle } from '../matches';
import type { EventEntry, NewEvent, StatusChange } from './contract';
import type { SnapshotPatch } from './entries';
import { correctEvent, deleteEvent, recordEvent, type NameOf } from './events';
import { abandon, deleteStoppage, resumePlay, stopPlay, type Halt } from './stoppages';
import { changeStatus, correctWhistle, undoWhistle } from './whistles';

/** An entry that took longer than this to arrive is no longer news. */
const LATE_MS = 2 * 60_000;

/** One of the desk's calls: the name of its route in `deskRoutes`, with its params, query and body. */
export type DeskEntry = { tappedAt?: string } & (
  | ({ action: 'setStatus' } & StatusChange)
  | { action: 'correctWhistle'; whistle: Whistle; at: string }
  | { action: 'undoWhistle'; whistle: Whistle }
  | ({ action: 'stopPlay'; stoppageId: string } & Halt)
  | { action: 'resumePlay'; stoppageId: string; at?: string }
  | { action: 'deleteStoppage'; stoppageId: string }
  | ({ action: 'callOff'; kind: 'abandoned' } & Halt)
  | ({ action: 'recordEvent'; eventId: string } & NewEvent)
  | ({ action: 'correctEvent'; eventId: string } & Partial<EventEntry>)
  | { action: 'deleteEvent'; eventId: string }
);

interface Surroundings {
  now: number;
  nameOf?: NameOf;
}

export const arrivedLate = ({ tappedAt }: { tappedAt?: string }, now: number) =>
  now - Date.parse(madeAt(tappedAt, now)) > LATE_MS;

/** What an entry changes, or null for a repeat. Throws `EntryRefused`. */
export function patchOfEntry(
  match: Snapshot,
  entry: DeskEntry,
  { now, nameOf = () => null }: Surroundings,
): SnapshotPatch | null {
  const tapped = Date.parse(madeAt(entry.tappedAt, now));
  switch (entry.action) {
    case 'setStatus':
      return changeStatus(match, entry, tapped);
    case 'correctWhistle':
      return correctWhistle(match, entry.whistle, entry.at, tapped);
    case 'undoWhistle':
      return undoWhistle(match, entry.whistle);
    case 'stopPlay':
      return stopPlay(match, entry.stoppageId, entry, tapped);
    case 'resumePlay':
      return resumePlay(match, entry.stoppageId, entry.at, tapped);
    case 'deleteStoppage':
      return deleteStoppage(match, entry.stoppageId);
    case 'callOff':
      return abandon(match, entry, tapped);
    case 'recordEvent':
      return recordEvent(match, entry.eventId, entry, tapped, nameOf);
    case 'correctEvent':
      return correctEvent(match, entry.eventId, entry, nameOf);
    case 'deleteEvent':
      return deleteEvent(match, entry.eventId, tapped);
  }
}

/** The match as the server will have it once the entry arrives, but for its `rev`. Throws `EntryRefused`. */
export const withEntry = (match: Snapshot, entry: DeskEntry, surroundings: Surroundings): Snapshot => ({
  ...match,
  ...patchOfEntry(match, entry, surroundings),
});
