import type { Snapshot } from '@floodlit/league/matches';
import { eventRowsOf, surnameOf, type EventRow, type Incident, type Side } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { INCIDENT_NAMES, IncidentIcon } from '@/shared/football';
import { Text } from '@/shared/ui';

const GROUPS: [Incident, ...Incident[]][] = [['goal', 'own_goal'], ['yellow'], ['red', 'second_yellow']];

/** One player's: "Marsh 4', 47'". A long name is cut, and never its minutes. */
function Line({ rows, side }: { rows: EventRow[]; side: Side }) {
  const { playerName: name, playerDistinctName } = rows[0]?.event ?? {};
  const minutes = rows.map(({ event }) => `${event.minute}'${event.type === 'own_goal' ? ' (OG)' : ''}`);
  const look = clsx('max-w-full', side === 'home' && 'text-right');
  return (
    <View className={clsx('flex-row flex-wrap gap-x-1', side === 'home' && 'justify-end')}>
      <Text variant="label" tone="secondary" numberOfLines={name ? 1 : undefined} className={look}>
        {name ? (playerDistinctName ?? surnameOf(name)) : 'Scorer to be confirmed'}
      </Text>
      <Text variant="label" tone="secondary" className={look}>
        {minutes.join(', ')}
      </Text>
    </View>
  );
}

function Column({ rows, side }: { rows: EventRow[]; side: Side }) {
  const own = rows.filter((row) => row.side === side);
  return (
    <View className="flex-1 gap-1">
      {[...new Set(own.map(({ event }) => event.playerId))].map((id) => (
        <Line key={String(id)} side={side} rows={own.filter(({ event }) => event.playerId === id)} />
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
