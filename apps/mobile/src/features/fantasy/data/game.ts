import { fantasyRoutes, type FantasyTeam, type FirstPick, type TeamChange } from '@floodlit/league/fantasy';
import { sendWrite, useRead } from '@/state';
import { reads } from '@/state/client';
import { useWithRoster } from './roster';
import { useDeadlinePassed } from './useDeadlinePassed';

const { mine, outlook, summary } = fantasyRoutes;

// Home's summary is left out: every phone holds it, so `useSummary` spreads its refetch.
const AT_DEADLINE = Object.values(fantasyRoutes).filter((route) => route !== summary);

const refetchAtDeadline = () =>
  void reads.refetch({ predicate: ({ meta }) => AT_DEADLINE.some((route) => route === meta?.route) });

/** The member's team and its deadline. */
export function useOwnGame() {
  const game = useWithRoster(useRead(mine));
  // Asked for beside the team, so that shirts don't grow once they are drawn.
  useRead(outlook, { query: {} });
  useDeadlinePassed(game.data?.deadline, refetchAtDeadline);
  return game;
}

const about = (label: string) => ({
  label,
  record: label,
  refreshes: ['fantasy' as const],
  form: '/fantasy',
});

/** If the answer was lost, the team has been read again already. */
function show(team: FantasyTeam | undefined) {
  if (team)
    reads.queryClient.setQueryData<object>(reads.options(mine).queryKey, (held) => held && { ...held, team });
}

export const enterTeam = (body: FirstPick) =>
  sendWrite(fantasyRoutes.enter, { body }, about('Fantasy team')).then(show);

/** A team that can still be changed. */
export type OpenTeam = FantasyTeam & { week: number };

export const isOpen = (team: FantasyTeam): team is OpenTeam => team.week !== null;

export const changeTeam = (seen: OpenTeam, change: Omit<TeamChange, 'week' | 'version'>, label: string) =>
  sendWrite(
    fantasyRoutes.change,
    { body: { ...change, week: seen.week, version: seen.version } },
    about(label),
  ).then(show);
