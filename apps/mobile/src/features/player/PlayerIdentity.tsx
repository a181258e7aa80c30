import type { Member } from '@floodlit/league/accounts';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { CAPTAIN_TITLES } from '@/shared/football/captainTitles';
import { Avatar, Pill } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useIsNarrow } from '@/shared/useIsNarrow';

const LONG_NAME = 20;

interface Props {
  player: Pick<Member, 'name' | 'photoUrl' | 'position' | 'role'>;
  large?: boolean;
}

export function PlayerIdentity({ player: { name, photoUrl, position, role }, large }: Props) {
  const isTight = useIsNarrow() || name.length > LONG_NAME;
  const [roomy, tight] = large ? (['title', 'section'] as const) : (['figure', 'body'] as const);
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Avatar
        name={name}
        photoUrl={photoUrl}
        size={(large ? 80 : 64) - (isTight ? 16 : 0)}
        ring={position ? POSITIONS[position].tone : 'lime'}
      />
      <View className="flex-1 gap-1.5">
        <Name variant={isTight ? tight : roomy} weight="heavy">
          {name}
        </Name>
        <View className="flex-row flex-wrap gap-1.5">
          {position && <Pill label={POSITIONS[position].name} tone={POSITIONS[position].tone} />}
          {role !== 'member' && <Pill label={CAPTAIN_TITLES[role] ?? 'League admin'} />}
        </View>
      </View>
    </View>
  );
}
