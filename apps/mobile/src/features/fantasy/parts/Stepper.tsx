import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Touchable, type IconName } from '@/shared/ui';

interface Step {
  label: string;
  /** Without one, this is the end, and the button is greyed. */
  onPress: (() => void) | false | undefined;
}

function StepButton({ label, onPress, icon }: Step & { icon: IconName }) {
  return (
    <Touchable
      repeats
      label={label}
      disabled={!onPress}
      onPress={() => onPress && onPress()}
      className={`items-center justify-center rounded-xl ${onPress ? 'bg-raised' : 'border border-raised'}`}
    >
      <Icon name={icon} tone={onPress ? 'white' : 'muted'} />
    </Touchable>
  );
}

interface Props {
  down: Step;
  up: Step;
  /** Minus and plus, in the place of arrows. */
  numeric?: boolean;
  children: ReactNode;
}

/** A value between the two buttons that change it. */
export function Stepper({ down, up, numeric, children }: Props) {
  return (
    <View className="flex-row items-center gap-2">
      <StepButton icon={numeric ? 'remove-outline' : 'chevron-back'} {...down} />
      <View className="min-w-14 shrink grow items-center">{children}</View>
      <StepButton icon={numeric ? 'add-outline' : 'chevron-forward'} {...up} />
    </View>
  );
}
