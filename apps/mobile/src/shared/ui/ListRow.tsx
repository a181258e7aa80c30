import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Name } from './Name';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: ReactNode;
  /** What a screen reader says, if more than the title. */
  label?: string;
  onPress: () => unknown;
  /** Leads the row, on a square tinted in `tone`. */
  icon?: IconName;
  tone?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Draws a hairline above it. */
  divided?: boolean;
  testID?: string;
}

/** A row of a Card that opens something. */
export function ListRow(props: Props) {
  const { title, detail, label = title, icon, tone = 'lime', leading, trailing, divided, ...touch } = props;
  return (
    <Touchable
      label={label}
      className={clsx('flex-row items-center gap-3 py-2.5 pl-3 pr-2', divided && 'border-t border-raised')}
      {...touch}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View className="flex-1">
        <Name weight="semibold" numberOfLines={2}>
          {title}
        </Name>
        {typeof detail === 'string' ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      <View className="flex-row items-center gap-1">
        {trailing}
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </View>
    </Touchable>
  );
}
