import { isGoal } from '@floodlit/league/matches';
import { initialAndSurname, type TimelineRow } from '@floodlit/league/timeline';
import { INCIDENT_NAMES, spokenScore, type Opponents } from '@/shared/football';

/** A goal, a card, or a goal that was ruled out. */
export type IncidentRow = Extract<TimelineRow, { event: unknown }>;

export const incidentOf = (row: IncidentRow) => (row.kind === 'event' ? row.incident : row.event.type);

const unnamed = ({ event }: IncidentRow) => `${isGoal(event) ? 'Scorer' : 'Player'} to be confirmed`;

/** A row's two lines. Until the player is known, what happened takes the first. */
export function linesOf(row: IncidentRow) {
  const { playerName, playerDistinctName, assistName, assistDistinctName } = row.event;
  const incident = INCIDENT_NAMES[incidentOf(row)];
  if (!playerName) return { title: incident, detail: unnamed(row) };
  return {
    title: playerDistinctName ?? initialAndSurname(playerName),
    detail: assistName ? `Assist: ${assistDistinctName ?? initialAndSurname(assistName)}` : incident,
  };
}

/** A row for a screen reader, which can't see on which side it stands. */
export function spokenRow(row: IncidentRow, clubs: Opponents, isRuledOut: boolean) {
  const { event, side } = row;
  if (isRuledOut || row.kind === 'ruledOut')
    return [`Minute ${event.minute}`, `Goal ruled out for ${clubs[side].name}`, event.playerName]
      .filter(Boolean)
      .join('. ');
  const { incident, score } = row;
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
