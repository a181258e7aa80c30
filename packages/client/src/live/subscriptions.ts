import { Id } from '@floodlit/league/api';
import { MAX_SUBSCRIPTIONS } from '@floodlit/league/live';
import type { MatchBook } from './matchBook';

/** Which matches the socket should follow: all that are in play, and all that a screen shows. */
export function createSubscriptions(book: MatchBook, send: (matchIds: string[]) => void) {
  const watches = new Set<{ id: string }>();
  let reportedInPlay: string[] = [];
  let sent: string[] = [];

  const inPlay = () => [...book.inPlay().map(({ id }) => id), ...reportedInPlay];

  function sync() {
    const wanted = [...new Set([...inPlay(), ...[...watches].map(({ id }) => id)])].slice(
      0,
      MAX_SUBSCRIPTIONS,
    );
    // Each subscribe is answered with every snapshot, so one that only drops a match isn't worth sending.
    if (wanted.every((id) => sent.includes(id))) return;
    sent = wanted;
    send(wanted);
  }

  return {
    sync,
    isMatchInPlay: () => inPlay().length > 0,
    /** Forgets what a server was told, or has said. */
    reset() {
      sent = [];
      reportedInPlay = [];
    },
    /** Takes the ids in a pong, and gives those of held matches that it should have named and didn't. */
    compare(reported: string[]) {
      const unreported = sent.filter((id) => !reported.includes(id) && book.row(id));
      // A pong names a match that wasn't asked for only if it is in play.
      reportedInPlay = reported.filter((id) => !sent.includes(id));
      sync();
      return unreported;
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
