import { useAction } from '@floodlit/hooks/writes';
import type { ReactNode } from 'react';
import { Button, ButtonPair, SaveStatus, Sheet, type SheetProps } from '@/shared/ui';
import { PictureChooser } from './PictureChooser';

interface Props extends SheetProps {
  url: string | null;
  preview: ReactNode;
  onUpload: (file: File) => Promise<unknown>;
  onRemove: () => Promise<unknown>;
}

/** One picture, which is saved as soon as it is chosen. The children say where it shows. */
export function PictureSheet({ url, preview, onUpload, onRemove, children, ...sheet }: Props) {
  const change = useAction((file?: File) => (file ? onUpload(file) : onRemove()));
  const footer = (
    <>
      <SaveStatus {...change} />
      <ButtonPair>
        {url && (
          <Button kind="danger" disabled={change.busy} onClick={() => change.run()}>
            Remove
          </Button>
        )}
        <Button kind="secondary" busy={change.busy} onClick={sheet.onClose}>
          {change.busy ? 'Saving' : 'Done'}
        </Button>
      </ButtonPair>
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <div className="flex flex-wrap items-center gap-4">
        {preview}
        <p className="flex-1 basis-36 text-sm text-secondary">{children}</p>
      </div>
      <PictureChooser
        title="Choose a picture"
        disabled={change.busy}
        onChoose={([file]) => void change.run(file)}
      />
    </Sheet>
  );
}
