import { useState, type ReactNode } from 'react';
import type { RemoteImageProps } from './imageProps';
import { RemoteImage } from './RemoteImage';

interface Props {
  uri: string | null | undefined;
  size: number;
  /** Drawn when there is no picture, or it fails to load. */
  fallback: ReactNode;
  fit?: RemoteImageProps['fit'];
}

export function Picture({ uri, size, fallback, fit = 'contain' }: Props) {
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return fallback;
  return <RemoteImage uri={uri} size={size} fit={fit} onError={() => setFailedUri(uri)} />;
}
