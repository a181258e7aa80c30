import type { MatchAlert } from '@floodlit/league/alerts';
import { ALERT_LAPSES_MS } from '@floodlit/league/live';
import { createNanoEvents } from 'nanoevents';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { feed } from './client';
import { diskCache } from './diskCache';
import { writes } from './outbox';

const SEEN_KEY = 'alertsSeen';
const DENIED_KEY = 'alertsDenied';
const SEEN_KEPT = 200;
const BANNERS_AT_ONCE = 3;

const SeenIds = z.array(z.string()).catch([]);

const useInbox = create(() => ({ banners: new Array<MatchAlert>() }));
const events = createNanoEvents<{ away(alert: MatchAlert): void }>();
let waiting: { alert: MatchAlert; lapsesAt: number }[] = [];

const isAway = () => AppState.currentState === 'background';

const seenIds = () => SeenIds.parse(diskCache.get(SEEN_KEY));

/** The server can't know of a choice that is still waiting to be sent. */
const isSwitchedOff = ({ kind }: MatchAlert) =>
  writes
    .list()
    .findLast(
      ({ refreshes, state, body = {} }) =>
        refreshes.includes('alerts') && state !== 'refused' && kind in body,
    )?.body?.[kind] === false;

/** The server sends an alert again if it never heard that this device had it. */
function isFirstSight({ id }: Pick<MatchAlert, 'id'>) {
  const seen = seenIds();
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

function dropAll() {
  waiting = [];
  useInbox.setState({ banners: [] });
}

export const alertInbox = {
  /** Gives an alert its banner, unless it is unwanted or has been seen before. */
  take(alert: MatchAlert) {
    if (diskCache.get(DENIED_KEY) || isSwitchedOff(alert) || !isFirstSight(alert)) return;
    const { replaces } = alert;
    if (replaces) {
      const wasShown = seenIds().includes(replaces) && !waiting.some((held) => held.alert.id === replaces);
      alertInbox.settle({ id: replaces });
      if (!wasShown) return;
    }
    waiting.push({ alert, lapsesAt: Date.now() + ALERT_LAPSES_MS });
    if (isAway()) events.emit('away', alert);
    else showWaiting();
  },

  /** The alert has been shown, one way or another, so it gets no banner from now on. */
  settle(alert: Pick<MatchAlert, 'id'>) {
    isFirstSight(alert);
    waiting = waiting.filter((held) => held.alert.id !== alert.id);
    useInbox.setState(({ banners }) => ({ banners: banners.filter(({ id }) => id !== alert.id) }));
    showWaiting();
  },

  /** Kept on the disk, since a launch gets its missed alerts before it has asked the system. */
  setDenied(isDenied: boolean) {
    diskCache.save({ [DENIED_KEY]: isDenied || undefined });
    if (isDenied) dropAll();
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
  if (status === 'stopped') dropAll();
});
