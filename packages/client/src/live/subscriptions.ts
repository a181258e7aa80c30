import { Id } from '@floodlit/league/api';
import { MAX_SUBSCRIPTIONS } from '@floodlit/league/live';
import { intersection } from 'es-toolkit/array/intersection';
import type { MatchBook } from './matchBook';

/** Which matches the socket should follow: all that are in play, and all that a screen shows. */
export function createSubscriptions(book: MatchBook, send: (matchIds: string[]) => void) {
  const watches = new Set<{ id: string }>();
  let reportedInPlay: string[] = [];
  let sent: string[] = [];
  /** Those sent by the last pong. A later one's snapshot may still be on its way. */
  let answered: string[] = [];

  const inPlay = () => [...book.inPlay().map(({ id }) => id), ...reportedInPlay];

  function sync() {
    const wanted = [...new Set([...inPlay(), ...[...watches].map(({ id }) => id)])].slice(
      0,
      MAX_SUBSCRIPTIONS,
    );
    // One that only drops a match isn't worth sending.
    if (wanted.every((id) => sent.includes(id))) return;
    sent = wanted;
    send(wanted);
  }

  return {
    sync,
    isMatchInPlay: () => inPlay().length > 0,
    /** Forgets what a server was told, or has said. */
    reset() {
      sent = answered = reportedInPlay = [];
    },
    /** Takes a pong's revs, and gives the subscribed matches on which the book disagrees with them. */
    compare(revs: Partial<Record<string, number>>) {
      const doubtful = intersection(sent, answered).filter((id) => {
        const rev = revs[id];
        return rev === undefined ? book.row(id) : rev > (book.snapshot(id)?.rev ?? -1);
      });
      // A pong names a match that wasn't asked for only if it is in play, and subscribing brings its snapshot.
      reportedInPlay = Object.keys(revs).filter((id) => !sent.includes(id));
      sync();
      answered = sent;
      return doubtful;
    },
    watch(matchId: string) {
      // One bad id, as from a mistyped link, would void the whole subscribe message.
      const { data: id } = Id.safeParse(matchId);
      if (!id) return () => undefined;
      const watch = { id };
      watches.add(watch);
      return () => void watches.delete(watch);
    },
  };
}
