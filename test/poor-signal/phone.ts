import { createApi, memoryTokens } from '@floodlit/client/http';
import { createLiveFeed } from '@floodlit/client/live';
import { createReads } from '@floodlit/client/reads';
import { createWrites, memoryStorage } from '@floodlit/client/writes';
import { noop, QueryObserver } from '@tanstack/query-core';
import { mapValues } from 'es-toolkit';

/** The real client with one screen, on a disk that outlasts a kill. `onShown` hears each state of each write. */
export function openPhone({ memberId, read, signal, chance, newId, onShown }) {
  const outbox = memoryStorage();
  const cache = new Map();
  const clockErrorMs = chance.between(-43_200_000, 43_200_000);
  const now = () => Date.now() + clockErrorMs;
  // The phone has been online before. Until its first pong ever, it has only its own clock to go by.
  let savedOffset = -clockErrorMs;

  function launch() {
    let isKilled = false;
    const untilKilled =
      (step) =>
      (...args) =>
        new Promise((resolve, reject) => {
          const ifAlive = (settle) => (value) => isKilled || settle(value);
          if (!isKilled) step(...args).then(ifAlive(resolve), ifAlive(reject));
        });
    const pause = untilKilled(() => new Promise((resolve) => setTimeout(resolve, chance.between(1, 40))));
    const storage = mapValues(
      outbox,
      (step) =>
        (...args) =>
          pause().then(() => step(...args)),
    );

    const tokens = memoryTokens({ accessToken: memberId, refreshToken: memberId });
    const api = createApi({ baseUrl: '', fetch: untilKilled(signal.fetch), tokens });
    const feed = createLiveFeed({ api, openSocket: signal.openSocket, now });
    const reads = createReads(api, feed, {
      get: (key) => cache.get(key)?.data,
      keys: () => [...cache.keys()],
      savedAt: (key) => cache.get(key)?.savedAt,
      save: (rows) =>
        isKilled || Object.entries(rows).forEach(([key, data]) => cache.set(key, { data, savedAt: now() })),
    });
    const writes = createWrites({ api, feed, storage, newId, renew: reads.renew });
    writes.subscribe(() => writes.list().forEach(onShown));
    feed.clock.setOffset(savedOffset);
    feed.on('pong', () => (savedOffset = feed.clock.offset()));
    feed.start();
    void writes.open(memberId);

    const options = reads.options(...read);
    const openScreen = () => new QueryObserver(reads.queryClient, options).subscribe(noop);
    let closeScreen = openScreen();
    return {
      writes,
      wake: feed.wake,
      serverNow: feed.clock.now,
      shown: () => reads.held(...read),
      lastSynced: () => reads.lastSynced([options.queryKey]),
      toggleScreen: (isOpen = !closeScreen) => {
        closeScreen?.();
        closeScreen = isOpen ? openScreen() : undefined;
      },
      restart() {
        isKilled = true;
        feed.stop();
        closeScreen?.();
        reads.queryClient.clear();
        void writes.close();
        Object.assign(phone, launch());
      },
    };
  }

  const phone = { memberId, signal, ...launch() };
  return phone;
}
