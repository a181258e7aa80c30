import { logFailure } from '@floodlit/client/log';
import { saveFeed } from '@floodlit/client/reads';
import { permissionsOf } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { seasonRoutes } from '@floodlit/league/seasons';
import { feed, reads } from './client';
import { diskCache } from './diskCache';
import { eraseKeptPictures } from './keptPictures';
import { useAccountState } from './profile';
import { prefetchRead } from './reads';

let opened: { memberId: string; recalled: Promise<void> } | undefined;

const recall = saveFeed(feed, diskCache);

// A captain's records go with the role, and with the club.
useAccountState.subscribe(({ phase, member }, before) => {
  if (phase !== 'approved' || !member) return;
  const hasMoved = before.phase === 'approved' && before.member?.clubId !== member.clubId;
  if (hasMoved || !permissionsOf(member).leadClub) reads.forgetCaptains();
});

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
