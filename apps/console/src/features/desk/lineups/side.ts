import { Position } from '@floodlit/league/accounts';
import type { RouteAnswer } from '@floodlit/league/api';
import type { deskRoutes } from '@floodlit/league/desk';
import type { Match, TeamSheets } from '@floodlit/league/matches';
import { nameAmong, slotsOf, swapsAfterCorrection, type Swap } from '@floodlit/league/team';
import { compact, difference, intersection, isEqual, pickBy, sortBy, union } from 'es-toolkit';

/** One club's part in a match: whom its lineup may name, and whom it does. */
export function sideOf(
  match: Match,
  clubId: string,
  squads: RouteAnswer<typeof deskRoutes.squads>,
  sheets: TeamSheets,
) {
  const lineup = sheets.lineups.find((each) => each.clubId === clubId);
  const isPlayed = match.actualKickoff !== null;
  // From the goal outward, which is the order in which the app fills its pitch.
  const squad = sortBy(
    squads.players.filter((player) => player.clubId === clubId && (isPlayed || player.mayBeNamed)),
    [({ position }) => Position.options.indexOf(position)],
  );
  return {
    squad,
    lineup,
    isPlayed,
    rules: squads.rules,
    starters: lineup?.starters ?? [],
    bench: lineup?.bench ?? [],
    positions: Object.fromEntries(squad.map(({ id, position }) => [id, position])),
    swaps: sheets.substitutions.filter(({ lineupId }) => lineupId === lineup?.id),
  };
}

export type Side = ReturnType<typeof sideOf>;

export type Place = 'starter' | 'bench' | 'out';

/** The lineup form's values, each by player id. */
export interface Picks {
  places: Record<string, Place>;
  positions: Side['positions'];
}

/** Starters keep their slots on the pitch, and a new one takes the first that is free. */
export function correctionOf({ places, positions }: Picks, side: Side) {
  const placed = (place: Place) => side.squad.map(({ id }) => id).filter((id) => places[id] === place);
  const newcomers = difference(placed('starter'), side.starters);
  const slots = (side.lineup ? slotsOf(side.lineup) : []).map((id) =>
    id && places[id] === 'starter' ? id : newcomers.shift(),
  );
  return {
    starters: [...compact(slots), ...newcomers],
    bench: union(intersection(side.bench, placed('bench')), placed('bench')),
    positions: pickBy(positions, (position, id) => position !== side.positions[id]),
    version: side.lineup?.version,
  };
}

/** A sentence for each swap that these starters would delete or hand to another player. */
export function swapEffects({ squad, swaps, starters: before }: Side, starters: string[]) {
  const kept = swapsAfterCorrection(swaps, before, starters);
  const players = ({ onId, offId }: Swap) => `${nameAmong(squad, onId)} on for ${nameAmong(squad, offId)}`;
  return swaps.flatMap((swap) => {
    const after = kept.find(({ id }) => id === swap.id);
    if (!after) return `Deletes the swap at ${swap.minute}', ${players(swap)}.`;
    return isEqual(swap, after) ? [] : `Changes the swap at ${swap.minute}' to ${players(after)}.`;
  });
}
