import { View } from 'react-native';
import { ErasureLink } from './ErasureLink';
import { PrivacyLink } from './PrivacyLink';

export function AccountPrivacy() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      <PrivacyLink />
      <ErasureLink />
    </View>
  );
}
