import type { RemoteImageProps } from './imageProps';

// A browser caches pictures itself, so expo-image stays out of the first download.
export function RemoteImage({ uri, size, fit, onError }: RemoteImageProps) {
  return (
    <img
      src={uri}
      alt=""
      draggable={false}
      referrerPolicy="no-referrer"
      style={{ width: size, height: size, maxWidth: 'none', flex: 'none', objectFit: fit }}
      onError={onError}
    />
  );
}
