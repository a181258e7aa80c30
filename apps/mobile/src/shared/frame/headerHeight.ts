import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** How far down the open screen's Header reaches, status bar included. */
export const useHeaderHeight = create(() => 0);

/** Gives the Header's `onLayout`. */
export function useMeasuredHeader() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      // It is 0 until first laid out, and on the web while another screen covers it.
      if (height > 0) useHeaderHeight.setState(height);
    }, [height]),
  );
  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}
