import { TOPICS } from '@floodlit/league/api';
import { memoize } from 'es-toolkit';
import type { ChangeKinds } from '../../platform/changes/changes';
import { readJournal } from '../../platform/changes/journal';
import type { LiveContext } from './context';
import { gatherCounts } from './eventCounts';
import { encode } from './frames';
import { SMALLEST_CROWD } from './slowLane';

/** Recalls the changes from before this instance started, and sends a `league.changed` for each later one. */
export async function tellLeagueChanges(context: LiveContext) {
  const { db, changes, audience, slowLane, staleness, saveStamp } = context;

  function tell(
    { topics, clubIds, memberIds, news }: ChangeKinds['stale'],
    entryIds: (string | undefined)[],
  ) {
    const viewers = (
      memberIds?.flatMap((id) => [...audience.devicesOf(id)]) ?? [...audience.everyone]
    ).filter(({ clubId }) => !clubIds || clubIds.some((id) => id === clubId));
    const at = staleness.nextStamp();
    const crowd = viewers.length >= SMALLEST_CROWD ? viewers.length : undefined;
    const messageAfter = memoize(
      (previousAt?: number[]) =>
        encode({ type: 'league.changed', stale: topics, at, news, previousAt, crowd }),
      { getCacheKey: String },
    );
    slowLane.send(viewers, (viewer) =>
      messageAfter(news && topics.map((topic) => staleness.lastAt(topic, viewer))),
    );
    staleness.stamp(topics, clubIds ?? memberIds ?? null, at);
    for (const id of entryIds) saveStamp(id, at);
  }

  const tellInTurn = gatherCounts(tell);
  changes.on('stale', (change, entryId) => tellInTurn(change, [entryId]));
  changes.on('everything', (_, entryId) => tellInTurn({ topics: [...TOPICS] }, [entryId]));

  const entries = await readJournal(db);
  // No server lived to tell of an entry that has no stamp.
  const now = staleness.nextStamp();
  for (const { id, topics, toldIds, at } of entries) {
    staleness.stamp(topics, toldIds, at ?? now);
    if (at === null) saveStamp(id, now);
  }
}
