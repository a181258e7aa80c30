import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { surface: 'bg-lime', tone: 'page' },
  secondary: { surface: 'bg-raised', tone: 'white' },
  danger: { surface: 'border border-red/40 bg-card', tone: 'redText' },
  link: { surface: null, tone: 'link' },
} satisfies Record<string, { surface: string | null; tone: ColorName }>;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, onPress, kind = 'primary', icon, busy, disabled, className }: Props) {
  const { surface } = KINDS[kind];
  const tone = disabled ? 'quiet' : KINDS[kind].tone;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2',
        surface && ['rounded-xl px-4 py-2', disabled ? 'bg-raised' : surface],
        className,
      )}
      style={surface ? { minHeight: 52 } : undefined}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant={surface ? 'body' : 'label'}
        weight={surface ? 'bold' : 'semibold'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
