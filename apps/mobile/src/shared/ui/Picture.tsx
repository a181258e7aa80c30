import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

interface Props {
  uri: string | null | undefined;
  size: number;
  /** Drawn when there is no picture, or it fails to load. */
  fallback: ReactNode;
  fit?: 'contain' | 'cover';
}

export function Picture({ uri, size, fallback, fit = 'contain' }: Props) {
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return fallback;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit={fit}
      cachePolicy="memory-disk"
      style={{ width: size, height: size }}
      onError={() => setFailedUri(uri)}
    />
  );
}
