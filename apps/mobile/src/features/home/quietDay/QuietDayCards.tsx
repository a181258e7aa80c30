import type { Match } from '@floodlit/league/matches';
import { useMember } from '@/state';
import { AlertsOffer } from '@/features/alerts';
import { LastResult } from './LastResult';
import { NextEvent } from './NextEvent';
import { OwnSeason } from './OwnSeason';

interface Props {
  lastResult: Match | undefined;
  hasSeasonBegun: boolean;
}

/** What Home adds while nothing is in play. Each card shows only when it has something to say. */
export function QuietDayCards({ lastResult, hasSeasonBegun }: Props) {
  const { clubId } = useMember();
  return (
    <>
      {clubId && lastResult && <LastResult key={lastResult.id} match={lastResult} clubId={clubId} />}
      {clubId && hasSeasonBegun && <OwnSeason />}
      <NextEvent />
      {clubId && <AlertsOffer />}
    </>
  );
}
