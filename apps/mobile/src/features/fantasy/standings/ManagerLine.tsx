import { counted, figureOf } from '@floodlit/client/wording';
import type { ManagerRow } from '@floodlit/league/fantasy';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { ordinal, useOpen } from '@/shared/football';
import { Icon, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { ColumnHeadings } from '@/shared/ui/ColumnHeadings';

const RANK = 'min-w-[2.5rem]';
const WEEK = 'min-w-[2rem] text-right';
const TOTAL = 'min-w-[2.875rem] pr-1 text-right';

export function ManagerHeadings({ week }: { week: number | null }) {
  return (
    <ColumnHeadings
      columns={{
        Rank: `${RANK} text-center`,
        Team: 'flex-1',
        [week ? `W${week}` : 'Wk']: WEEK,
        Total: TOTAL,
      }}
    />
  );
}

const RANKED_BY = { weight: 'bold' } as const;
const BESIDE = { variant: 'label', tone: 'secondary' } as const;

interface Props {
  row: ManagerRow;
  isOwn: boolean;
  /** The week whose points give the rank, where the total doesn't. */
  rankedWeek?: number;
}

export function ManagerLine({ row, isOwn, rankedWeek }: Props) {
  const open = useOpen();
  const { teamId, name, manager, rank, lastRank, weekPoints, total } = row;
  const climb = (lastRank ?? rank) - rank;
  const movement = climb === 0 ? '' : `, ${climb > 0 ? 'up' : 'down'} ${Math.abs(climb)}`;
  const score = rankedWeek
    ? `${counted(weekPoints, 'point')} in week ${rankedWeek}`
    : `${counted(total, 'point')}, ${weekPoints} this week`;
  return (
    <Touchable
      testID="manager-row"
      label={`${ordinal(rank)}${movement}: ${name}, ${isOwn ? 'your team' : manager}. ${score}`}
      onPress={() => open.manager(teamId, rankedWeek)}
      className={clsx('flex-row items-center gap-2 px-2 py-2.5', isOwn && 'bg-lime/13')}
    >
      <View className={clsx(RANK, 'flex-row items-center justify-end gap-0.5')}>
        <Text variant="label" weight="bold" tone={isOwn ? 'lime' : 'white'}>
          {rank}
        </Text>
        {climb === 0 ? (
          <Icon name="remove" size={12} tone="quiet" />
        ) : (
          <Icon
            name={climb > 0 ? 'caret-up' : 'caret-down'}
            size={12}
            tone={climb > 0 ? 'green' : 'redText'}
          />
        )}
      </View>
      <View className="flex-1">
        <Name variant="label" weight="semibold" numberOfLines={2}>
          {name}
        </Name>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {isOwn ? 'You' : manager}
        </Text>
      </View>
      <Text {...(rankedWeek ? RANKED_BY : BESIDE)} className={WEEK}>
        {figureOf(weekPoints)}
      </Text>
      <Text {...(rankedWeek ? BESIDE : RANKED_BY)} className={TOTAL}>
        {figureOf(total)}
      </Text>
    </Touchable>
  );
}
