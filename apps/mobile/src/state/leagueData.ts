import { copiesIn } from '@floodlit/client/live';
import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { feed, reads } from './client';
import { recallSync } from './connection';
import { diskCache } from './diskCache';
import { prefetchRead } from './reads';

const MATCH_PREFIX = 'match:';

let opened: { memberId: string; recalled: Promise<void> } | undefined;
let isRecalling = false;

function copiesOf(id: string) {
  const row = feed.matches.row(id);
  const snapshot = feed.matches.snapshot(id);
  return row?.rev === snapshot?.rev ? snapshot : { row, snapshot };
}

feed.matches.subscribe((ids) => {
  if (!isRecalling) diskCache.save(Object.fromEntries(ids.map((id) => [MATCH_PREFIX + id, copiesOf(id)])));
});

function recall() {
  isRecalling = true;
  feed.matches.merge(copiesIn(diskCache.under(MATCH_PREFIX)));
  isRecalling = false;
  recallSync();
}

/** Brings a member's cache from the disk, once. */
export function openLeagueData(memberId: string) {
  if (opened?.memberId !== memberId) opened = { memberId, recalled: diskCache.open(memberId).then(recall) };
  return opened.recalled;
}

/** Opens the socket and asks for what Home needs, side by side. */
export function goLive() {
  if (feed.status() !== 'stopped') return;
  feed.start();
  prefetchRead(matchRoutes.matchday);
  prefetchRead(clubRoutes.list);
}

export async function eraseLeagueData() {
  opened = undefined;
  feed.stop();
  const erased = diskCache.erase();
  feed.matches.clear();
  reads.forgetSignedIn();
  recallSync();
  await erased;
}
