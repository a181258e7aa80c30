import type { Tap } from '@floodlit/client/taps';
import type { GestureResponderEvent } from 'react-native';

export function tapOf({ nativeEvent: press }: GestureResponderEvent): Tap | undefined {
  // A key also clicks a button, with a click count of 0.
  const isPointer = press instanceof MouseEvent && press.detail > 0;
  return isPointer ? { x: press.clientX, y: press.clientY, at: press.timeStamp } : undefined;
}
