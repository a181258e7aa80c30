import { View } from 'react-native';
import { Icon } from './ui';
import { Picture } from './ui/Picture';

const SIZE = 34;

/** On white, as in e-mails: most logos are drawn for paper. */
export const LeagueLogo = ({ url }: { url: string }) => (
  <View aria-hidden className="rounded-xl bg-white p-1">
    <Picture uri={url} size={SIZE} fallback={<Icon name="trophy-outline" size={SIZE} tone="page" />} />
  </View>
);
