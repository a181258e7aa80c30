import type { ColorName } from '@floodlit/client/theme';
import { counted } from '@floodlit/client/wording';
import type { Player } from '@floodlit/league/accounts';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { LetterBadge } from '@/shared/football/LetterBadge';
import { ShirtNumber, spokenShirt } from '@/shared/football/ShirtNumber';
import { Avatar, Icon, Text } from '@/shared/ui';

export const spokenPortrait = (
  { name, position, gender, shirtNumber }: Player,
  facts: (string | false | undefined)[],
) =>
  [name, POSITIONS[position].name, gender === 'F' && 'woman', ...facts, ...spokenShirt({ shirtNumber })]
    .filter(Boolean)
    .join(', ');

export const spokenMinutes = (minutes: number | undefined) =>
  minutes !== undefined && `${counted(minutes, 'minute')} played`;

export function Minutes({ minutes }: { minutes: number }) {
  return <Text variant="caption" weight="bold" tone="lime">{`${minutes}'`}</Text>;
}

interface Props {
  player: Player;
  size: number;
  ring?: ColorName;
  hasWarning?: boolean;
}

/** A player's picture and shirt number, marked C for the captain and W for one who counts toward the quota. */
export function Portrait({ player, size, ring, hasWarning }: Props) {
  // On a small picture the badges stand further out, clear of the initials.
  const isSmall = size < 36;
  return (
    <View>
      <Avatar name={player.name} photoUrl={player.photoUrl} size={size} ring={ring} />
      {player.role === 'captain' && (
        <LetterBadge
          label="C"
          tone="lime"
          className={clsx('absolute -top-1', isSmall ? '-left-3.5' : '-left-2.5')}
        />
      )}
      {player.gender === 'F' && (
        <LetterBadge label="W" className={clsx('absolute -top-1', isSmall ? '-right-3.5' : '-right-2.5')} />
      )}
      <ShirtNumber
        player={player}
        className={clsx('absolute -bottom-0.5', isSmall ? '-left-4' : '-left-3')}
      />
      {hasWarning && (
        <View className="absolute -bottom-0.5 -right-3.5 h-5 w-5 items-center justify-center rounded-full bg-yellow">
          <Icon name="alert" size={14} tone="page" />
        </View>
      )}
    </View>
  );
}
