import { colors, withAlpha, type ColorName } from '@floodlit/client/theme';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Rise } from '@/shared/motion';
import { announce } from '@/shared/senses';
import { IconButton, Text, Touchable, type IconName } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';

interface Props {
  icon: IconName;
  tone: ColorName;
  title: string;
  body: string;
  testID: string;
  onPress: () => unknown;
  onDismiss: () => unknown;
}

const SHADOW = `0 8px 24px ${withAlpha(colors.black, 0.7)}`;

export function Banner({ icon, tone, title, body, testID, onPress, onDismiss }: Props) {
  const spoken = `${title} · ${body}`;
  useEffect(() => announce(spoken), [spoken]);
  return (
    <Rise>
      <View
        testID={testID}
        className="flex-row items-center rounded-2xl border bg-raised"
        style={{ borderColor: withAlpha(colors[tone], 0.4), boxShadow: SHADOW }}
      >
        <Touchable
          label={spoken}
          onPress={onPress}
          className="flex-1 flex-row items-center gap-2.5 py-2 pl-2.5"
        >
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <Text weight="bold">{title}</Text>
            <Text variant="label">{body}</Text>
          </View>
        </Touchable>
        <IconButton icon="close-outline" label="Dismiss" tone="secondary" onPress={onDismiss} />
      </View>
    </Rise>
  );
}
