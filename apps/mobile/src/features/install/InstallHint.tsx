import { Platform, View } from 'react-native';
import { Card, Icon, Text } from '@/shared/ui';

// Only Apple's browsers have `standalone`, and of those only a Mac's has no touch.
const isIosBrowserTab = () =>
  Platform.OS === 'web' && 'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;

/** Safari erases a site's storage after seven days without a visit, unless the site is on the Home Screen. */
export function InstallHint() {
  if (!isIosBrowserTab()) return null;
  return (
    <Card className="flex-row gap-3 p-3">
      <Icon name="share-outline" size={24} tone="lime" />
      <View accessible className="flex-1 gap-0.5">
        <Text weight="semibold">Add Floodlit to your Home Screen</Text>
        <Text variant="caption" tone="secondary">
          Tap Share, then Add to Home Screen, and sign in there. After a week away, the browser forgets your
          sign-in, Pass and unsent changes.
        </Text>
      </View>
    </Card>
  );
}
