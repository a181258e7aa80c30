import type { Player } from '@floodlit/league/accounts';
import {
  eligiblePlayers,
  openingSlots,
  selectionOf,
  slotsFrom,
  vacancyFor,
  withSlotFilled,
  type Dugout,
  type Selection,
  type Slots,
} from '@floodlit/league/team';
import { useState } from 'react';

export const holdsSelection = ({ lineup }: Dugout, { starters, bench }: Selection) =>
  lineup?.starters.join() === starters.join() && [...lineup.bench].sort().join() === [...bench].sort().join();

/** The lineup being built, tap by tap. A draft gives way to any lineup that is submitted after it was begun. */
export function useLineupDraft(dugout: Dugout) {
  const version = dugout.lineup?.version;
  const [draft, setDraft] = useState<{ slots: Slots; version: number | undefined }>();
  const [tapped, setTapped] = useState<{ slot?: number; benchId?: string }>({});
  const eligible = eligiblePlayers(dugout);
  const opening = openingSlots(dugout);
  const slots = draft && draft.version === version ? slotsFrom(draft.slots, dugout) : opening;
  const selection = { ...selectionOf(slots, eligible), version };
  // Since the tap, another phone may have started that substitute, or marked them absent.
  const picked = { slot: tapped.slot, benchId: selection.bench.find((id) => id === tapped.benchId) };

  function fill(slot: number, id: string) {
    setDraft({ slots: withSlotFilled(slots, slot, id), version });
    setTapped({});
  }

  function pickSlot(slot: number) {
    const holder = slots[slot];
    if (picked.benchId) return fill(slot, picked.benchId);
    if (picked.slot === undefined) return setTapped({ slot });
    if (picked.slot === slot) return setTapped({});
    const mover = slots[picked.slot];
    if (mover) return fill(slot, mover);
    return holder ? fill(picked.slot, holder) : setTapped({ slot });
  }

  function pickSubstitute(player: Player) {
    const slot = picked.slot ?? vacancyFor(slots, player);
    if (slot !== undefined) fill(slot, player.id);
    else setTapped(picked.benchId === player.id ? {} : { benchId: player.id });
  }

  return {
    slots,
    eligible,
    picked,
    pickSlot,
    pickSubstitute,
    selection,
    isEdited: slots.join() !== opening.join(),
    wasOvertaken:
      draft !== undefined &&
      draft.version !== version &&
      draft.slots.join() !== dugout.lineup?.starters.join(),
  };
}
