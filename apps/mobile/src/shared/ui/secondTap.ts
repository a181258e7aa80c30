import { createTapFilter } from '@floodlit/client/taps';
import type { GestureResponderEvent } from 'react-native';
import { tapOf } from './tapOf';

const taps = createTapFilter();

/** A press handler that ignores the second tap of a double tap, wherever the first one landed. */
export const unlessSecondTap =
  (onPress: () => unknown, repeats?: boolean) => (press: GestureResponderEvent) => {
    const tap = tapOf(press);
    if (!tap || taps.counts({ ...tap, repeats })) onPress();
  };
