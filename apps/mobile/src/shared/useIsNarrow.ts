import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True on a small phone, and on any phone once its text is large enough to crowd it as much. */
export function useIsNarrow(roomyWidth = ROOMY_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < roomyWidth;
}
