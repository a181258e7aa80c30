import type { Player } from '@floodlit/league/accounts';
import { availabilityOf, checkInOf, type Dugout } from '@floodlit/league/team';
import { initialAndSurname } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Card, SectionHeading, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { PositionTag } from '../PositionTag';
import { inSquadOrder } from '../squadOrder';
import { Portrait, spokenPortrait } from './Portrait';

interface Props {
  players: Player[];
  dugout: Dugout;
  hint?: string;
  pickedId?: string;
  onPick?: (player: Player) => void;
}

export function BenchSeats({ players, dugout, hint, pickedId, onPick }: Props) {
  const isNarrow = useIsNarrow();
  const seatWidth = players.length > 3 && !isNarrow ? 'w-1/4' : 'w-1/3';

  function seatOf(player: Player) {
    const isPicked = player.id === pickedId;
    const isUnsure = availabilityOf(dugout, player.id) === 'unsure' && !checkInOf(dugout, player.id);
    const place = ['on the bench', isUnsure && 'unsure', isPicked && 'selected'].filter(Boolean).join(', ');
    return (
      <View key={player.id} className={clsx('p-1', seatWidth)}>
        <Touchable
          label={spokenPortrait(player, place)}
          disabled={!onPick}
          onPress={() => onPick?.(player)}
          className={clsx(
            'grow items-center rounded-2xl border px-0.5 pb-2 pt-2.5',
            isPicked ? 'border-lime bg-lime/13' : 'border-raised/60 bg-card',
          )}
        >
          <Portrait player={player} size={36} />
          <Text variant="caption" weight="semibold" numberOfLines={1} className="mt-1 max-w-full">
            {player.distinctName ?? initialAndSurname(player.name)}
          </Text>
          <View className="flex-row flex-wrap justify-center gap-x-1">
            <PositionTag position={player.position} />
            {isUnsure && (
              <Text variant="caption" tone="secondary">
                Unsure
              </Text>
            )}
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <View className="gap-2">
      <SectionHeading title="Bench" aside={onPick && players.length > 0 ? hint : undefined} />
      {players.length > 0 ? (
        <View className="-m-1 flex-row flex-wrap">{inSquadOrder(players).map(seatOf)}</View>
      ) : (
        <Card className="p-4">
          <Text variant="label" tone="secondary" className="text-center">
            Nobody is on the bench.
          </Text>
        </Card>
      )}
    </View>
  );
}
