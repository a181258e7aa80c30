import { isGoal } from '@floodlit/league/matches';
import { initialAndSurname, type EventRow } from '@floodlit/league/timeline';
import { INCIDENT_NAMES, spokenScore, type Opponents } from '@/shared/football';

const unnamed = ({ event }: EventRow) => `${isGoal(event) ? 'Scorer' : 'Player'} to be confirmed`;

/** A row's two lines. Until the player is known, what happened takes the first. */
export function linesOf(row: EventRow) {
  const { playerName, playerDistinctName, assistName, assistDistinctName } = row.event;
  const incident = INCIDENT_NAMES[row.incident];
  if (!playerName) return { title: incident, detail: unnamed(row) };
  return {
    title: playerDistinctName ?? initialAndSurname(playerName),
    detail: assistName ? `Assist: ${assistDistinctName ?? initialAndSurname(assistName)}` : incident,
  };
}

/** A row for a screen reader, which can't see on which side it stands. */
export function spokenRow(row: EventRow, clubs: Opponents) {
  const { event, incident, side, score } = row;
  return [
    `Minute ${event.minute}`,
    `${INCIDENT_NAMES[incident]} for ${clubs[side].name}`,
    event.playerName ?? unnamed(row),
    event.assistName && `Assist by ${event.assistName}`,
    incident === 'second_yellow' && 'Sent off',
    isGoal(event) && spokenScore(score, clubs),
  ]
    .filter(Boolean)
    .join('. ');
}
