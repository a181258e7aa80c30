import { Position, type Player } from '@floodlit/league/accounts';
import {
  isGoal,
  isInPlay,
  sendingsOff,
  slotPositions,
  type Snapshot,
  type TeamSheets,
} from '@floodlit/league/matches';
import { minutesPlayed } from '@floodlit/league/stats';
import { afterSwaps } from '@floodlit/league/team';
import { eventRowsOf, type EventRow, type Incident } from '@floodlit/league/timeline';

export interface NamedPlayer extends Player {
  /** How many of each kind of goal and card the player has in this match. */
  tally: [Incident, number][];
  assists: number;
  /** During play: `off` for a starter who has left the pitch, and `on` for a substitute who is on it. */
  now?: 'on' | 'off';
  /** Once the match is over, for those who played. */
  minutes?: number;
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
export function clubSheetOf(sheets: TeamSheets, clubId: string, match: Snapshot): ClubSheet | undefined {
  const lineup = sheets.lineups.find((submitted) => submitted.clubId === clubId);
  if (!lineup) return undefined;
  const rows = eventRowsOf(match).filter(({ event }) => match.goalsStand || !isGoal(event));
  const swaps = sheets.substitutions.filter(({ lineupId }) => lineupId === lineup.id);
  const minutes = minutesPlayed(match, lineup.starters, swaps);
  const sentOff = sendingsOff(match.events);
  const onPitch = afterSwaps(lineup.starters, swaps).filter((id) => !sentOff.has(id));

  function whereNow(id: string): NamedPlayer['now'] {
    if (!isInPlay(match) || onPitch.includes(id) === lineup?.starters.includes(id)) return undefined;
    return onPitch.includes(id) ? 'on' : 'off';
  }

  const named = (ids: string[]) =>
    ids
      .flatMap((id) => sheets.players.filter((player) => player.id === id))
      .map((player) => ({
        ...player,
        tally: tallyOf(player.id, rows),
        assists: rows.filter(({ event }) => event.assistId === player.id).length,
        now: whereNow(player.id),
        minutes: minutes.get(player.id),
      }));
  const starters = named(lineup.starters);
  // A late arrival can come on without having been named.
  const substitutes = new Set([...lineup.bench, ...swaps.map(({ onId }) => onId)]);
  const positions = slotPositions(lineup.starters.length + lineup.gaps.length);
  return {
    lines: Position.options
      .map((position) => ({
        position,
        players: starters.filter((player) => player.position === position),
        gaps: lineup.gaps.filter((slot) => positions[slot] === position),
      }))
      .filter(({ players, gaps }) => players.length + gaps.length > 0),
    bench: named([...substitutes].filter((id) => !lineup.starters.includes(id))),
  };
}
