import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

const ENDS = { across: { x: 1, y: 0 }, down: { x: 0, y: 1 } };

interface Props extends ViewProps, Pick<LinearGradientProps, 'colors'> {
  direction?: keyof typeof ENDS;
}

export function Gradient({ colors, direction = 'down', children, ...props }: Props) {
  return (
    <View {...props}>
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={ENDS[direction]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
