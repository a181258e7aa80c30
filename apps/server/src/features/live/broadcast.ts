import { patchBetween } from '@floodlit/league/live';
import type { Snapshot } from '@floodlit/league/matches';
import { and, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { LiveContext } from './context';
import { NOT_IN_DRAFT, readSnapshots, selectRevs, THIS_SEASON } from '../../records/matches/reading';
import { isAmong } from '../../platform/database/columns';
import { forEachPaced } from '../../platform/pacing';
import { matches } from '../../records/matches/tables';
import { encode } from './frames';
import type { Scoreboard } from './scoreboard';

/** Reading more at once would stall the server. */
const MATCHES_PER_READ = 400;

const withIds = (ids: string[]) => and(isAmong(matches.id, ids), NOT_IN_DRAFT);

/** Fills the scoreboard, then turns each committed change to a match, from any instance, into messages. */
export async function broadcastChanges(
  { db, changes, audience, inBackground }: LiveContext,
  scoreboard: Scoreboard,
) {
  function publish(snapshot: Snapshot, newEventId?: string) {
    const base = scoreboard.snapshot(snapshot.id);
    const isNewer = scoreboard.post(snapshot);
    const viewers = audience.watching(snapshot.id);
    const event = snapshot.events.find(({ id }) => id === newEventId);
    if (viewers.size === 0 || (!isNewer && !event)) return;
    const thenEvent = (update: Buffer) =>
      event ? Buffer.concat([update, encode({ type: 'match.event', event })]) : update;
    const whole = thenEvent(scoreboard.updates(isNewer ? [snapshot.id] : []));
    const patch = isNewer && base ? thenEvent(encode(patchBetween(base, snapshot))) : whole;
    for (const viewer of viewers) viewer.send(viewer.takesPatches ? patch : whole);
  }

  async function publishStored(ids: string[], newEventId?: string) {
    await forEachPaced(await readSnapshots(db, withIds(ids)), (snapshot) => publish(snapshot, newEventId));
  }

  /** Holds the current season's matches, and any older one that somebody is watching. */
  async function publishAll() {
    // A restored backup may lack matches that are held.
    const gone = scoreboard.matchIds();
    const stored = await selectRevs(db, or(THIS_SEASON, withIds(audience.watchedIds())));
    for (const { id } of stored) gone.delete(id);
    for (const id of gone) scoreboard.forget(id);
    const changedIds = stored.flatMap(({ id, rev }) => (rev === scoreboard.snapshot(id)?.rev ? [] : id));
    for (const ids of chunk(changedIds, MATCHES_PER_READ)) await publishStored(ids);
  }

  changes.on('match', ({ id, newEventId, local }) => {
    if (local) publish(local, newEventId);
    else inBackground(() => publishStored([id], newEventId));
  });
  changes.on('everything', () => inBackground(publishAll));
  await publishAll();
  return publishStored;
}
