export interface RemoteImageProps {
  uri: string;
  size: number;
  fit: 'contain' | 'cover';
  onError: () => void;
}
