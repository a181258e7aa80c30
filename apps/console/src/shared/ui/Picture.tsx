import { photoIdIn } from '@floodlit/league/pictures';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { usePhoto } from '@/state/photos';

interface Props {
  url: string | null;
  size: number;
  className: string;
  /** Shows until the picture has loaded, and for good if it can't. */
  children: ReactNode;
}

const UploadedPhoto = (props: Props & { url: string }) => (
  <Picture {...props} url={usePhoto(props.url) ?? null} />
);

/** Hidden from screen readers: a name always stands beside it. */
export function Picture({ url, size, className, children }: Props) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  if (url && photoIdIn(url)) return <UploadedPhoto {...{ url, size, className, children }} />;
  const isLoaded = url === loadedUrl;
  return (
    <span aria-hidden className="block shrink-0" style={{ width: size, height: size }}>
      {!isLoaded && children}
      {url && (
        <img
          alt=""
          src={url}
          className={clsx('size-full', className, !isLoaded && 'hidden')}
          onLoad={() => setLoadedUrl(url)}
        />
      )}
    </span>
  );
}
