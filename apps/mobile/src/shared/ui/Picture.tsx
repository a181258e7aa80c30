import { photoIdIn } from '@floodlit/league/pictures';
import { useState, type ReactNode } from 'react';
import { absoluteUrl, usePhoto } from '@/state/pictures';
import type { RemoteImageProps } from './imageProps';
import { RemoteImage } from './RemoteImage';

interface Props {
  uri: string | null | undefined;
  size: number;
  /** Drawn when there is no picture, or it fails to load. */
  fallback: ReactNode;
  fit?: RemoteImageProps['fit'];
}

const UploadedPhoto = (props: Props & { uri: string }) => <Picture {...props} uri={usePhoto(props.uri)} />;

export function Picture({ uri, size, fallback, fit = 'contain' }: Props) {
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return fallback;
  if (photoIdIn(uri)) return <UploadedPhoto {...{ uri, size, fallback, fit }} />;
  return <RemoteImage uri={absoluteUrl(uri)} size={size} fit={fit} onError={() => setFailedUri(uri)} />;
}
