import type { Metrics } from 'react-native-safe-area-context';

const page = getComputedStyle(document.documentElement);
const inset = (side: string) => parseInt(page.getPropertyValue(`--inset-${side}`), 10) || 0;

/** The library gives none in a browser, so its provider would draw nothing until it had measured. */
export const initialWindowMetrics: Metrics = {
  insets: { top: inset('top'), right: inset('right'), bottom: inset('bottom'), left: inset('left') },
  frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
};
