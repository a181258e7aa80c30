import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';

const ROOMY_WIDTH = 360;

/** True on a small phone, and on any phone once its text is large enough to crowd it as much. */
export function useIsNarrow(roomyWidth = ROOMY_WIDTH) {
  return useWindowDimensions().width / useTextScale() < roomyWidth;
}
