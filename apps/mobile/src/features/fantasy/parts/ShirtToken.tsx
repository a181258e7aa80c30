import { surnameOf } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { Pop } from '@/shared/motion';
import { Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import type { Footballer } from '../data/roster';
import { Shirt } from './Shirt';

const SHIRT = 50;
/** Below this, four tokens abreast have no room for a position beside the price. */
const ROOM_FOR_POSITIONS = 300;
const TOKEN = 'max-w-[84px] flex-1 items-center';

export interface Token {
  footballer: Footballer;
  /** A price, points, or the opponent still to be played. */
  figure: string;
  spoken: string;
  /** Lights the figure up, and leaves out the position. */
  look?: 'live' | 'plain';
  /** 2 or 3 for the captain. */
  multiplier?: number;
  move?: 'in' | 'out';
  onPress: () => void;
}

function Badge({ label, className }: { label: string; className: string }) {
  return (
    <View
      className={clsx('absolute top-0 h-5 min-w-5 items-center justify-center rounded-full px-1', className)}
    >
      <Text weight="heavy" tone="page" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
        {label}
      </Text>
    </View>
  );
}

export function ShirtToken({
  footballer: { name, club, listing, hasLeft },
  figure,
  spoken,
  look,
  multiplier = 1,
  move,
  onPress,
}: Token) {
  const position = listing && POSITIONS[listing.position];
  const armband = multiplier > 1 && (multiplier > 2 ? 'triple captain' : 'captain');
  const isCramped = useIsNarrow(ROOM_FOR_POSITIONS);
  const isSold = move === 'out';
  const label = [name, position?.name, hasLeft && 'has left', armband, move && `transferred ${move}`, spoken]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} className={TOKEN} testID="fantasy-shirt">
      <View className="-mb-1.5">
        <Shirt kit={isSold ? undefined : club?.kit} size={SHIRT} plus={isSold} />
        {armband && <Badge label={multiplier > 2 ? '×3' : 'C'} className="-right-2.5 bg-lime" />}
        {move === 'in' && <Badge label="IN" className="-left-2.5 bg-cyan" />}
      </View>
      <View className="w-full overflow-hidden rounded-lg">
        <View className={clsx('px-0.5 py-0.5', isSold || hasLeft ? 'bg-secondary' : 'bg-white')}>
          <Text variant="caption" weight="bold" tone="page" numberOfLines={1} className="text-center">
            {listing?.distinctName ?? surnameOf(name)}
          </Text>
        </View>
        <View
          className={clsx(
            'flex-row flex-wrap justify-center gap-x-1 py-0.5',
            look === 'live' ? 'bg-lime' : 'bg-page',
          )}
        >
          {!look && !isCramped && (
            <Text variant="caption" weight="bold" tone={hasLeft ? 'yellow' : position?.tone}>
              {hasLeft ? 'Left' : listing?.position}
            </Text>
          )}
          <Pop trigger={look === 'live' ? figure : null}>
            <Text variant="caption" weight="bold" tone={look === 'live' ? 'page' : 'white'}>
              {figure}
            </Text>
          </Pop>
        </View>
      </View>
    </Touchable>
  );
}

export function VacantToken({ onPress }: { onPress: () => void }) {
  return (
    <Touchable label="Add a player" onPress={onPress} className={clsx(TOKEN, 'gap-1 pb-2')}>
      <Shirt kit={undefined} size={SHIRT} plus />
      <View className="rounded-lg bg-page px-3 py-0.5">
        <Text variant="caption" weight="bold">
          Add
        </Text>
      </View>
    </Touchable>
  );
}
