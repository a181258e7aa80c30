import { TOPICS } from '@floodlit/league/api';
import type { Snapshot } from '@floodlit/league/matches';
import { and, or } from 'drizzle-orm';
import type { ChangeKinds } from '../../platform/changes/changes';
import type { LiveContext } from './context';
import { NOT_IN_DRAFT, readSnapshots, THIS_SEASON } from '../../records/matches/reading';
import { isAmong } from '../../platform/database/columns';
import { paced } from '../../platform/pacing';
import { matches } from '../../records/matches/tables';
import type { Scoreboard } from './scoreboard';
import { encode } from './viewer';

const withIds = (ids: string[]) => and(isAmong(matches.id, ids), NOT_IN_DRAFT);

/** Fills the scoreboard, then turns each committed change, from any instance, into messages. */
export async function broadcastChanges(
  { db, changes, audience, inBackground }: LiveContext,
  scoreboard: Scoreboard,
) {
  function publish(snapshot: Snapshot, newEventId?: string) {
    const messages = scoreboard.post(snapshot) ? scoreboard.updates([snapshot.id]) : [];
    const event = snapshot.events.find(({ id }) => id === newEventId);
    if (event) messages.push(encode({ type: 'match.event', event }));
    if (messages.length === 0) return;
    for (const viewer of audience.watching(snapshot.id)) viewer.send(messages);
  }

  async function publishStored(ids: string[], newEventId?: string) {
    for (const snapshot of await readSnapshots(db, withIds(ids))) publish(snapshot, newEventId);
  }

  /** Holds the current season's matches, and any older one that somebody is watching. */
  async function publishAll() {
    // A restored backup may lack matches that are held.
    const gone = scoreboard.matchIds();
    const snapshots = await readSnapshots(db, or(THIS_SEASON, withIds(audience.watchedIds())));
    for await (const snapshot of paced(snapshots)) {
      gone.delete(snapshot.id);
      publish(snapshot);
    }
    for (const id of gone) scoreboard.forget(id);
  }

  function tellStale(change: ChangeKinds['stale']) {
    const { topics, clubIds, memberIds } = change;
    const messages = [
      encode({ type: 'league.changed', stale: topics, at: scoreboard.staleness.stamp(change) }),
    ];
    for (const viewer of memberIds?.flatMap((id) => [...audience.devicesOf(id)]) ?? audience.everyone) {
      if (!clubIds || clubIds.some((id) => id === viewer.clubId)) viewer.send(messages);
    }
  }

  changes.on('match', ({ id, newEventId, local }) => {
    if (local) publish(local, newEventId);
    else inBackground(() => publishStored([id], newEventId));
  });
  changes.on('stale', tellStale);
  changes.on('everything', () => {
    inBackground(publishAll);
    tellStale({ topics: [...TOPICS] });
  });
  // This instance can't know what changed before it started.
  scoreboard.staleness.stamp({ topics: [...TOPICS] });
  await publishAll();
  return publishStored;
}
