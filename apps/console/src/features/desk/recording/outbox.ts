import { isRefusedWith, isTransient, Refused } from '@floodlit/client/http';
import { deskRoutes, type EventEntry } from '@floodlit/league/desk';
import { WHISTLES, type Stage, type Whistle } from '@floodlit/league/matches';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { api, feed, save } from '@/state';

/** A goal, a card or a whistle. A goal's or a card's `id` is its id on the server, so a retry records it once. */
type Recording = { id: string; matchId: string; label: string } & (
  { entry: EventEntry } | { whistle: Whistle; from: Stage; tappedAt: string }
);

export type Unconfirmed = Recording & { isSending: boolean; failure?: { reason: string; canRetry: boolean } };

const NO_ANSWER = { reason: 'The server didn’t answer. A retry can’t record it twice.', canRetry: true };

/** What the server has yet to confirm. It outlives a reload, which a phone's browser may do at any time. */
export const useOutbox = create(
  persist(() => ({ items: [] as Unconfirmed[] }), {
    name: 'floodlit.console.outbox',
    storage: createJSONStorage(() => sessionStorage),
    partialize: ({ items }) => ({
      items: items.map((item) => ({ failure: NO_ANSWER, ...item, isSending: false })),
    }),
  }),
);

const change = (next: (items: Unconfirmed[]) => Unconfirmed[]) =>
  useOutbox.setState(({ items }) => ({ items: next(items) }));

const amend = (id: string, news: Pick<Unconfirmed, 'isSending' | 'failure'>) =>
  change((items) => items.map((item) => (item.id === id ? { ...item, ...news } : item)));

export const discard = (id: string) => change((items) => items.filter((item) => item.id !== id));

function call(item: Unconfirmed) {
  const params = { id: item.matchId };
  if ('entry' in item)
    return save(deskRoutes.recordEvent, { params: { ...params, eventId: item.id }, body: item.entry });
  // A retry is back-dated to the tap, so that the clock still runs from the real whistle.
  const at = item.failure && item.tappedAt;
  return save(deskRoutes.setStatus, {
    params,
    body: { status: WHISTLES[item.whistle].status, from: item.from, at },
  });
}

export async function send(item: Unconfirmed) {
  amend(item.id, { isSending: true });
  try {
    await call(item);
    discard(item.id);
  } catch (error) {
    const canRetry = isTransient(error) || isRefusedWith(error, 401);
    amend(item.id, {
      isSending: false,
      failure: error instanceof Refused ? { reason: error.message, canRetry } : NO_ANSWER,
    });
  }
}

export function record(recording: Recording) {
  const item = { ...recording, isSending: true };
  change((items) => [...items.filter(({ id }) => id !== item.id), item]);
  void send(item);
}

function hasArrived(item: Unconfirmed) {
  const match = feed.matches.snapshot(item.matchId);
  return 'entry' in item
    ? match?.events.some(({ id }) => id === item.id)
    : match?.[WHISTLES[item.whistle].field];
}

// When only the answer was lost, the match itself shows that there is nothing left to retry.
feed.matches.subscribe(() => change((items) => items.filter((item) => !hasArrived(item))));

api.on('ended', (reason) => {
  if (reason === 'signedOut') change(() => []);
});
