import type { ColorName } from '@floodlit/client/theme';
import type { Player } from '@floodlit/league/accounts';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { ShirtNumber, spokenShirt } from '@/shared/football/ShirtNumber';
import { Avatar, Text } from '@/shared/ui';

export const spokenPortrait = ({ name, position, gender, shirtNumber }: Player, place: string) =>
  [name, POSITIONS[position].name, gender === 'F' && 'woman', place, ...spokenShirt({ shirtNumber })]
    .filter(Boolean)
    .join(', ');

export function LetterBadge({ letter, className }: { letter: 'C' | 'W'; className?: string }) {
  return (
    <View
      className={clsx(
        'h-5 w-5 items-center justify-center rounded-full',
        letter === 'C' ? 'bg-lime' : 'bg-white',
        className,
      )}
    >
      <Text weight="heavy" tone="page" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
        {letter}
      </Text>
    </View>
  );
}

/** A player's picture and shirt number, marked C for the captain and W for one who counts toward the quota. */
export function Portrait({ player, size, ring }: { player: Player; size: number; ring?: ColorName }) {
  return (
    <View>
      <Avatar name={player.name} photoUrl={player.photoUrl} size={size} ring={ring} />
      {player.role === 'captain' && <LetterBadge letter="C" className="absolute -left-2.5 -top-1" />}
      {player.gender === 'F' && <LetterBadge letter="W" className="absolute -right-2.5 -top-1" />}
      <ShirtNumber player={player} className="absolute -bottom-0.5 -left-3" />
    </View>
  );
}
