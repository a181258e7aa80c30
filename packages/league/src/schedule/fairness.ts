import { memoize } from 'es-toolkit';
import { timeLabel } from '../calendar';
import { Arena, involves } from '../matches';
import type { PlannedMatch } from './contract';

/** How many more times a club has its most frequent kick-off time, or arena, than its rarest. */
export const spreadOf = (counts: number[]) => Math.max(...counts) - Math.min(...counts);

/** What each club gets from a programme, which is in the order of play. */
export function fairnessOf(
  matches: readonly Omit<PlannedMatch, 'id'>[],
  { clubIds, times, timeZone }: { clubIds: string[]; times: string[]; timeZone: string },
) {
  const timeOf = memoize((kickoff: string) => timeLabel(kickoff, timeZone));
  return clubIds.map((clubId) => {
    const own = matches.filter((match) => involves(match, clubId));
    const atHome = own.map(({ homeId }) => homeId === clubId);
    return {
      clubId,
      byTime: times.map((time) => own.filter((match) => timeOf(match.scheduledKickoff) === time).length),
      byArena: Arena.options.map((arena) => own.filter((match) => match.arena === arena).length),
      home: atHome.filter(Boolean).length,
      /** Home straight after home, or away after away. */
      repeats: atHome.filter((isHome, index) => isHome === atHome[index - 1]).length,
    };
  });
}
