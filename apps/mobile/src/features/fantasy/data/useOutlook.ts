import type { Club } from '@floodlit/league/clubs';
import { DOUBT_LABELS, doubtOf, fantasyRoutes } from '@floodlit/league/fantasy';
import type { Difficulty } from '@floodlit/league/table';
import { useClubLookup } from '@/shared/football';
import { useRead } from '@/state';
import type { Footballer } from './roster';

export interface RatedOpponent {
  opponent: Club;
  difficulty: Difficulty;
}

/** A player's coming week. There is no list of `opponents` for a leaver, or while no week is known. */
export interface Outlook {
  opponents?: RatedOpponent[];
  doubt?: string;
}

/** For the week that the member's changes count in, which is the league's own unless a week has reopened. */
export function useOutlook() {
  const week = useRead(fantasyRoutes.mine).data?.deadline?.week ?? 0;
  const leagueWeek = useRead(fantasyRoutes.outlook, { query: {} }).data?.week ?? week;
  const outlook = useRead(fantasyRoutes.outlook, { query: week > leagueWeek ? { week } : {} }).data;
  const clubOf = useClubLookup();
  return ({ listing }: Pick<Footballer, 'listing'>): Outlook => {
    if (!listing || listing.hasLeft) return { doubt: DOUBT_LABELS.left };
    if (!outlook?.week) return {};
    const doubt = doubtOf(listing, outlook);
    const matches = outlook.opponents[listing.clubId] ?? [];
    return {
      opponents: matches.map(({ opponentId, difficulty }) => ({ opponent: clubOf(opponentId), difficulty })),
      doubt: doubt ? DOUBT_LABELS[doubt] : undefined,
    };
  };
}
