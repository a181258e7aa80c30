import type { Player } from '../accounts';
import type { Problem } from '../api';
import { nounFor } from '../plurals';
import type { Selection } from './entries';
import type { AvailabilityState, Dugout, PitchRules } from './records';

type Attendance = Pick<Dugout, 'availability' | 'checkIns'>;

export const availabilityOf = ({ availability }: Attendance, id: string) =>
  availability.find(({ memberId }) => memberId === id)?.state;

export const isAway = (state: AvailabilityState) => state === 'not_coming' || state === 'injured';

/** A player's check-in, unless they have since been marked injured or not coming. */
export function checkInOf({ availability, checkIns }: Attendance, id: string) {
  const away = availability.find(({ memberId, state }) => memberId === id && isAway(state));
  return checkIns.find(({ memberId, at }) => memberId === id && (!away || away.updatedAt <= at));
}

export function isEligible(attendance: Attendance, id: string) {
  const state = availabilityOf(attendance, id);
  return (state !== undefined && !isAway(state)) || checkInOf(attendance, id) !== undefined;
}

export const currentSquad = ({ players }: Dugout) => players.filter(({ hasLeft }) => !hasLeft);

export const isBanned = ({ bannedIds }: Dugout, id: string) => bannedIds.includes(id);

/** Those whom a lineup may name. */
export const eligiblePlayers = (dugout: Dugout) =>
  currentSquad(dugout).filter(({ id }) => isEligible(dugout, id) && !isBanned(dugout, id));

export const nameAmong = (players: readonly Player[], id: string) =>
  players.find((player) => player.id === id)?.name ?? 'A former player';

/** Names the first of these players who must miss the match. */
export function banProblem(dugout: Dugout, ids: readonly string[]): Problem | null {
  const id = ids.find((each) => isBanned(dugout, each));
  return id
    ? { code: 'banned', message: `${nameAmong(dugout.players, id)} is banned for this match.` }
    : null;
}

export const countWomen = (ids: readonly (string | null)[], players: readonly Player[]) =>
  players.filter(({ id, gender }) => gender === 'F' && ids.includes(id)).length;

export const quotaLabel = (women: number, { minWomenOnPitch }: PitchRules) =>
  `Women on pitch ${women}/${minWomenOnPitch} required`;

export function quotaProblem({ minWomenOnPitch: least }: PitchRules, detail: string): Problem {
  return {
    code: 'quota',
    message: `At least ${least} ${nounFor(least, 'woman', 'women')} must be on the pitch. ${detail}`,
  };
}

/** The first rule that a lineup breaks, or null. */
export function lineupProblem(
  { starters, bench }: Pick<Selection, 'starters' | 'bench'>,
  eligible: readonly Player[],
  rules: PitchRules,
): Problem | null {
  const named = [...starters, ...bench];
  if (new Set(named).size < named.length) {
    return { code: 'duplicate_player', message: 'A lineup can name each player only once.' };
  }
  if (starters.length !== rules.startersCount) {
    const message = `A lineup needs exactly ${rules.startersCount} starters. This one has ${starters.length}.`;
    return { code: 'starters_count', message };
  }
  if (!named.every((id) => eligible.some((player) => player.id === id))) {
    const message = "A lineup can name only the club's players who are confirmed, unsure or checked in.";
    return { code: 'not_eligible', message };
  }
  const women = countWomen(starters, eligible);
  return women < rules.minWomenOnPitch ? quotaProblem(rules, `This lineup has ${women}.`) : null;
}
