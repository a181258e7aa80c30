import { minBy } from 'es-toolkit/array';
import { isToBePlayed, MINUTE_MS, type Match } from '../matches';

interface Slot {
  match: Match;
  index: number;
  start: number;
  end: number;
  rivals: Slot[];
}

/**
 * Each of the matches with these ids that overlaps another unplayed one, in its arena or for one of its clubs.
 * A match lasts its two halves.
 */
export function findClashes(programme: readonly Match[], ids: ReadonlySet<string>) {
  const slots = programme.filter(isToBePlayed).map((match, index): Slot => {
    const start = Date.parse(match.scheduledKickoff);
    return { match, index, start, end: start + 2 * match.periodMinutes * MINUTE_MS, rivals: [] };
  });

  // For each arena and club, the slot that ends last of those that have started so far.
  const holders = new Map<string, Slot>();
  for (const slot of [...slots].sort((a, b) => a.start - b.start)) {
    for (const key of new Set([slot.match.arena, slot.match.homeId, slot.match.awayId])) {
      const holder = holders.get(key);
      if (holder && slot.start < holder.end) {
        slot.rivals.push(holder);
        holder.rivals.push(slot);
      }
      if (!holder || holder.end < slot.end) holders.set(key, slot);
    }
  }

  return slots.flatMap(({ match, rivals }) => {
    const other = minBy(rivals, ({ index }) => index)?.match;
    return other && ids.has(match.id) ? [{ match, other }] : [];
  });
}
