import { z } from 'zod';
import { isInPlay, isOver, isToBePlayed, Match, Snapshot } from './match';
import { isAwaitingResult, isOverdue } from './overdue';

/** All that Home needs. It is the same for every member, so the server builds it once. */
export const Matchday = z.object({
  /** The matches in play, Arena A first. */
  live: z.array(Snapshot),
  /** Those whose full time was never blown. */
  awaitingResult: z.array(Match).default([]),
  /** Each club's next match, soonest first. */
  upcoming: z.array(Match),
  /** Each club's last result, newest first. */
  recent: z.array(Match),
});
export type Matchday = z.infer<typeof Matchday>;

/** When a match was played, or else when it is due. */
export const kickoffOf = (match: Pick<Match, 'actualKickoff' | 'scheduledKickoff'>) =>
  match.actualKickoff ?? match.scheduledKickoff;

// The first call of localeCompare would delay a launch.
const byArena = (a: Match, b: Match) => a.arena.charCodeAt(0) - b.arena.charCodeAt(0);

export const byKickoff = (a: Match, b: Match) =>
  Date.parse(kickoffOf(a)) - Date.parse(kickoffOf(b)) || byArena(a, b);

export const isWalkover = (match: Match) => !match.actualKickoff && match.awardReason !== null;

/** When a match was played. A walkover that was awarded ahead of its day is dated by its award. */
export function resultDateOf(match: Match) {
  const { actualKickoff, awardedAt, scheduledKickoff } = match;
  const isEarly = !actualKickoff && awardedAt && Date.parse(awardedAt) < Date.parse(scheduledKickoff);
  return isEarly ? awardedAt : kickoffOf(match);
}

export const byResultDate = (a: Match, b: Match) =>
  Date.parse(resultDateOf(a)) - Date.parse(resultDateOf(b)) || byKickoff(a, b);

function firstOfEachClub(matches: readonly Match[]) {
  const seen = new Set<string>();
  return matches.filter(({ homeId, awayId }) => {
    const isFirst = !seen.has(homeId) || !seen.has(awayId);
    seen.add(homeId).add(awayId);
    return isFirst;
  });
}

/** Leaves out the matches that by `now` are not played. */
export function pickMatchday<Listed extends Match>(season: readonly Listed[], now = -Infinity) {
  const inOrder = season.filter((match) => !isOverdue(match, now)).sort(byKickoff);
  return {
    live: inOrder.filter(isInPlay).sort(byArena),
    awaitingResult: season.filter((match) => isAwaitingResult(match, now)).sort(byKickoff),
    upcoming: firstOfEachClub(inOrder.filter(isToBePlayed)),
    recent: firstOfEachClub(inOrder.filter(isOver).sort(byResultDate).reverse()),
  };
}
