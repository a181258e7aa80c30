import { MATCH_STATES, matchStateOf } from '@floodlit/client/wording';
import { nearDayLabel } from '@floodlit/league/calendar';
import { clockMinute, type Match } from '@floodlit/league/matches';
import { clsx } from 'clsx';
import { IoPause } from 'react-icons/io5';
import { useAtServerTime, useClubs, useIsOffline, useTimeZone } from '@/state';
import { Pill } from '../ui';

/** Where a match stands, which time alone can change. */
export function useMatchState(match: Match) {
  const { clubs } = useClubs();
  return useAtServerTime((now) => matchStateOf(match, clubs, now));
}

/** The clock of a match in play. Offline, it runs on in grey, since another admin may have blown a whistle. */
export function Clock({ match }: { match: Match }) {
  const minute = useAtServerTime((now) => clockMinute(match, now));
  const running = useIsOffline() ? 'bg-raised' : 'bg-lime text-page';
  const state = useMatchState(match);
  if (state === 'awaitingResult') return <ResultPill match={match} />;
  return (
    <span
      role="timer"
      className={clsx(
        'inline-flex items-center gap-0.5 whitespace-nowrap rounded-full px-2.5 py-0.5 text-sm font-bold tabular-nums',
        state === 'live' ? running : 'bg-yellow/13 text-yellow',
      )}
    >
      {state === 'stopped' && (
        <IoPause role="img" aria-label={MATCH_STATES.stopped.label} className="-ml-1" />
      )}
      {state === 'halftime' ? 'HT' : `${minute}'`}
    </span>
  );
}

/** How a finished match's result stands, or why a match has none. */
export function ResultPill({ match }: { match: Match }) {
  const state = useMatchState(match);
  const { label, tone } = MATCH_STATES[state];
  return <Pill tone={tone}>{state === 'fulltime' ? 'Unsigned' : label}</Pill>;
}

/** "Today", or "Thu 22 Oct". */
export function NearDay({ at }: { at: string }) {
  const timeZone = useTimeZone();
  return useAtServerTime((now) => nearDayLabel(at, timeZone, now));
}
