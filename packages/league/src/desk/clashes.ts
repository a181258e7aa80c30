import { involves, isToBePlayed, type Match } from '../matches';

const MINUTE_MS = 60_000;

/**
 * Each of the matches with these ids that overlaps another unplayed one, in its arena or for one of its clubs.
 * A match lasts its two halves.
 */
export function findClashes(programme: readonly Match[], ids: ReadonlySet<string>) {
  const slots = programme.filter(isToBePlayed).map((match) => {
    const start = Date.parse(match.scheduledKickoff);
    return { match, start, end: start + 2 * match.periodMinutes * MINUTE_MS };
  });
  return slots.flatMap(({ match, start, end }) => {
    if (!ids.has(match.id)) return [];
    const isRival = (other: Match) =>
      other !== match &&
      (other.arena === match.arena || involves(other, match.homeId) || involves(other, match.awayId));
    const other = slots.find((slot) => slot.start < end && start < slot.end && isRival(slot.match))?.match;
    return other ? [{ match, other }] : [];
  });
}
