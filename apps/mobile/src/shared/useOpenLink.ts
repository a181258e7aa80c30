import { useLinkTo } from '@react-navigation/native';
import { Platform } from 'react-native';

/** Opens the screen at a path such as `/events`. */
export function useOpenLink() {
  const linkTo = useLinkTo();
  return (path: string) => linkTo(Platform.OS === 'web' ? `/app${path}` : path);
}
