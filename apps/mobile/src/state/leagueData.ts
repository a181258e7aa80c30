import { copiesIn } from '@floodlit/client/live';
import { logFailure } from '@floodlit/client/log';
import { permissionsOf } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { seasonRoutes } from '@floodlit/league/seasons';
import { feed, reads } from './client';
import { recallClock } from './connection';
import { diskCache, MATCH_PREFIX } from './diskCache';
import { eraseKeptPictures } from './keptPictures';
import { useAccountState } from './profile';
import { prefetchRead } from './reads';

let opened: { memberId: string; recalled: Promise<void> } | undefined;
let isRecalling = false;

/** A match that only lists have brought is on the disk already, in their answers. */
function copiesOf(id: string) {
  const row = feed.matches.row(id);
  const snapshot = feed.matches.snapshot(id);
  return !snapshot || row?.rev === snapshot.rev ? snapshot : { row, snapshot };
}

feed.matches.subscribe((ids) => {
  if (isRecalling) return;
  const rows = ids.map((id) => [MATCH_PREFIX + id, copiesOf(id)] as const);
  diskCache.save(Object.fromEntries(rows.filter(([key, copies]) => copies ?? diskCache.get(key))));
});

// A captain's records go with the role, and with the club.
useAccountState.subscribe(({ phase, member }, before) => {
  if (phase !== 'approved' || !member) return;
  const hasMoved = before.phase === 'approved' && before.member?.clubId !== member.clubId;
  if (hasMoved || !permissionsOf(member).leadClub) reads.forgetCaptains();
});

function recall() {
  isRecalling = true;
  feed.matches.merge(copiesIn(diskCache.all()));
  isRecalling = false;
  recallClock();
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

/** Drops every answer that meant "this season", once that has closed. The screens must then be mounted anew. */
export function forgetEndedSeason() {
  const paths = diskCache.keys().filter((key) => key.startsWith('/') && key !== seasonRoutes.list.path);
  diskCache.save(Object.fromEntries(paths.map((path) => [path, undefined])));
  feed.matches.clear();
  reads.forgetSignedIn();
  recall();
}

export async function eraseLeagueData() {
  opened = undefined;
  feed.stop();
  const erased = diskCache.erase();
  feed.matches.clear();
  reads.forgetSignedIn();
  await Promise.all([erased, eraseKeptPictures().catch(logFailure('Erasing kept pictures'))]);
}
