import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../ui';

/** The bell. Alerts are the first section of Settings. */
export function AlertsButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="notifications-outline" label="Alerts" onPress={() => navigation.navigate('Settings')} />
  );
}
