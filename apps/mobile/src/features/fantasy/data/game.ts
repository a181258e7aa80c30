import { fantasyRoutes, type FantasyTeam, type FirstPick, type TeamChange } from '@floodlit/league/fantasy';
import { useEffect } from 'react';
import { sendWrite, serverNow, useClockOffset, useRead } from '@/state';
import { reads } from '@/state/client';
import { useWithRoster } from './roster';

const { mine, outlook, summary } = fantasyRoutes;

const LONGEST_TIMER_MS = 2 ** 31 - 1;
// Leaves room for the phone's idea of the server's time to be a little ahead.
const PAST_DEADLINE_MS = 1_000;
// Home's summary is on every phone, and takes its time.
const AT_DEADLINE = Object.values(fantasyRoutes).filter((route) => route !== summary);

const refetchAtDeadline = () =>
  void reads.refetch({ predicate: ({ meta }) => AT_DEADLINE.some((route) => route === meta?.route) });

/** The member's team and its deadline. Nothing announces a deadline, so this asks again when one passes. */
export function useOwnGame() {
  const game = useWithRoster(useRead(mine));
  // Asked for beside the team, so that shirts don't grow once they are drawn.
  useRead(outlook, { query: {} });
  const at = game.data?.deadline?.at;
  const offset = useClockOffset();
  useEffect(() => {
    if (!at) return;
    const wait = Math.max(Date.parse(at) - serverNow(), 0) + PAST_DEADLINE_MS;
    const timer = setTimeout(refetchAtDeadline, Math.min(wait, LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  }, [at, offset]);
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
