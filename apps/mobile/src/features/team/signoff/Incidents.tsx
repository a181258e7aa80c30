import type { Snapshot } from '@floodlit/league/matches';
import { eventRowsOf, shortNameOf, type EventRow, type Incident, type Side } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { INCIDENT_NAMES, IncidentIcon, useOpen } from '@/shared/football';
import { Icon, Text, Touchable } from '@/shared/ui';

const playerIn = ({ side, event }: EventRow) => ({
  side,
  id: event.playerId,
  name: event.playerName,
  distinctName: event.playerDistinctName,
  minute: `${event.minute}'${event.type === 'own_goal' ? ' (OG)' : ''}`,
});

type Mention = ReturnType<typeof playerIn>;

function assistIn(row: EventRow): Mention[] {
  const { assistId: id, assistName: name, assistDistinctName: distinctName } = row.event;
  return id ? [{ ...playerIn(row), id, name, distinctName }] : [];
}

function groupsOf(match: Snapshot) {
  const rows = eventRowsOf(match);
  const groupOf = (...incidents: [Incident, ...Incident[]]) => ({
    title: `${INCIDENT_NAMES[incidents[0]]}s`,
    icon: <IncidentIcon incident={incidents[0]} size={16} />,
    mentions: rows.filter(({ incident }) => incidents.includes(incident)).map(playerIn),
  });
  return [
    groupOf('goal', 'own_goal'),
    {
      title: 'Assists',
      icon: <Icon name="arrow-redo-outline" size={16} tone="lime" />,
      mentions: rows.flatMap(assistIn),
    },
    groupOf('yellow'),
    groupOf('red', 'second_yellow'),
  ].filter(({ mentions }) => mentions.length > 0);
}

/** One player's: "Marsh 4', 47'". A long name is cut, and never its minutes. */
function Line({ mentions, side }: { mentions: Mention[]; side: Side }) {
  const open = useOpen();
  const { id, name, distinctName } = mentions[0] ?? {};
  const minutes = mentions.map(({ minute }) => minute).join(', ');
  const look = clsx('max-w-full', side === 'home' && 'text-right');
  const words = (
    <View className={clsx('flex-row flex-wrap gap-x-1 py-3', side === 'home' && 'justify-end')}>
      <Text
        variant="label"
        tone={name ? 'white' : 'secondary'}
        numberOfLines={name ? 1 : undefined}
        className={look}
      >
        {name ? shortNameOf({ name, distinctName }) : 'Scorer to be confirmed'}
      </Text>
      <Text variant="label" tone="secondary" className={look}>
        {minutes}
      </Text>
    </View>
  );
  if (!id) return words;
  return (
    <Touchable label={`${name} ${minutes}`} onPress={() => open.player(id)}>
      {words}
    </Touchable>
  );
}

function Column({ mentions, side }: { mentions: Mention[]; side: Side }) {
  const own = mentions.filter((mention) => mention.side === side);
  return (
    <View className="flex-1">
      {[...new Set(own.map(({ id }) => id))].map((id) => (
        <Line key={String(id)} side={side} mentions={own.filter((mention) => mention.id === id)} />
      ))}
    </View>
  );
}

/** The goals, assists and cards that a signature stands for. */
export function Incidents({ match }: { match: Snapshot }) {
  const groups = groupsOf(match);
  if (groups.length === 0)
    return (
      <Text variant="label" tone="secondary" className="p-3 text-center">
        No goals or cards were recorded.
      </Text>
    );
  return groups.map(({ title, icon, mentions }) => (
    <View key={title} role="group" aria-label={title} className="flex-row gap-2 border-t border-raised px-3">
      <Column mentions={mentions} side="home" />
      <View aria-hidden className="min-w-12 items-center py-1.5">
        {icon}
        <Text variant="caption" tone="secondary">
          {title.split(' ')[0]}
        </Text>
      </View>
      <Column mentions={mentions} side="away" />
    </View>
  ));
}
