import type { Player } from '@floodlit/league/accounts';
import type { Dugout } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Card, SectionHeading, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { Seat, type SeatInPlay } from './Seat';

interface Props {
  /** In the order of their seats. */
  players: Player[];
  dugout: Dugout;
  inPlay?: (player: Player) => SeatInPlay;
  hint?: string;
  pickedId?: string;
  onPick?: (player: Player) => void;
}

export function BenchSeats({ players, dugout, inPlay, hint, pickedId, onPick }: Props) {
  const isNarrow = useIsNarrow();
  // In play, a fourth player's arrival mustn't move the other three.
  const seatWidth = (inPlay || players.length > 3) && !isNarrow ? 'w-1/4' : 'w-1/3';

  return (
    <View className="-mt-1 gap-1.5">
      <View className={clsx(!isNarrow && 'flex-row items-center gap-3')}>
        <SectionHeading title="Bench" />
        <Text
          variant="caption"
          weight="medium"
          tone="secondary"
          numberOfLines={1}
          className={clsx(!isNarrow && 'flex-1 text-right')}
        >
          {players.length > 0 && hint}
        </Text>
      </View>
      {players.length > 0 ? (
        <View className="-m-0.5 flex-row flex-wrap">
          {players.map((player, seat) => (
            <View key={seat} className={clsx('p-0.5', seatWidth)}>
              <Seat
                player={player}
                dugout={dugout}
                inPlay={inPlay?.(player)}
                isPicked={player.id === pickedId}
                onPress={onPick && (() => onPick(player))}
              />
            </View>
          ))}
        </View>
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
