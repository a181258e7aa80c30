import type { StandingRow } from '@floodlit/league/centre';
import { isInPlay, type Match } from '@floodlit/league/matches';
import { nounFor } from '@floodlit/league/plurals';
import { resultFor } from '@floodlit/league/table';
import { View } from 'react-native';
import { OUTCOMES } from '@/shared/football';
import { Icon, Text } from '@/shared/ui';

const IN_PLAY = {
  W: { name: 'Winning', tone: 'green' },
  D: { name: 'Drawing', tone: 'white' },
  L: { name: 'Losing', tone: 'redText' },
} as const;

/** What "As it stands" adds to a row, a sentence each. */
export function spokenMarks({ moved, unsigned, clubId }: StandingRow) {
  const move = moved ? [`${moved > 0 ? 'Up' : 'Down'} ${Math.abs(moved)} ${nounFor(moved, 'place')}`] : [];
  if (!unsigned) return move;
  const { scored, conceded, outcome } = resultFor(unsigned, clubId);
  const standing = isInPlay(unsigned) ? IN_PLAY[outcome].name : `${OUTCOMES[outcome].name}, provisionally,`;
  return [...move, `${standing} ${scored}–${conceded}`];
}

export function PlacesMoved({ moved }: { moved: number | undefined }) {
  if (!moved) return null;
  const tone = moved > 0 ? 'green' : 'redText';
  return (
    <View className="flex-row items-center">
      <Icon name={moved > 0 ? 'caret-up' : 'caret-down'} size={10} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.3}>
        {Math.abs(moved)}
      </Text>
    </View>
  );
}

/** A club's live or provisional score, its own goals first. */
export function UnsignedScore({ match, clubId }: { match: Match; clubId: string }) {
  const { scored, conceded, outcome } = resultFor(match, clubId);
  return (
    <View className="rounded-md bg-page px-1.5">
      <Text variant="caption" weight="bold" tone={isInPlay(match) ? IN_PLAY[outcome].tone : 'yellow'}>
        {`${scored}–${conceded}`}
      </Text>
    </View>
  );
}
