import { IoImagesOutline } from 'react-icons/io5';
import { IconDisc, TwoLines } from '@/shared/ui';

interface Props {
  title: string;
  multiple?: boolean;
  disabled: boolean;
  onChoose: (files: [File, ...File[]]) => void;
}

export function PictureChooser({ title, onChoose, ...input }: Props) {
  return (
    <div className="row relative rounded-2xl border border-dashed border-lime/40 py-4 hover:bg-raised/50">
      <IconDisc icon={IoImagesOutline} size={24} />
      <TwoLines title={title} detail="JPEG, PNG or WebP, up to 15 MB" />
      <input
        type="file"
        // Without HEIC on the list, an iPhone hands over a JPEG.
        accept="image/jpeg,image/png,image/webp,image/gif"
        aria-label={title}
        className="absolute inset-0 size-full cursor-pointer rounded-2xl text-[0px] file:hidden"
        onChange={({ target }) => {
          const [first, ...others] = target.files ?? [];
          if (first) onChoose([first, ...others]);
          target.value = '';
        }}
        {...input}
      />
    </div>
  );
}
