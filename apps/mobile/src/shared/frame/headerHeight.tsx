import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

// A Frame's top holds the Header and more, such as a search field, except where tabs share a Header above their Frames.
const useHeights = create(() => ({ header: 0, frame: 0, hero: 0 }));

/** How far down the open screen's top reaches. A hero, such as the score, counts as far as mid-screen. */
export function useHeaderHeight() {
  const middle = useWindowDimensions().height / 2;
  return useHeights(({ header, frame, hero }) => Math.max(header, frame, Math.min(frame + hero, middle)));
}

/** A View that banners stay below while its screen is open. */
export function MeasuredTop({ of, ...view }: ViewProps & { of: 'header' | 'frame' | 'hero' }) {
  const [height, setHeight] = useState<number>();
  useFocusEffect(
    useCallback(() => {
      if (height !== undefined) useHeights.setState({ [of]: height });
      // The next screen may have no hero to report.
      return of === 'hero' ? () => useHeights.setState({ hero: 0 }) : undefined;
    }, [of, height]),
  );
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...view} />;
}
