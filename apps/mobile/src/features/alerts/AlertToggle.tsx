import type { AlertKind } from '@floodlit/league/alerts';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text, Touchable } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';
import { SwitchFace } from '@/shared/ui/SwitchFace';
import { ALERT_KINDS } from './kinds';

interface Props {
  kind: AlertKind;
  isOn: boolean;
  /** What to say while the choice waits to be sent. */
  progress?: string;
  disabled: boolean;
  divided: boolean;
  onToggle: () => unknown;
}

export function AlertToggle({ kind, isOn, progress, disabled, divided, onToggle }: Props) {
  const { name, icon, tone } = ALERT_KINDS[kind];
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
        <Text weight="semibold" tone={disabled ? 'quiet' : 'white'}>
          {name}
        </Text>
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
