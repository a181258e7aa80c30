import { keepRenewed } from '@floodlit/client/offline';
import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { Arena, matchRoutes } from '@floodlit/league/matches';
import { feed, reads } from '@/state';
import { programmeOf } from './programme';

function needs() {
  const league = reads.held(accountRoutes.me)?.league;
  if (!league?.seasonId) return { reads: [], matchIds: [] };
  const inSeason = { query: { season: league.seasonId } };
  const season = reads.held(matchRoutes.list, inSeason)?.matches ?? [];
  const matchIds = Arena.options.flatMap((arena) => {
    const matches = season.filter((match) => match.arena === arena);
    const { current, others } = programmeOf(matches, feed.clock.now(), league.timeZone);
    return [current, ...others].flatMap((match) => match?.id ?? []);
  });
  return {
    matchIds,
    reads: [
      reads.options(clubRoutes.list, inSeason),
      reads.options(matchRoutes.list, inSeason),
      ...matchIds.map((id) => reads.options(deskRoutes.squads, { params: { id } })),
    ],
  };
}

/** Whichever page is open, keeps the next match day's matches and squads saved for when the signal goes. */
export function keepDeskReady() {
  let stop: (() => void) | undefined;
  feed.on('status', (status) => {
    if (status !== 'stopped') stop ??= keepRenewed(reads, feed, needs);
    else {
      stop?.();
      stop = undefined;
    }
  });
}
