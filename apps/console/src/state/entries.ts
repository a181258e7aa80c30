import { Refused } from '@floodlit/client/http';
import { withTimeline } from '@floodlit/client/live';
import { isUnsent, type Write } from '@floodlit/client/writes';
import type { Route, RouteInput, Seen } from '@floodlit/league/api';
import { deskRoutes, EntryRefused, MAX_EVENTS, withEntry, type DeskEntry } from '@floodlit/league/desk';
import type { Match, Snapshot } from '@floodlit/league/matches';
import { findKey, intersection, isEqual } from 'es-toolkit';
import { z } from 'zod';
import { feed, reads } from './client';
import { deskCache } from './deskCache';
import { writes } from './writes';

/** All matches share one queue, since a kick-off must not overtake the full time that frees its arena. */
const DESK = 'desk';
const OWN_EVENTS = 'ownEvents';

export const isEntry = ({ record }: Write) => record === DESK;

/** The desk entry that a queued write carries. */
export function entryOf({ method, path, params, query, body }: Write) {
  const action = findKey(deskRoutes, (route) => route.method === method && route.path === path);
  return { action, ...params, ...query, ...body } as DeskEntry;
}

function apply(match: Snapshot, entry: DeskEntry) {
  const nameOf = (playerId: string) =>
    reads.held(deskRoutes.squads, { params: { id: match.id } })?.players.find(({ id }) => id === playerId)
      ?.name;
  return withEntry(match, entry, { now: feed.clock.now(), nameOf });
}

/** A match as it will stand once this desk's entries have arrived. */
export function withUnsent<Copy extends Match>(match: Copy, all: readonly Write[]): Copy | Snapshot {
  const unsent = all.filter((write) => isEntry(write) && isUnsent(write) && write.params?.id === match.id);
  if (unsent.length === 0) return match;
  return unsent.reduce(
    (before, write) => {
      try {
        return apply(before, entryOf(write));
      } catch (error) {
        // Someone else has changed the match since. The server will refuse this entry too, and say why.
        if (error instanceof EntryRefused) return before;
        throw error;
      }
    },
    withTimeline(match, feed.matches.snapshot(match.id)),
  );
}

/** The match as the desk shows it now, which may be newer than the copy that a sheet opened with. */
export function asShown(match: Match): Snapshot {
  const { row, snapshot } = feed.matches;
  return withUnsent(withTimeline(row(match.id) ?? match, snapshot(match.id)), writes.list());
}

const recordedHere = () => z.array(z.string()).catch([]).parse(deskCache.get(OWN_EVENTS));

/** The match's goals and cards that this device recorded. A new one is never taken for a repeat of these. */
export const ownEventIds = ({ events }: Snapshot) =>
  intersection(
    events.map(({ id }) => id),
    recordedHere(),
  );

/**
 * Checks an entry by the server's own rules, and queues it with the time of the tap. Resolves once it is
 * on the disk. `label` names it in the list of unsent entries.
 */
export async function queueEntry(match: Match, tapped: DeskEntry & { seen?: Seen }, label: string) {
  const entry = { id: match.id, tappedAt: new Date(feed.clock.now()).toISOString(), ...tapped };
  const shown = asShown(match);
  const corrected = 'eventId' in entry ? shown.events.find(({ id }) => id === entry.eventId) : shown;
  for (const [field, value] of Object.entries(entry.seen ?? {})) {
    if (corrected && !isEqual(Reflect.get(corrected, field), value))
      throw new Refused(409, {
        code: 'changed_meanwhile',
        message: 'This was changed while you had it open.',
      });
  }
  apply(shown, entry);

  const route: Route = deskRoutes[entry.action];
  const [params, query, body] = [route.params, route.query, route.body].map((part) => part?.parse(entry));
  await writes.queue(route, { params, query, body } as RouteInput<Route>, { label, record: DESK });
  if (entry.action === 'recordEvent')
    deskCache.save({ [OWN_EVENTS]: [...recordedHere(), entry.eventId].slice(-MAX_EVENTS) });
}
