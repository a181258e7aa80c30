import { useSyncExternalStore } from 'react';
import type { ViewStyle } from 'react-native';

function subscribe(onChange: () => void) {
  const listening = new AbortController();
  for (const event of ['resize', 'scroll'])
    visualViewport?.addEventListener(event, onChange, { signal: listening.signal });
  return () => listening.abort();
}

// Zooming in also shrinks the visual viewport, and must not move the sheet.
const useMargin = (measure: (visible: VisualViewport) => number) =>
  useSyncExternalStore(subscribe, () =>
    visualViewport && visualViewport.scale < 1.01 ? Math.max(0, Math.floor(measure(visualViewport))) : 0,
  );

/** The parts of the page that are out of sight. Safari ignores `interactive-widget`: its keyboard covers the page, and pushes it up. */
export const useKeyboardMargins = (): ViewStyle => ({
  marginTop: useMargin(({ offsetTop }) => offsetTop),
  marginBottom: useMargin(
    ({ offsetTop, height }) => document.documentElement.clientHeight - offsetTop - height,
  ),
});
