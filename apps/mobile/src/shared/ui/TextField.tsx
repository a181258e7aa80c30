import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@floodlit/client/theme';
import { fontOf } from '../fonts';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_LOOK } from './inputLook';
import { Text } from './Text';
import { useSpokenFailure } from './useSpokenFailure';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  icon: IconName;
  error?: string;
  /** Shows under the field while it has no error. */
  hint?: string;
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, error, hint, secret, ...input }: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const accent = error ? 'redText' : focused ? 'lime' : undefined;
  useSpokenFailure(error);
  return (
    <View className="gap-2">
      <Text aria-hidden variant="label" weight="semibold">
        {label}
      </Text>
      <View
        className="flex-row items-center gap-2 rounded-xl border bg-raised pl-4 pr-1"
        style={{ borderColor: colors[accent ?? 'raised'] }}
      >
        <View className={clsx(input.multiline && 'self-start pt-3.5')}>
          <Icon name={icon} tone={accent ?? 'secondary'} />
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secret && !revealed}
          {...INPUT_LOOK}
          className={clsx(
            'min-w-0 flex-1 px-1 py-3 text-[1rem] web:outline-none',
            input.multiline ? 'min-h-24' : 'min-h-12',
          )}
          style={{
            ...fontOf('regular'),
            color: colors.white,
            verticalAlign: input.multiline ? 'top' : 'middle',
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : 'off'}
          variant="caption"
          weight="medium"
          tone={error ? 'redText' : 'secondary'}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}
