import type { ComponentProps } from 'react';
import { IoImagesOutline } from 'react-icons/io5';
import { FileChooser } from '@/shared/ui';

type Props = Pick<ComponentProps<typeof FileChooser>, 'title' | 'multiple' | 'disabled' | 'onChoose'>;

export const PictureChooser = (props: Props) => (
  <FileChooser
    icon={IoImagesOutline}
    detail="JPEG, PNG or WebP, up to 15 MB"
    // Without HEIC on the list, an iPhone hands over a JPEG.
    accept="image/jpeg,image/png,image/webp,image/gif"
    aria-label={props.title}
    {...props}
  />
);
