import { counted } from '@floodlit/client/wording';
import type { Position } from '@floodlit/league/accounts';
import { initialledNameOf } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { INCIDENT_NAMES, IncidentIcon, POSITIONS, useOpen } from '@/shared/football';
import { LetterBadge } from '@/shared/football/LetterBadge';
import { PositionTag } from '@/shared/football/PositionTag';
import { ShirtNumber, spokenShirt } from '@/shared/football/ShirtNumber';
import { Avatar, Icon, Text, Touchable } from '@/shared/ui';
import type { NamedPlayer } from './teamSheet';

const ON_PITCH = 'max-w-[40%] grow basis-1/4 items-center gap-0.5 px-0.5';

const NOW = {
  on: { label: 'On now', icon: 'arrow-up', tone: 'green' },
  off: { label: 'Off', icon: 'arrow-down', tone: 'redText' },
} as const;

const spokenPlayer = ({ name, position, role, shirtNumber, tally, assists, now, minutes }: NamedPlayer) =>
  [
    name,
    POSITIONS[position].name,
    ...(role === 'captain' ? ['Captain'] : []),
    ...tally.map(([incident, count]) =>
      count > 1 ? `${count} ${INCIDENT_NAMES[incident]}s` : INCIDENT_NAMES[incident],
    ),
    ...(assists ? [counted(assists, 'assist')] : []),
    ...(now ? [NOW[now].label] : []),
    ...(minutes !== undefined ? [`${counted(minutes, 'minute')} played`] : []),
    ...spokenShirt({ shirtNumber }),
  ].join(', ');

function Tally({ player }: { player: NamedPlayer }) {
  return player.tally.map(([incident, count]) => (
    <View key={incident} className="flex-row items-center">
      <IncidentIcon incident={incident} size={14} />
      {count > 1 && (
        <Text variant="caption" weight="bold" className="px-0.5">
          {count}
        </Text>
      )}
    </View>
  ));
}

function Assists({ player: { assists } }: { player: NamedPlayer }) {
  if (assists === 0) return null;
  return (
    <Text variant="caption" weight="heavy" tone="cyan" className="px-[3px]">
      {assists > 1 ? `A${assists}` : 'A'}
    </Text>
  );
}

/** During play, whether a player has come on or gone off. Afterwards, their minutes. */
function TimeOnPitch({ player: { now, minutes } }: { player: NamedPlayer }) {
  if (minutes !== undefined) return <Text variant="caption" tone="secondary">{`${minutes} min`}</Text>;
  if (!now) return null;
  const { label, icon, tone } = NOW[now];
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={icon} size={12} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function Starter({ player }: { player: NamedPlayer }) {
  const open = useOpen();
  return (
    <Touchable label={spokenPlayer(player)} onPress={() => open.player(player.id)} className={ON_PITCH}>
      <Avatar
        name={player.name}
        photoUrl={player.photoUrl}
        size={42}
        ring={POSITIONS[player.position].tone}
      />
      {player.role === 'captain' && (
        <LetterBadge label="C" tone="lime" className="absolute right-1/2 top-0 mr-3" />
      )}
      <ShirtNumber player={player} className="absolute right-1/2 top-[22px] mr-3.5" />
      {player.tally.length + player.assists > 0 && (
        <View className="absolute left-1/2 top-0 ml-3 min-h-5 flex-row items-center rounded-full bg-raised px-[3px]">
          <Tally player={player} />
          <Assists player={player} />
        </View>
      )}
      <View className="max-w-full items-center rounded-lg bg-page px-1.5 py-0.5">
        <Text variant="caption" weight="semibold" numberOfLines={1}>
          {initialledNameOf(player)}
        </Text>
        <TimeOnPitch player={player} />
      </View>
    </Touchable>
  );
}

/** An empty slot, as when its starter has left the club. */
export function Gap({ position }: { position: Position }) {
  return (
    <View accessible role="img" aria-label={`Empty slot, ${POSITIONS[position].name}`} className={ON_PITCH}>
      <View className="size-[42px] items-center justify-center rounded-full border-2 border-dashed border-white/40 bg-black/25">
        <Icon name="person-outline" />
      </View>
      <View className="rounded-lg bg-page px-1.5 py-0.5">
        <Text variant="caption" weight="semibold" tone="secondary">
          Empty
        </Text>
      </View>
    </View>
  );
}

export function Substitute({ player }: { player: NamedPlayer }) {
  const open = useOpen();
  return (
    <Touchable label={spokenPlayer(player)} onPress={() => open.player(player.id)} className="px-3 py-1.5">
      <Text variant="label" weight="medium" numberOfLines={2}>
        {player.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <ShirtNumber player={player} />
        <PositionTag position={player.position} />
        <Tally player={player} />
        <Assists player={player} />
        <TimeOnPitch player={player} />
      </View>
    </Touchable>
  );
}
