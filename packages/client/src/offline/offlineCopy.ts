import { permissionsOf, type Member } from '@floodlit/league/accounts';
import { centreRoutes } from '@floodlit/league/centre';
import { clubRoutes } from '@floodlit/league/clubs';
import { dueRoutes } from '@floodlit/league/due';
import { eventRoutes } from '@floodlit/league/events';
import { involves, matchRoutes } from '@floodlit/league/matches';
import { noticeRoutes } from '@floodlit/league/notices';
import { LARGEST_PAGE, playerRoutes } from '@floodlit/league/players';
import { replyRoutes } from '@floodlit/league/replies';
import { seasonRoutes } from '@floodlit/league/seasons';
import { tableRoutes } from '@floodlit/league/table';
import { teamRoutes } from '@floodlit/league/team';
import type { LiveFeed } from '../live';
import type { Reads } from '../reads';
import { keepRenewed, type Needs } from './renewal';

export const WHOLE_DIRECTORY = { query: { limit: LARGEST_PAGE } };

const alwaysNeededBy = ({ id, clubId }: Member, { options }: Reads): Needs['reads'] => [
  options(matchRoutes.matchday),
  options(matchRoutes.list),
  options(tableRoutes.table),
  options(clubRoutes.list),
  options(seasonRoutes.list),
  options(eventRoutes.list),
  options(noticeRoutes.list),
  options(playerRoutes.leaderboards),
  options(playerRoutes.directory, WHOLE_DIRECTORY),
  ...(clubId
    ? [options(clubRoutes.one, { params: { id: clubId } }), options(playerRoutes.one, { params: { id } })]
    : []),
];

function needsOf(member: Member, { options, held }: Reads, always: Needs['reads']): Needs {
  const { clubId } = member;
  const isCaptain = permissionsOf(member).leadClub;
  const fixtures = isCaptain ? (held(teamRoutes.duties)?.fixtures ?? []) : [];
  const matchIds = fixtures.map(({ match }) => match.id);
  const next = held(matchRoutes.matchday)?.upcoming.find((match) => involves(match, clubId));
  return {
    matchIds,
    reads: [
      ...always,
      ...(next ? [options(centreRoutes.preview, { params: { id: next.id } }), options(replyRoutes.own)] : []),
      ...(isCaptain ? [options(dueRoutes.now), options(teamRoutes.duties)] : []),
      ...matchIds.flatMap((matchId) => [
        options(teamRoutes.dugout, { params: { id: matchId } }),
        options(matchRoutes.one, { params: { id: matchId } }),
      ]),
    ],
  };
}

/** Keeps what a member needs offline on the disk and up to date, until the function returned is called. */
export function keepOfflineCopy(reads: Reads, feed: LiveFeed, member: Member) {
  const always = alwaysNeededBy(member, reads);
  return keepRenewed(reads, feed, () => needsOf(member, reads, always));
}
