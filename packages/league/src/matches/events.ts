import { opponentOf, type MatchEvent, type Score, type Sides } from './match';

type Credited = Pick<MatchEvent, 'type' | 'clubId'>;

export const isGoal = ({ type }: Pick<MatchEvent, 'type'>) => type === 'goal' || type === 'own_goal';

/** The club of the player whom an event names: for an own goal, not the club credited. */
export const playerClubOf = (match: Sides, { type, clubId }: Credited) =>
  type === 'own_goal' ? opponentOf(match, clubId) : clubId;

/** Earliest first: by minute, then as recorded. */
export const inMatchOrder = <Event extends Pick<MatchEvent, 'minute' | 'recordedAt'>>(
  events: readonly Event[],
) => [...events].sort((a, b) => a.minute - b.minute || Date.parse(a.recordedAt) - Date.parse(b.recordedAt));

export function scoreOf(match: Sides, events: readonly Credited[]): Score {
  const goalsFor = (clubId: string) =>
    events.filter((event) => isGoal(event) && event.clubId === clubId).length;
  return { homeGoals: goalsFor(match.homeId), awayGoals: goalsFor(match.awayId) };
}

export const isSameScore = (a: Score, b: Score) => a.homeGoals === b.homeGoals && a.awayGoals === b.awayGoals;

export const scoreText = ({ homeGoals, awayGoals }: Score) => `${homeGoals}–${awayGoals}`;

/** By player id, the card that sent each player off: a red or a second yellow. Takes events in match order. */
export function sendingsOff<Event extends Pick<MatchEvent, 'type' | 'playerId'>>(events: readonly Event[]) {
  const booked = new Set<string>();
  const sentOff = new Map<string, Event>();
  for (const event of events) {
    const { type, playerId } = event;
    if (!playerId || isGoal(event) || sentOff.has(playerId)) continue;
    if (type === 'red' || booked.has(playerId)) sentOff.set(playerId, event);
    booked.add(playerId);
  }
  return sentOff;
}

/** Names a player who takes part after being sent off, or gives null. Takes events in match order. */
export function sentOffProblem(events: readonly MatchEvent[]) {
  for (const [playerId, card] of sendingsOff(events)) {
    const playsOn = events
      .slice(events.indexOf(card) + 1)
      .filter((event) => event.playerId === playerId || event.assistId === playerId)
      // A goal in the minute of the card may have come first and been entered second.
      .some((event) => !isGoal(event) || event.minute > card.minute);
    if (playsOn) return `${card.playerName} is sent off at ${card.minute}' and can take no part after that.`;
  }
  return null;
}
