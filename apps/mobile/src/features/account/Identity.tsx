import { View } from 'react-native';
import { Avatar, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useMember } from '@/state';

/** Who is signed in. */
export function Identity() {
  const { name, photoUrl, email, status } = useMember();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} photoUrl={photoUrl} size={52} ring={status === 'approved' ? 'lime' : undefined} />
      <View className="flex-1">
        <Name variant="section">{name}</Name>
        <Text variant="label" tone="secondary">
          {email}
        </Text>
      </View>
    </View>
  );
}
