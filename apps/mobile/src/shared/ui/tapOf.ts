import type { Tap } from '@floodlit/client/taps';
import type { GestureResponderEvent } from 'react-native';

/** Undefined for a press by keyboard or screen reader, which has no place. */
export function tapOf({ nativeEvent }: GestureResponderEvent): Tap | undefined {
  const { pageX: x, pageY: y, timestamp: at } = nativeEvent;
  return 'pageX' in nativeEvent ? { x, y, at } : undefined;
}
