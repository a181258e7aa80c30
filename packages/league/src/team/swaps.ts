import type { Problem } from '../api';
import { sendingsOff, type MatchEvent } from '../matches';
import type { Swap } from './entries';
import type { Dugout } from './records';
import {
  availabilityOf,
  banProblem,
  checkInOf,
  countWomen,
  currentSquad,
  isAway,
  isBanned,
  isEligible,
  quotaProblem,
} from './selection';

type Events = readonly Pick<MatchEvent, 'type' | 'playerId'>[];

export const afterSwaps = (starters: string[], swaps: readonly Swap[]) =>
  swaps.reduce((held, { offId, onId }) => held.map((id) => (id === offId ? onId : id)), starters);

/** When a player was checked in or, if the lineup doesn't name them, marked as coming after it was submitted. */
export function arrivalOf(dugout: Dugout, id: string) {
  const { lineup, availability } = dugout;
  const mark = availability.find(({ memberId, state }) => memberId === id && !isAway(state));
  const isUnnamed = lineup && !lineup.starters.includes(id) && !lineup.bench.includes(id);
  const isMarkedLate = isUnnamed && mark && mark.updatedAt > lineup.submittedAt;
  return checkInOf(dugout, id)?.at ?? (isMarkedLate ? mark.updatedAt : undefined);
}

export const hasPlayed = ({ lineup, substitutions }: Dugout, id: string) =>
  lineup?.starters.includes(id) || substitutions.some(({ onId }) => onId === id);

/** Where a club's players are, after its swaps and the match's cards. Takes events in match order. */
export function touchlineOf(dugout: Dugout, events: Events) {
  const { lineup, substitutions } = dugout;
  const starters = lineup?.starters ?? [];
  const sentOff = new Set(sendingsOff(events).keys());
  const slots = afterSwaps(starters, substitutions);

  function isPresent(id: string) {
    if (isBanned(dugout, id)) return false;
    if (hasPlayed(dugout, id) || arrivalOf(dugout, id)) return true;
    // The admin may enter a lineup for a club that marked nobody.
    return lineup?.bench.includes(id) && (isEligible(dugout, id) || !availabilityOf(dugout, id));
  }

  return {
    /** A player who is sent off keeps their slot, which nobody else can take. */
    slots,
    sentOff,
    onPitch: slots.filter((id) => !sentOff.has(id)),
    bench: currentSquad(dugout).filter(({ id }) => !slots.includes(id) && !sentOff.has(id) && isPresent(id)),
  };
}

/** The first rule that a swap breaks, or null. */
export function swapProblem(dugout: Dugout, events: Events, { offId, onId }: Swap): Problem | null {
  const { players, rules } = dugout;
  const { onPitch, bench, sentOff } = touchlineOf(dugout, events);
  const about = (id: string, code: string, fact: string) => ({
    code,
    message: `${players.find((player) => player.id === id)?.name ?? 'That player'} ${fact}`,
  });

  const dismissed = [offId, onId].find((id) => sentOff.has(id));
  if (dismissed) return about(dismissed, 'sent_off', "was sent off, and can't play on or be replaced.");
  if (!onPitch.includes(offId)) return about(offId, 'not_on_pitch', "isn't on the pitch.");
  if (onPitch.includes(onId)) return about(onId, 'already_on', 'is already on the pitch.');
  if (!bench.some(({ id }) => id === onId)) {
    return (
      banProblem(dugout, [onId]) ??
      about(onId, 'not_eligible', "isn't on the bench. Check in a late arrival first.")
    );
  }
  const women = countWomen([...onPitch.filter((id) => id !== offId), onId], players);
  const breaksQuota = women < rules.minWomenOnPitch && women < countWomen(onPitch, players);
  return breaksQuota ? quotaProblem(rules, `This swap would leave ${women}.`) : null;
}

/** The earliest minute that the next swap can have. A corrected whistle can put the clock before the last swap. */
const earliestSwapMinute = ({ substitutions }: Dugout, clock: number) =>
  Math.min(substitutions.at(-1)?.minute ?? 1, clock);

/** The allowed minute that is nearest to `wanted`. */
export const nearestSwapMinute = (dugout: Dugout, wanted: number, clock: number) =>
  Math.min(Math.max(wanted, earliestSwapMinute(dugout, clock)), clock);

export function swapMinuteProblem(dugout: Dugout, minute: number, clock: number): Problem | null {
  const earliest = earliestSwapMinute(dugout, clock);
  if (minute >= earliest && minute <= clock) return null;
  const limit =
    minute > clock ? `later than the clock, at ${clock}'` : `earlier than the last one, at ${earliest}'`;
  return { code: 'wrong_minute', message: `A swap can't be ${limit}.` };
}

export const reversalOf = ({ offId, onId }: Swap): Swap => ({ offId: onId, onId: offId });

/**
 * A match's swaps once its starters are corrected. A player put in for a wrongly named starter takes over that
 * starter's swaps. A swap that still can't have happened is left out.
 */
export function swapsAfterCorrection<Made extends Swap>(
  swaps: readonly Made[],
  before: readonly string[],
  starters: string[],
) {
  const isSwapped = (id: string) => swaps.some(({ offId, onId }) => offId === id || onId === id);
  const takenOut = before.filter((id) => !starters.includes(id));
  const putIn = starters.filter((id) => !before.includes(id));
  const rightId = (id: string) => {
    const successor = putIn[takenOut.indexOf(id)];
    return successor && !isSwapped(successor) ? successor : id;
  };
  const kept: Made[] = [];
  for (const swap of swaps) {
    const [offId, onId] = [rightId(swap.offId), rightId(swap.onId)];
    const onPitch = afterSwaps(starters, kept);
    if (onPitch.includes(offId) && !onPitch.includes(onId)) kept.push({ ...swap, offId, onId });
  }
  return kept;
}
