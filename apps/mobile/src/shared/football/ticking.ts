import { useStoreInView } from '@floodlit/hooks/reads';
import { nearDayLabel } from '@floodlit/league/calendar';
import { clockMinute, lapsesAt, msToNextMinute, type ClockTimes, type Match } from '@floodlit/league/matches';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useClockOffset, useLeague } from '@/state';

/** A value that depends on the server's time. Only the caller redraws, and only when it changes. */
export function useTicking<Value>(
  valueAt: (now: number) => Value,
  msToNextTick: (now: number) => number | null,
) {
  const offset = useClockOffset();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        const wait = msToNextTick(Date.now() + offset);
        if (wait !== null) timer = setTimeout(tick, wait);
        onTick();
      };
      tick();
      // Timers stand still while the phone sleeps.
      const waking = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        waking.remove();
      };
    },
    [msToNextTick, offset],
  );
  return useStoreInView(subscribe, () => valueAt(Date.now() + offset));
}

/** The minute on the match clock. Call it in the smallest component that shows it. */
export const useClockMinute = (match: ClockTimes) =>
  useTicking(
    (now) => clockMinute(match, now),
    useCallback((now) => msToNextMinute(match, now), [match]),
  );

/** A longer wait would overflow a timer. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/** The latest of these times that has come, or 0. It moves only when another comes, which needs no connection. */
export const useLastPassed = (times: readonly number[]) =>
  useTicking(
    (now) => Math.max(0, ...times.filter((at) => at <= now)),
    useCallback(
      (now) => {
        const next = Math.min(...times.filter((at) => at > now));
        return next === Infinity ? null : Math.min(next - now, LONGEST_WAIT_MS);
      },
      [times],
    ),
  );

/** A `now` by which to tell which of these matches are "Not played" or "Awaiting result". */
export const useOverdueTime = (matches: readonly Match[]) =>
  useLastPassed(useMemo(() => matches.map(lapsesAt), [matches]));

// Every time zone's midnight falls on a quarter of an hour.
const QUARTER_HOUR_MS = 15 * 60_000;
const msToNextQuarter = (now: number) => QUARTER_HOUR_MS - (now % QUARTER_HOUR_MS);

/** The server's time, rounded down to the quarter of an hour: exact enough to tell the day. */
export const useQuarterHour = () => useTicking((now) => now - (now % QUARTER_HOUR_MS), msToNextQuarter);

/** "Tomorrow", turning into "Today" at the league's midnight. */
export function useNearDay(instant: string, pattern?: string) {
  const { timeZone } = useLeague();
  return useTicking((now) => nearDayLabel(instant, timeZone, now, pattern), msToNextQuarter);
}
