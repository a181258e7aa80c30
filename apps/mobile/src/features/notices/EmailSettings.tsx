import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, SectionHeading } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';

export function EmailSettings() {
  const navigation = useNavigation();
  return (
    <View className="mt-2 gap-3">
      <SectionHeading title="E-mails" />
      <Card>
        <ListRow
          icon="mail-outline"
          tone="cyan"
          title="Choose your e-mails"
          detail="League, match and team news"
          onPress={() => navigation.navigate('Emails')}
        />
      </Card>
    </View>
  );
}
