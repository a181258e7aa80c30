import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { useOpen } from '@/shared/football';
import { ClubLine } from '@/shared/football/ClubLine';
import { Avatar, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { ColumnHeadings } from '@/shared/ui/ColumnHeadings';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { spokenLeader, type Board, type LeaderProps } from './boards';

const RANK = 'min-w-[1.5rem] text-center';
const APPS = 'min-w-[2rem] text-center';
const TOTAL = 'min-w-[2.75rem] text-center';

export const LeaderHeadings = ({ board }: { board: Board }) => (
  <ColumnHeadings columns={{ '#': RANK, Player: 'flex-1', Apps: APPS, [board.column]: TOTAL }} />
);

export const LeaderRow = memo(function LeaderRow({ isOwn, ...props }: LeaderProps & { isOwn: boolean }) {
  const { leader, club } = props;
  const open = useOpen();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      testID="leader"
      label={spokenLeader(props)}
      onPress={() => open.player(leader.id)}
      className={clsx('flex-row items-center gap-1 px-2 py-2.5', isOwn && 'bg-lime/13')}
    >
      {isOwn && <View className="absolute inset-y-0 left-0 w-[3px] bg-lime" />}
      <Text variant="label" weight="semibold" tone={isOwn ? 'lime' : 'secondary'} className={RANK}>
        {leader.rank}
      </Text>
      {!isNarrow && (
        <View className="pr-2">
          <Avatar name={leader.name} photoUrl={leader.photoUrl} />
        </View>
      )}
      <View className="flex-1">
        <Name variant="label" weight="semibold" numberOfLines={2}>
          {leader.name}
        </Name>
        <ClubLine club={club} />
      </View>
      <Text variant="label" tone="secondary" className={APPS}>
        {leader.appearances}
      </Text>
      <Text variant="section" tone={isOwn ? 'lime' : 'white'} className={TOTAL}>
        {leader.total}
      </Text>
    </Touchable>
  );
});
