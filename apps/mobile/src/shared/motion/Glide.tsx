import Animated, { LinearTransition } from 'react-native-reanimated';
import { GLIDE, type GlideProps } from './moves';

const transition = LinearTransition.duration(GLIDE.ms);

/** A row that slides to its new place when its list is reordered. */
export function Glide({ children }: GlideProps) {
  return <Animated.View layout={transition}>{children}</Animated.View>;
}
