import type { ColorName } from '@floodlit/client/theme';
import { View } from 'react-native';
import {
  Crest,
  FormDots,
  ordinal,
  spokenForm,
  spokenStanding,
  useClubLookup,
  useOpen,
  useStanding,
} from '@/shared/football';
import { Card, Icon, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';

function Figure({ value, caption, tone }: { value: string | number; caption: string; tone?: ColorName }) {
  return (
    <View className="items-center pl-1">
      <Text variant="section" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
    </View>
  );
}

export function OwnClubCard({ clubId }: { clubId: string }) {
  const club = useClubLookup()(clubId);
  const standing = useStanding(clubId);
  const open = useOpen();
  const spoken = standing ? [spokenStanding(standing), spokenForm(standing.form)] : [];
  return (
    <Card
      label={[club.name, ...spoken].join('. ')}
      onPress={() => open.club(clubId)}
      className="flex-row items-center gap-2 py-3 pl-2 pr-3"
    >
      <Crest club={club} size={46} />
      <View className="flex-1 gap-2">
        <Name weight="semibold" numberOfLines={2}>
          {club.name}
        </Name>
        <FormDots form={standing?.form ?? []} size={10} />
      </View>
      {standing && (
        <>
          <Figure value={ordinal(standing.position)} caption={`of ${standing.clubCount}`} tone="lime" />
          <Figure value={standing.points} caption="Pts" />
        </>
      )}
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Card>
  );
}
