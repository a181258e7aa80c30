import type { Player, Position } from '@floodlit/league/accounts';
import { shortNameOf } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { IncidentIcon, POSITIONS } from '@/shared/football';
import { PositionTag } from '@/shared/football/PositionTag';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { Minutes, Portrait, spokenMinutes, spokenPortrait } from './Portrait';
import { useTileSize } from './useTileSize';

interface SlotProps {
  position: Position;
  /** A `gap` is empty and can't be filled. `former` is someone whom the club's records no longer name. */
  holder: Player | 'empty' | 'gap' | 'former';
  isSentOff: boolean;
  isPicked: boolean;
  /** Played so far. They take the place of the position. */
  minutes?: number;
  warning?: string;
  onPress?: () => void;
}

function wordsFor({ position, holder, isSentOff, minutes, warning }: SlotProps) {
  if (holder === 'empty' || holder === 'gap') {
    return { shown: holder === 'gap' ? 'Empty' : 'Add', spoken: `Empty slot, ${POSITIONS[position].name}` };
  }
  if (holder === 'former') return { shown: 'Left league', spoken: 'A former player, on the pitch' };
  return {
    shown: shortNameOf(holder),
    spoken: spokenPortrait(holder, [
      isSentOff ? 'sent off' : 'on the pitch',
      warning,
      spokenMinutes(minutes),
    ]),
  };
}

export function Slot(props: SlotProps) {
  const { position, holder, isSentOff, isPicked, minutes, warning, onPress } = props;
  const isNarrow = useIsNarrow();
  const { isShort, onPitch: size } = useTileSize();
  const player = typeof holder === 'string' ? undefined : holder;
  const { shown, spoken } = wordsFor(props);
  return (
    <Touchable
      label={isPicked ? `${spoken}, selected` : spoken}
      disabled={!onPress || isSentOff || holder === 'gap'}
      onPress={() => onPress?.()}
      className={clsx(
        'max-w-[38%] flex-1 items-center rounded-2xl border',
        isShort ? 'gap-0.5 py-px' : 'gap-1 py-1',
        isPicked ? 'border-lime bg-lime/13' : 'border-transparent',
      )}
    >
      {player && !isSentOff ? (
        <Portrait
          player={player}
          size={size}
          ring={POSITIONS[player.position].tone}
          hasWarning={Boolean(warning)}
        />
      ) : (
        <View
          className="items-center justify-center rounded-full border-2 border-dashed border-white/40 bg-black/25"
          style={{ width: size, height: size }}
        >
          {isSentOff ? (
            <IncidentIcon incident="red" size={22} />
          ) : (
            <Icon name={holder === 'empty' ? 'add-outline' : 'person-outline'} size={22} />
          )}
        </View>
      )}
      <View
        className={clsx('max-w-full flex-row gap-1 rounded-lg bg-page px-1.5', isShort ? 'py-px' : 'py-0.5')}
      >
        {minutes === undefined && !(isNarrow && player) && (
          <PositionTag position={player?.position ?? position} />
        )}
        <Text
          variant="caption"
          weight="semibold"
          tone={!player || isSentOff ? 'secondary' : warning ? 'yellow' : 'white'}
          numberOfLines={1}
          className="shrink"
        >
          {shown}
        </Text>
        {minutes !== undefined && <Minutes minutes={minutes} />}
      </View>
    </Touchable>
  );
}
