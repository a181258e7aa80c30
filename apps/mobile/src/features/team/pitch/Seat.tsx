import type { Player } from '@floodlit/league/accounts';
import { availabilityOf, checkInOf, type Dugout } from '@floodlit/league/team';
import { initialledNameOf, shortNameOf } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { IncidentIcon } from '@/shared/football';
import { PositionTag } from '@/shared/football/PositionTag';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { Minutes, Portrait, spokenMinutes, spokenPortrait } from './Portrait';
import { useTileSize } from './useTileSize';
import { warningAbout } from './warnings';

/** What Live Bench knows of a seat's player. */
export interface SeatInPlay {
  minutes: number;
  hasWaitedLongest: boolean;
  isSentOff: boolean;
  canPlay: boolean;
}

interface Props {
  player: Player;
  dugout: Dugout;
  inPlay?: SeatInPlay;
  isPicked: boolean;
  onPress?: () => void;
}

export function Seat({ player, dugout, inPlay, isPicked, onPress }: Props) {
  const { isShort, onBench: size } = useTileSize();
  const isNarrow = useIsNarrow();
  const warning = warningAbout(dugout, player.id);
  const isUnsure =
    availabilityOf(dugout, player.id) === 'unsure' && !checkInOf(dugout, player.id) && !inPlay?.minutes;
  const isOut = inPlay?.canPlay === false;
  const label = spokenPortrait(player, [
    inPlay?.isSentOff ? 'sent off' : isOut ? "can't play" : 'on the bench',
    warning ?? (isUnsure && 'unsure'),
    spokenMinutes(inPlay?.minutes),
    inPlay?.hasWaitedLongest && 'waited longest',
    isPicked && 'selected',
  ]);
  const isTight = inPlay && isShort;

  return (
    <Touchable
      label={label}
      disabled={!onPress || isOut}
      onPress={() => onPress?.()}
      className={clsx(
        'grow items-center rounded-2xl border',
        isNarrow ? 'px-1.5' : 'px-0.5',
        isTight ? 'gap-0.5 pb-0.5 pt-1.5' : inPlay ? 'gap-0.5 pb-1 pt-2' : 'gap-1 pb-2 pt-2.5',
        isPicked ? 'border-lime bg-lime/13' : isOut ? 'border-dashed border-muted' : 'bg-card',
        !isPicked && !isOut && (inPlay?.hasWaitedLongest ? 'border-white/40' : 'border-raised/60'),
      )}
    >
      {inPlay?.isSentOff ? (
        <View className="justify-center" style={{ height: size }}>
          <IncidentIcon incident="red" size={22} />
        </View>
      ) : (
        <View>
          <Portrait player={player} size={size} hasWarning={Boolean(warning)} />
          {inPlay?.hasWaitedLongest && (
            <View className="absolute -bottom-0.5 -right-3.5 h-[18px] w-[18px] items-center justify-center rounded-full bg-page">
              <Icon name="hourglass" size={12} tone="yellow" />
            </View>
          )}
        </View>
      )}
      <View className="max-w-full items-center">
        <View className="max-w-full flex-row gap-1">
          <Text
            variant="caption"
            weight="semibold"
            tone={isOut ? 'secondary' : 'white'}
            numberOfLines={1}
            className="shrink"
          >
            {inPlay ? shortNameOf(player) : initialledNameOf(player)}
          </Text>
          {isTight && <Minutes minutes={inPlay.minutes} />}
        </View>
        {!isTight && (
          // In play it stays one line, so that no seat grows and moves the next row.
          <View className={clsx('max-w-full flex-row justify-center gap-x-1', !inPlay && 'flex-wrap')}>
            {!warning && !(inPlay && isUnsure) && <PositionTag position={player.position} />}
            {(warning !== undefined || isUnsure) && (
              <Text
                variant="caption"
                tone={warning ? 'yellow' : 'secondary'}
                numberOfLines={1}
                className="shrink"
              >
                {warning ?? 'Unsure'}
              </Text>
            )}
            {inPlay && <Minutes minutes={inPlay.minutes} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}
