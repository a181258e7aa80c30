import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../ui';
import { useIsNarrow } from '../useIsNarrow';
import { MeasuredTop } from './headerHeight';

interface Props {
  title: ReactNode;
  subtitle?: string;
  aside?: ReactNode;
  /** The aside is a wide control, which moves under the title when it doesn't fit beside it. */
  wideAside?: boolean;
  back?: boolean;
  centered?: boolean;
  /** A smaller title, for a screen whose subject is named in large type below. */
  compact?: boolean;
}

function BackButton() {
  const navigation = useNavigation();
  return (
    <View className="-ml-3 -mr-2">
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
    </View>
  );
}

/** Clears the status bar itself, so that a gradient around it reaches the top of the screen. */
export function Header({ title, subtitle, aside, wideAside, back, centered, compact }: Props) {
  const { top } = useSafeAreaInsets();
  // Where room is short, the title shrinks and a note beside it moves under it, so that no word is broken.
  const isCrowded = useIsNarrow() && (back || wideAside || typeof aside === 'string');
  const tucked = isCrowded && typeof aside === 'string' && !subtitle ? aside : undefined;
  const wraps = wideAside && typeof aside !== 'string';
  const largest = isCrowded ? 'figure' : 'title';
  const align = centered ? 'text-center' : undefined;
  return (
    <MeasuredTop of="header" style={{ paddingTop: Math.max(top, 8), paddingBottom: tucked ? 4 : 0 }}>
      <View className={clsx('flex-row items-center gap-x-2 px-4', wraps && 'flex-wrap')}>
        {back && <BackButton />}
        <View className={clsx('min-h-12 justify-center', wraps ? 'shrink grow' : 'flex-1')}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={subtitle || centered || compact ? 'section' : largest}
              numberOfLines={2}
              className={align}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle || tucked ? (
            <Text variant="caption" tone="secondary" numberOfLines={2} className={align}>
              {tucked ?? subtitle}
            </Text>
          ) : null}
        </View>
        <View
          className={clsx(
            'flex-row items-center justify-end',
            wraps ? 'max-w-full' : 'max-w-[40%]',
            centered && 'min-w-6',
          )}
        >
          {typeof aside === 'string' ? (
            <Text variant="label" tone="secondary" numberOfLines={2} className="shrink text-right">
              {!tucked && aside}
            </Text>
          ) : (
            aside
          )}
        </View>
      </View>
    </MeasuredTop>
  );
}
