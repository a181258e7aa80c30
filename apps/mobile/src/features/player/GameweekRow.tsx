import { colors, tintOf } from '@floodlit/client/theme';
import type { Club } from '@floodlit/league/clubs';
import type { Appearance } from '@floodlit/league/stats';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Crest, IncidentIcon, OUTCOMES } from '@/shared/football';
import { Text, Touchable } from '@/shared/ui';
import { ColumnHeadings } from '@/shared/ui/ColumnHeadings';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { noteOn, spokenAppearance } from './wording';

const COLUMNS = {
  Wk: 'min-w-[1.5rem] text-center',
  Opponent: 'flex-1',
  Result: 'min-w-[3.75rem] text-center',
  G: 'min-w-5 text-center',
  A: 'min-w-5 text-center',
  Cards: 'min-w-[2.25rem] text-center',
};

export function GameweekHeadings() {
  const { Wk, Opponent, ...figures } = COLUMNS;
  return <ColumnHeadings columns={useIsNarrow() ? { Wk, Opp: Opponent, ...figures } : COLUMNS} />;
}

function ResultBadge({ outcome, scored, conceded }: Appearance) {
  const { tone } = OUTCOMES[outcome];
  return (
    <View
      className="min-w-[3.75rem] flex-row justify-between gap-1 rounded-lg px-2 py-1"
      style={{ backgroundColor: tintOf(colors[tone]) }}
    >
      <Text variant="caption" weight="bold" tone={tone}>
        {outcome}
      </Text>
      <Text variant="caption" weight="bold">
        {scored}–{conceded}
      </Text>
    </View>
  );
}

const Count = ({ value }: { value: number }) => (
  <Text
    variant="label"
    weight={value > 0 ? 'bold' : 'regular'}
    tone={value > 0 ? 'white' : 'quiet'}
    className={COLUMNS.G}
  >
    {value}
  </Text>
);

const Cards = ({ yellows, red }: Appearance) => (
  <View className="min-w-[2.25rem] flex-row justify-center">
    {yellows > 0 && <IncidentIcon incident="yellow" size={16} />}
    {red && <IncidentIcon incident="red" size={16} />}
    {yellows === 0 && !red && (
      <Text variant="label" tone="quiet">
        –
      </Text>
    )}
  </View>
);

interface Props {
  appearance: Appearance;
  opponent: Club;
  /** The club played for, if the player has since left it. */
  formerClub?: Club;
}

export const GameweekRow = memo(function GameweekRow({ appearance, opponent, formerClub }: Props) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const note = noteOn(appearance, formerClub);
  return (
    <Touchable
      testID="gameweek-row"
      label={`${spokenAppearance(appearance, opponent)}. ${note}`.trim()}
      onPress={() => navigation.navigate('Match', { id: appearance.matchId })}
      className="flex-row items-center gap-1 px-2 py-1.5"
    >
      <Text variant="label" weight="medium" tone="secondary" className={COLUMNS.Wk}>
        {appearance.week}
      </Text>
      {!isNarrow && (
        <View className="pr-1">
          <Crest club={opponent} size={22} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {isNarrow ? opponent.shortName : opponent.name}
        </Text>
        {note !== '' && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </View>
      <ResultBadge {...appearance} />
      <Count value={appearance.goals} />
      <Count value={appearance.assists} />
      <Cards {...appearance} />
    </Touchable>
  );
});
