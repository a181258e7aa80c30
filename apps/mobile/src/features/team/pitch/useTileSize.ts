import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/shared/textScale';
import { useIsNarrow } from '@/shared/useIsNarrow';

const ROOMY_HEIGHT = 820;

/** Portraits shrink on a short phone, so that the pitch and two rows of the bench are in view together. */
export function useTileSize() {
  const isShort = useWindowDimensions().height / useTextScale() < ROOMY_HEIGHT;
  const isNarrow = useIsNarrow();
  return isShort
    ? { isShort, onPitch: 34, onBench: 32 }
    : { isShort, onPitch: isNarrow ? 40 : 46, onBench: 36 };
}
