import { Position, type Player } from '@floodlit/league/accounts';
import { slotPositions, type TeamSheets } from '@floodlit/league/matches';
import type { EventRow, Incident } from '@floodlit/league/timeline';

export interface NamedPlayer extends Player {
  /** How many of each kind of goal and card the player has in this match. */
  tally: [Incident, number][];
}

export interface ClubSheet {
  /** The starters by position, from the goal outward, without empty lines. */
  lines: { position: Position; players: NamedPlayer[]; gaps: number[] }[];
  bench: NamedPlayer[];
}

function tallyOf(playerId: string, rows: readonly EventRow[]) {
  const tally = new Map<Incident, number>();
  for (const { event, incident } of rows) {
    if (event.playerId === playerId) tally.set(incident, (tally.get(incident) ?? 0) + 1);
  }
  // The sign of a second yellow shows the first as well.
  if (tally.has('second_yellow')) tally.delete('yellow');
  return [...tally];
}

/** A club's lineup, or undefined until it is submitted. */
export function clubSheetOf(
  sheets: TeamSheets,
  clubId: string,
  rows: readonly EventRow[],
): ClubSheet | undefined {
  const lineup = sheets.lineups.find((submitted) => submitted.clubId === clubId);
  if (!lineup) return undefined;
  const named = (ids: string[]) =>
    ids
      .flatMap((id) => sheets.players.filter((player) => player.id === id))
      .map((player) => ({ ...player, tally: tallyOf(player.id, rows) }));
  const starters = named(lineup.starters);
  const positions = slotPositions(lineup.starters.length + lineup.gaps.length);
  return {
    lines: Position.options
      .map((position) => ({
        position,
        players: starters.filter((player) => player.position === position),
        gaps: lineup.gaps.filter((slot) => positions[slot] === position),
      }))
      .filter(({ players, gaps }) => players.length + gaps.length > 0),
    bench: named(lineup.bench),
  };
}
