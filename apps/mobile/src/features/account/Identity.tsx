import { View } from 'react-native';
import { Avatar, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useMember } from '@/state';

/** An address has no spaces, so it wraps before its @, or before a dot or dash that precedes it. */
function EmailAddress({ email }: { email: string }) {
  return (
    <View accessible className="flex-row flex-wrap">
      {email.split(/(?=@|[._-].*@)/).map((part, place) => (
        <Text key={place} variant="label" tone="secondary" numberOfLines={1}>
          {part}
        </Text>
      ))}
    </View>
  );
}

/** Who is signed in. */
export function Identity() {
  const { name, photoUrl, email, status } = useMember();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} photoUrl={photoUrl} size={52} ring={status === 'approved' ? 'lime' : undefined} />
      <View className="flex-1">
        <Name variant="section">{name}</Name>
        <EmailAddress email={email} />
      </View>
    </View>
  );
}
