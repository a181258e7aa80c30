import { Image } from 'expo-image';
import type { RemoteImageProps } from './imageProps';

export function RemoteImage({ uri, size, fit, onError }: RemoteImageProps) {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      cachePolicy="memory-disk"
      style={{ width: size, height: size }}
      onError={onError}
    />
  );
}
