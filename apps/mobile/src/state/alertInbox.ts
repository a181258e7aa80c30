import type { MatchAlert } from '@floodlit/league/alerts';
import { ALERT_LAPSES_MS } from '@floodlit/league/live';
import { createNanoEvents } from 'nanoevents';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { feed } from './client';
import { diskCache } from './diskCache';

const SEEN_KEY = 'alertsSeen';
const SEEN_KEPT = 200;
const BANNERS_AT_ONCE = 3;

const SeenIds = z.array(z.string()).catch([]);

const useInbox = create(() => ({ banners: new Array<MatchAlert>() }));
const events = createNanoEvents<{ away(alert: MatchAlert): void }>();
let waiting: { alert: MatchAlert; lapsesAt: number }[] = [];

const isAway = () => AppState.currentState === 'background';

/** The server sends an alert again if it never heard that this device had it. */
function isFirstSight({ id }: MatchAlert) {
  const seen = SeenIds.parse(diskCache.get(SEEN_KEY));
  if (seen.includes(id)) return false;
  diskCache.save({ [SEEN_KEY]: [...seen, id].slice(-SEEN_KEPT) });
  return true;
}

function showWaiting() {
  waiting = waiting.filter(({ lapsesAt }) => lapsesAt > Date.now());
  if (isAway() || waiting.length === 0) return;
  const { banners } = useInbox.getState();
  const next = waiting.splice(0, BANNERS_AT_ONCE - banners.length);
  useInbox.setState({ banners: [...banners, ...next.map(({ alert }) => alert)] });
}

export const alertInbox = {
  /** Gives an alert its banner, unless it has been seen before. */
  take(alert: MatchAlert) {
    if (!isFirstSight(alert)) return;
    waiting.push({ alert, lapsesAt: Date.now() + ALERT_LAPSES_MS });
    if (isAway()) events.emit('away', alert);
    else showWaiting();
  },

  /** The alert has been shown, one way or another, so it gets no banner from now on. */
  settle(alert: MatchAlert) {
    isFirstSight(alert);
    waiting = waiting.filter((held) => held.alert.id !== alert.id);
    useInbox.setState(({ banners }) => ({ banners: banners.filter(({ id }) => id !== alert.id) }));
    showWaiting();
  },

  /** Hears each new alert that the live feed brings while the app is in the background. */
  onArrivalWhileAway: (listener: (alert: MatchAlert) => void) => events.on('away', listener),
};

export function useAlertBanners() {
  useEffect(() => {
    const returning = AppState.addEventListener('change', showWaiting);
    return () => returning.remove();
  }, []);
  return useInbox(({ banners }) => banners);
}

feed.on('message', (message) => {
  if (message.type === 'alert') alertInbox.take(message.alert);
});
feed.on('status', (status) => {
  if (status !== 'stopped') return;
  waiting = [];
  useInbox.setState({ banners: [] });
});
