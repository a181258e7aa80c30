import type { IconType } from 'react-icons';
import { TwoLines } from './MenuRow';
import { IconDisc } from './tinted';

interface Props {
  icon: IconType;
  title: string;
  detail: string;
  'aria-label': string;
  accept: string;
  multiple?: boolean;
  disabled?: boolean;
  onChoose: (files: [File, ...File[]]) => void;
}

export function FileChooser({ icon, title, detail, onChoose, ...input }: Props) {
  return (
    <div className="row relative rounded-2xl border border-dashed border-lime/40 bg-card py-5 hover:bg-raised/50">
      <IconDisc icon={icon} size={24} />
      <TwoLines title={title} detail={detail} />
      <input
        type="file"
        className="absolute inset-0 size-full cursor-pointer rounded-2xl text-[0px] file:hidden"
        onChange={({ target }) => {
          const [first, ...others] = target.files ?? [];
          if (first) onChoose([first, ...others]);
          // So that the same file can be chosen again once it has been mended.
          target.value = '';
        }}
        {...input}
      />
    </div>
  );
}
