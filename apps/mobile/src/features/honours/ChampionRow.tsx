import { kitGlow } from '@floodlit/client/drawing';
import { withAlpha } from '@floodlit/client/theme';
import { figureOf } from '@floodlit/client/wording';
import type { Club } from '@floodlit/league/clubs';
import { nounFor } from '@floodlit/league/plurals';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Crest } from '@/shared/football';
import { Gradient, Icon, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useIsNarrow } from '@/shared/useIsNarrow';

export function ChampionRow({ club, points, seasonId }: { club: Club; points: number; seasonId: string }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const unit = nounFor(points, 'point');
  return (
    <Touchable
      label={`Champions: ${club.name}, ${figureOf(points)} ${unit}`}
      onPress={() => navigation.navigate('Club', { id: club.id, season: seasonId })}
    >
      <Gradient
        direction="across"
        colors={[kitGlow(club.kit), withAlpha(club.kit.primary, 0)]}
        className="flex-row items-center gap-3 py-4 pl-3 pr-4"
      >
        <Crest club={club} size={isNarrow ? 40 : 56} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1">
            <Icon name="trophy-outline" size={14} tone="lime" />
            <Text variant="caption" weight="bold" tone="lime" className="shrink uppercase">
              Champions
            </Text>
          </View>
          <Name variant={isNarrow ? 'body' : 'section'} weight="bold" numberOfLines={2}>
            {club.name}
          </Name>
        </View>
        <View className="items-center">
          <Text variant="title" tone="lime">
            {figureOf(points)}
          </Text>
          <Text variant="caption" tone="secondary">
            {unit}
          </Text>
        </View>
      </Gradient>
    </Touchable>
  );
}
