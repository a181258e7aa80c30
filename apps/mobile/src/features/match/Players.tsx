import type { Position } from '@floodlit/league/accounts';
import { initialAndSurname } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { INCIDENT_NAMES, IncidentIcon, POSITIONS, useOpen } from '@/shared/football';
import { ShirtNumber, spokenShirt } from '@/shared/football/ShirtNumber';
import { Avatar, Icon, Text, Touchable } from '@/shared/ui';
import type { NamedPlayer } from './teamSheet';

const ON_PITCH = 'max-w-[40%] grow basis-1/4 items-center gap-0.5 px-0.5';

const spokenPlayer = ({ name, position, role, shirtNumber, tally }: NamedPlayer) =>
  [
    name,
    POSITIONS[position].name,
    ...(role === 'captain' ? ['Captain'] : []),
    ...tally.map(([incident, count]) =>
      count > 1 ? `${count} ${INCIDENT_NAMES[incident]}s` : INCIDENT_NAMES[incident],
    ),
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
        <View className="absolute right-1/2 top-0 mr-3 min-w-[18px] items-center rounded-full bg-lime py-px">
          <Text variant="caption" weight="heavy" tone="page">
            C
          </Text>
        </View>
      )}
      <ShirtNumber player={player} className="absolute right-1/2 top-[22px] mr-3.5" />
      {player.tally.length > 0 && (
        <View className="absolute left-1/2 top-0 ml-3 min-h-5 flex-row items-center rounded-full bg-raised px-[3px]">
          <Tally player={player} />
        </View>
      )}
      <View className="max-w-full rounded-lg bg-page px-1.5 py-0.5">
        <Text variant="caption" weight="semibold" numberOfLines={1}>
          {player.distinctName ?? initialAndSurname(player.name)}
        </Text>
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
      <View className="flex-row items-center gap-1.5">
        <ShirtNumber player={player} />
        <Text variant="caption" weight="semibold" tone={POSITIONS[player.position].tone}>
          {player.position}
        </Text>
        <Tally player={player} />
      </View>
    </Touchable>
  );
}
