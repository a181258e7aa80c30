import type { Player } from '../accounts';
import { slotPositions, type Lineup } from '../matches';
import type { Dugout } from './records';
import { eligiblePlayers } from './selection';

/** Who stands in each of the pitch's slots, from the goal outward. */
export type Slots = readonly (string | null)[];

/** As many slots as the rules ask for, with a gap for each of these starters who can't play. */
export function slotsFrom(starters: Slots, dugout: Dugout): Slots {
  const eligible = eligiblePlayers(dugout);
  return Array.from(
    { length: dugout.rules.startersCount },
    (_, slot) => eligible.find(({ id }) => id === starters[slot])?.id ?? null,
  );
}

export function slotsOf({ starters, gaps }: Pick<Lineup, 'starters' | 'gaps'>): Slots {
  const slots: (string | null)[] = [...starters];
  for (const gap of gaps) slots.splice(gap, 0, null);
  return slots;
}

/** The submitted lineup, or else the club's last one. */
export const openingSlots = (dugout: Dugout) =>
  slotsFrom(dugout.lineup ? slotsOf(dugout.lineup) : dugout.lastStarters, dugout);

/** An empty slot, of the player's own position if there is one, and in goal only if there is no other. */
export function vacancyFor(slots: Slots, { position }: Pick<Player, 'position'>) {
  const positions = slotPositions(slots.length);
  const empty = slots.flatMap((id, slot) => (id ? [] : [slot]));
  return empty.find((slot) => positions[slot] === position) ?? empty.at(-1);
}

/** Puts a player in a slot. A player who moves from another slot changes places with its holder. */
export const withSlotFilled = (slots: Slots, slot: number, id: string): Slots =>
  slots.map((held, index) => {
    if (index === slot) return id;
    return held === id ? (slots[slot] ?? null) : held;
  });

/** Everyone who can play and doesn't start is on the bench. */
export function selectionOf(slots: Slots, eligible: readonly Player[]) {
  const starters = slots.filter((id) => id !== null);
  return { starters, bench: eligible.map(({ id }) => id).filter((id) => !starters.includes(id)) };
}
