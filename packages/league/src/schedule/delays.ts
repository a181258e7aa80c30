import { sortBy } from 'es-toolkit';
import { isToBePlayed, MINUTE_MS, type Match } from '../matches';

const ROUNDING_MS = 5 * MINUTE_MS;

/** The kick-offs to put back, each to the next free five minutes, so that halves this long make no clash. */
export function delaysFor<M extends Match>(programme: readonly M[], periodMinutes: number) {
  const freeAt = new Map<string, number>();
  const slots = programme
    .filter(isToBePlayed)
    .map((match) => ({ match, due: Date.parse(match.scheduledKickoff) }));
  return sortBy(slots, ['due']).flatMap(({ match, due }) => {
    const needs = [match.arena, match.homeId, match.awayId];
    const free = Math.max(...needs.map((key) => freeAt.get(key) ?? 0));
    const start = free <= due ? due : Math.ceil(free / ROUNDING_MS) * ROUNDING_MS;
    for (const key of needs) freeAt.set(key, start + 2 * periodMinutes * MINUTE_MS);
    return start === due ? [] : [{ match, scheduledKickoff: new Date(start).toISOString() }];
  });
}
