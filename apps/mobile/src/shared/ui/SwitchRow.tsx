import type { ColorName } from '@floodlit/client/theme';
import { clsx } from 'clsx';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Name } from './Name';
import { SwitchFace } from './SwitchFace';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  name: string;
  icon: IconName;
  tone: ColorName;
  isOn: boolean;
  /** What to say while the choice waits to be sent. */
  progress?: string;
  disabled?: boolean;
  divided: boolean;
  onToggle: () => unknown;
}

export function SwitchRow({ name, icon, tone, isOn, progress, disabled = false, divided, onToggle }: Props) {
  return (
    <Touchable
      role="switch"
      label={name}
      aria-checked={isOn}
      disabled={disabled}
      onPress={onToggle}
      className={clsx('flex-row items-center gap-3 px-3 py-2', divided && 'border-t border-raised')}
    >
      <IconTile icon={icon} tone={disabled ? 'quiet' : tone} />
      <View className="flex-1">
        <Name weight="semibold" tone={disabled ? 'quiet' : 'white'}>
          {name}
        </Name>
        {progress && (
          <Text variant="caption" weight="medium" tone="yellow">
            {progress}
          </Text>
        )}
      </View>
      <SwitchFace isOn={isOn} disabled={disabled} />
    </Touchable>
  );
}
