import { clsx } from 'clsx';
import { View } from 'react-native';
import { colors, type ColorName } from '@floodlit/client/theme';
import { initialsOf } from '@floodlit/client/wording';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
  ring?: ColorName;
}

export function Avatar({ name, photoUrl, size = 36, ring }: Props) {
  const initials = (
    <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}>
      {initialsOf(name)}
    </Text>
  );
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-full',
        ring ? 'border-2 bg-page' : 'bg-raised',
      )}
      style={{ width: size, height: size, borderColor: ring && colors[ring] }}
    >
      <Picture uri={photoUrl} size={size} fit="cover" fallback={initials} />
    </View>
  );
}
