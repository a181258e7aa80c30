import type { Club } from '@floodlit/league/clubs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../ui';
import type { Opponents } from './clubs';
import { Crest } from './Crest';

interface Props {
  clubs: Opponents;
  crestSize: number;
  /** Stands between the crests: the score, or the kick-off time. */
  children: ReactNode;
  /** Stands between the names. */
  below?: ReactNode;
  /** Makes each side a button. Leave it out inside a card that is one itself. */
  onOpenClub?: (id: string) => void;
}

/** The names have a row of their own, so that a wide score takes no room from them. */
export function FaceOff({ clubs, crestSize, children, below, onOpenClub }: Props) {
  const row = (ofClub: (club: Club) => ReactNode, middle: ReactNode) => (
    <View className="flex-row gap-1">
      <View className="flex-1 items-center">{ofClub(clubs.home)}</View>
      <View className="min-w-[24%] items-center">{middle}</View>
      <View className="flex-1 items-center">{ofClub(clubs.away)}</View>
    </View>
  );
  const crest = (club: Club) => <Crest club={club} size={crestSize} />;
  const name = (club: Club) => (
    <Text variant="label" weight="semibold" numberOfLines={3} className="max-w-full pt-0.5 text-center">
      {club.name}
    </Text>
  );
  // A crest and its name are in different rows, so one button lies over both.
  const button = (club: Club, edge: string) =>
    onOpenClub && (
      <Touchable
        label={club.name}
        onPress={() => onOpenClub(club.id)}
        className={`absolute -inset-y-1 w-1/3 rounded-2xl active:bg-white/13 ${edge}`}
      >
        {null}
      </Touchable>
    );
  return (
    <View className="gap-0.5 px-2">
      {row(crest, <View className="grow items-center justify-center gap-1">{children}</View>)}
      {row(name, below)}
      {button(clubs.home, 'left-2')}
      {button(clubs.away, 'right-2')}
    </View>
  );
}
