import { newest, pickMatchday, type Match, type Matchday, type Snapshot } from '@floodlit/league/matches';
import type { MatchBook } from './matchBook';

/** The newest score and whistles, with the newest timeline at hand until its own arrives. */
export const withTimeline = (row: Match, snapshot: Snapshot | undefined): Snapshot =>
  snapshot?.rev === row.rev
    ? snapshot
    : { ...row, events: snapshot?.events ?? [], ruledOut: snapshot?.ruledOut ?? [] };

/** A fetched matchday brought up to date, so that a whistle regroups it without waiting for a refetch. */
export function currentMatchday(fetched: Matchday, book: MatchBook, now?: number): Matchday {
  const listed = [...fetched.live, ...fetched.awaitingResult, ...fetched.upcoming, ...fetched.recent];
  // A rev is a time. An unlisted match in play either began after this answer, or ended long before it.
  const begunSince = book
    .inPlay()
    .filter((row) => listed.every(({ id, rev }) => id !== row.id && rev < row.rev));
  const { live, ...rest } = pickMatchday(
    [...listed.map((row) => newest(book.row(row.id), row)), ...begunSince],
    now,
  );

  function timelineOf(id: string) {
    const answered = fetched.live.find((match) => match.id === id);
    return answered ? newest(book.snapshot(id), answered) : book.snapshot(id);
  }

  return { live: live.map((row) => withTimeline(row, timelineOf(row.id))), ...rest };
}
