import { colors } from '@floodlit/client/theme';
import { Switch, View } from 'react-native';

/** Only the look of a switch: the whole row around it is the control. */
export function SwitchFace({ isOn, disabled }: { isOn: boolean; disabled: boolean }) {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        disabled={disabled}
        trackColor={{ false: colors.muted, true: disabled ? colors.muted : colors.lime }}
        thumbColor={isOn && !disabled ? colors.page : colors.secondary}
        ios_backgroundColor={colors.muted}
      />
    </View>
  );
}
