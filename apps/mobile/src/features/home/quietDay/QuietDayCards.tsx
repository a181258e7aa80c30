import type { Match } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { useMember } from '@/state';
import { AlertsOffer } from '@/features/alerts';
import { LastResult } from './LastResult';
import { NextEvent } from './NextEvent';
import { OwnSeason } from './OwnSeason';

interface Props {
  lastResult: Match | undefined;
  hasSeasonBegun: boolean;
  /** What follows the cards. It appears with them, so that they never push it from under a finger. */
  children: ReactNode;
}

/** What Home adds while nothing is in play. Each card shows only when it has something to say. */
export function QuietDayCards({ lastResult, hasSeasonBegun, children }: Props) {
  const { clubId } = useMember();
  return (
    <>
      {clubId && lastResult && <LastResult key={lastResult.id} match={lastResult} clubId={clubId} />}
      {clubId && hasSeasonBegun && <OwnSeason />}
      <NextEvent />
      {clubId && <AlertsOffer />}
      {children}
    </>
  );
}
