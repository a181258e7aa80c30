import type { Snapshot } from '@floodlit/league/matches';
import { eventRowsOf, surnameOf, type EventRow, type Incident, type Side } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { INCIDENT_NAMES, IncidentIcon } from '../../../shared/football';
import { Text } from '../../../shared/ui';

const GROUPS: [Incident, ...Incident[]][] = [['goal', 'own_goal'], ['yellow'], ['red', 'second_yellow']];

/** A line for each player: "Marsh 4', 47'". */
function linesOf(rows: EventRow[]) {
  const lines = new Map<string | null, string>();
  for (const { event } of rows) {
    const minute = `${event.minute}'${event.type === 'own_goal' ? ' (OG)' : ''}`;
    const begun = lines.get(event.playerId);
    const name = event.playerName ? surnameOf(event.playerName) : 'Scorer to be confirmed';
    lines.set(event.playerId, begun ? `${begun}, ${minute}` : `${name} ${minute}`);
  }
  return [...lines];
}

function Column({ rows, side }: { rows: EventRow[]; side: Side }) {
  return (
    <View className="flex-1 gap-1">
      {linesOf(rows.filter((row) => row.side === side)).map(([playerId, line]) => (
        <Text
          key={String(playerId)}
          variant="label"
          tone="secondary"
          className={side === 'home' ? 'text-right' : undefined}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

/** The goals and cards that a signature stands for. */
export function Incidents({ match }: { match: Snapshot }) {
  const all = eventRowsOf(match);
  return (
    <View className="gap-2 border-t border-raised p-3">
      {all.length === 0 && (
        <Text variant="label" tone="secondary" className="text-center">
          No goals or cards were recorded.
        </Text>
      )}
      {GROUPS.map((group) => {
        const rows = all.filter(({ incident }) => group.includes(incident));
        if (rows.length === 0) return null;
        return (
          <View
            key={group[0]}
            role="group"
            aria-label={`${INCIDENT_NAMES[group[0]]}s`}
            className="flex-row gap-3"
          >
            <Column rows={rows} side="home" />
            <View className="pt-0.5">
              <IncidentIcon incident={group[0]} size={16} />
            </View>
            <Column rows={rows} side="away" />
          </View>
        );
      })}
    </View>
  );
}
