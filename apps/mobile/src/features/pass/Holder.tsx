import { POSITIONS } from '@floodlit/client/wording';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest } from '@/shared/football';
import { CAPTAIN_TITLES } from '@/shared/football/captainTitles';
import { Avatar, Icon, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useIsNarrow } from '@/shared/useIsNarrow';
import type { PassDetails } from './usePass';

const ROLE_NAMES = { member: 'Player', admin: 'Admin', ...CAPTAIN_TITLES };

function Detail({ label, value, isGood }: { label: string; value?: string; isGood?: boolean }) {
  return (
    <View accessible className="gap-0.5">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {isGood && <Icon name="checkmark-circle" size={18} tone="green" />}
        <Text variant={useIsNarrow() ? 'label' : 'body'} weight="bold" tone={isGood ? 'green' : 'white'}>
          {value}
        </Text>
      </View>
    </View>
  );
}

export function Holder({ member: { name, photoUrl, position, role }, club }: PassDetails) {
  const isNarrow = useIsNarrow();
  return (
    <View className="gap-3 px-5">
      <View testID="pass-holder" className="flex-row flex-wrap items-center gap-3">
        <Avatar name={name} photoUrl={photoUrl} size={64} ring="lime" />
        <View className={clsx('flex-1', isNarrow && 'min-w-40')}>
          <Name variant="section">{name}</Name>
          {club && (
            <View className="flex-row items-center gap-1.5">
              {isNarrow && <Crest club={club} size={18} />}
              <Text variant="label" tone="secondary" className="shrink">
                {club.name}
              </Text>
            </View>
          )}
        </View>
        {club && !isNarrow && <Crest club={club} size={44} />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">
        {position && <Detail label="Position" value={POSITIONS[position].name} />}
        <Detail label="Role" value={ROLE_NAMES[role]} />
        <Detail label="Status" value="Approved" isGood />
      </View>
    </View>
  );
}
