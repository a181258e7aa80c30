import { playerRoutes } from '@floodlit/league/players';
import { nounFor } from '@floodlit/league/plurals';
import { playingTimeOf } from '@floodlit/league/stats';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useOpen } from '@/shared/football';
import { Card, Icon, Text } from '@/shared/ui';
import { NotLoaded } from '@/shared/ui/NotLoaded';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember, useRead } from '@/state';
import { Section } from '../Section';

const MOST_FIGURES = 4;
const ONE_ROW_WIDTH = 320;

export function OwnSeason() {
  const { id } = useMember();
  const open = useOpen();
  const isNarrow = useIsNarrow(ONE_ROW_WIDTH);
  const read = useRead(playerRoutes.one, { params: { id } });
  if (!read.data) return <NotLoaded read={read} subject="your season" />;
  const { totals, gameweeks, season } = read.data;
  if (totals.appearances === 0) return null;

  const minutes = playingTimeOf(gameweeks)?.minutes;
  const figures = [
    { value: totals.appearances, noun: 'App' },
    { value: totals.goals, noun: 'Goal', isLit: totals.goals > 0 },
    { value: totals.assists, noun: 'Assist' },
    ...(totals.cleanSheets ? [{ value: totals.cleanSheets, noun: 'Clean sheet' }] : []),
    ...(minutes ? [{ value: minutes, noun: 'Minute' }] : []),
  ]
    .slice(0, MOST_FIGURES)
    .map((figure) => ({ isLit: false, ...figure, caption: nounFor(figure.value, figure.noun) }));

  return (
    <Section title="Your season" aside={season}>
      <Card
        label={`Your season: ${figures.map(({ value, caption }) => `${value} ${caption.toLowerCase()}`).join(', ')}`}
        onPress={() => open.player(id)}
        className="flex-row items-center py-3 pr-3"
      >
        <View className="flex-1 flex-row flex-wrap gap-y-2">
          {figures.map(({ value, caption, isLit }) => (
            <View key={caption} className={clsx('grow items-center px-1', isNarrow && 'w-1/2')}>
              <Text variant="title" tone={isLit ? 'lime' : 'white'}>
                {value}
              </Text>
              <Text variant="caption" tone="secondary">
                {caption}
              </Text>
            </View>
          ))}
        </View>
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </Card>
    </Section>
  );
}
