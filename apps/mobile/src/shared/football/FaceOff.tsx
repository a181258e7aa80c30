import type { Club } from '@floodlit/league/clubs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../ui';
import { useIsNarrow } from '../useIsNarrow';
import type { Opponents } from './clubs';
import { Crest } from './Crest';

/** Room for a long word on each side of the clock. */
const CLOCK_BETWEEN_WIDTH = 310;

interface Props {
  clubs: Opponents;
  crestSize: number;
  /** Stands between the crests: the score, or the kick-off time. */
  children: ReactNode;
  /** Stands between the names, or above them when text is large. */
  below?: ReactNode;
  /** Stands beside a club's name. */
  markOf?: (club: Club) => ReactNode;
  /** Makes each side a button. Leave it out inside a card that is one itself. */
  onOpenClub?: (id: string) => void;
}

/** The names have a row of their own, so that a wide score takes no room from them. */
export function FaceOff({ clubs, crestSize, children, below, markOf, onOpenClub }: Props) {
  const isCramped = useIsNarrow(CLOCK_BETWEEN_WIDTH);
  // Centres a crest over its name, and gives way only to a score that would touch the crest.
  const margin = (
    <View className="w-[19%] shrink" style={{ minWidth: crestSize / 2, marginHorizontal: -crestSize / 4 }} />
  );
  const name = (club: Club) => (
    <View className="min-w-0 flex-1 flex-row flex-wrap content-start items-center justify-center gap-x-1 pt-0.5">
      <Text variant={isCramped ? 'caption' : 'label'} weight="semibold" className="max-w-full text-center">
        {club.name}
      </Text>
      {markOf?.(club)}
    </View>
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
      <View className="flex-row">
        {margin}
        <Crest club={clubs.home} size={crestSize} />
        <View className="grow items-center justify-center gap-1 px-1">{children}</View>
        <Crest club={clubs.away} size={crestSize} />
        {margin}
      </View>
      {isCramped && <View className="items-center">{below}</View>}
      <View className="flex-row">
        {name(clubs.home)}
        {isCramped ? (
          <View className="w-3" />
        ) : (
          <View className="min-w-[24%] items-center px-1">{below}</View>
        )}
        {name(clubs.away)}
      </View>
      {button(clubs.home, 'left-2')}
      {button(clubs.away, 'right-2')}
    </View>
  );
}
