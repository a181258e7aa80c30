import { isUnsent } from '@floodlit/client/writes';
import { deskRoutes, type EventEntry } from '@floodlit/league/desk';
import { WHISTLES, type Match, type Whistle } from '@floodlit/league/matches';
import { feed, useWrites, writes } from '@/state';

/** A match is one record, so that its goals, cards and whistles arrive in the order in which they were tapped. */
const about = ({ id }: Match, label: string) => ({ label, record: id, form: `/matches/${id}` });

export const recordEvent = (match: Match, eventId: string, body: EventEntry, label: string) =>
  writes.queue(deskRoutes.recordEvent, { params: { id: match.id, eventId }, body }, about(match, label));

/** Dated by the tap, so that the clock runs from the real whistle however late this arrives. */
export function recordWhistle(match: Match, whistle: Whistle, label: string) {
  const body = {
    status: WHISTLES[whistle].status,
    from: match.status,
    at: new Date(feed.clock.now()).toISOString(),
  };
  return writes.queue(deskRoutes.setStatus, { params: { id: match.id }, body }, about(match, label));
}

export const useUnsentEntries = () => useWrites().filter(isUnsent);
