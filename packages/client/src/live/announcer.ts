import type { MatchEvent } from '@floodlit/league/matches';
import type { MatchBook } from './matchBook';

/** Announces each `match.event` once, and only when the match on screen holds it. */
export function createAnnouncer(book: MatchBook, announce: (event: MatchEvent) => void) {
  const heard = new Set<string>();
  const waiting = new Set<MatchEvent>();

  function release() {
    for (const event of waiting) {
      const recorded = book.snapshot(event.matchId)?.events.find(({ id }) => id === event.id);
      if (!recorded) continue;
      waiting.delete(event);
      announce(recorded);
    }
  }
  book.subscribe(release);

  return {
    hear(event: MatchEvent) {
      if (heard.has(event.id)) return;
      heard.add(event.id);
      waiting.add(event);
      release();
    },
    /** After a gap, an event that is still waiting is old news. */
    dropWaiting: () => waiting.clear(),
  };
}
