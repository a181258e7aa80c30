import { colors, withAlpha } from '@floodlit/client/theme';
import { View } from 'react-native';
import { useOpen } from '@/shared/football';
import { ClubLine } from '@/shared/football/ClubLine';
import { Avatar, Gradient, Icon, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { spokenLeader, unitFor, type LeaderProps } from './boards';

export function LeaderCard({ isJoint, ...props }: LeaderProps & { isJoint: boolean }) {
  const { leader, club, board } = props;
  const open = useOpen();
  const isNarrow = useIsNarrow();
  const color = colors[board.tone];
  return (
    <Touchable
      testID="leader"
      label={spokenLeader(props)}
      onPress={() => open.player(leader.id)}
      className="overflow-hidden rounded-2xl border bg-card"
      style={{ borderColor: withAlpha(color, 0.4) }}
    >
      <Gradient
        direction="across"
        colors={[withAlpha(color, 0.17), withAlpha(color, 0)]}
        className="flex-row items-center gap-3 px-3 py-4"
      >
        <View>
          <Avatar name={leader.name} photoUrl={leader.photoUrl} size={isNarrow ? 48 : 64} ring={board.tone} />
          <View
            className="absolute -bottom-2 -right-1.5 h-6 w-6 items-center justify-center rounded-full"
            style={{ backgroundColor: color }}
          >
            <Text variant="caption" weight="heavy" tone="page" allowFontScaling={false}>
              {leader.rank}
            </Text>
          </View>
        </View>
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1">
            <Icon name={board.icon} size={14} tone={board.tone} />
            <Text variant="caption" weight="bold" tone={board.tone} className="shrink uppercase">
              {isJoint ? `joint ${board.honour}` : board.honour}
            </Text>
          </View>
          <Name variant={isNarrow ? 'body' : 'section'} weight="bold" numberOfLines={2}>
            {leader.name}
          </Name>
          <ClubLine club={club} large />
        </View>
        <View className="max-w-[25%] items-center">
          <Text variant="score" tone={board.tone}>
            {leader.total}
          </Text>
          <Text variant="caption" tone="secondary" className="text-center">
            {unitFor(leader.total, board).replace(' ', '\n')}
          </Text>
        </View>
      </Gradient>
    </Touchable>
  );
}
