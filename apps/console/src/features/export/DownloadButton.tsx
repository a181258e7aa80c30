import { useAction } from '@floodlit/hooks/writes';
import { kebabCase } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { Button, Callout, saveAsFile } from '@/shared/ui';

interface Props extends ComponentProps<typeof Button> {
  /** In words, without its ending. */
  fileName: string;
  read: () => Promise<Uint8Array<ArrayBuffer>>;
}

/** Saves a CSV file that the server writes. A plain link couldn't, as it carries no token. */
export function DownloadButton({ fileName, read, ...button }: Props) {
  const { run, busy, failure } = useAction(async () =>
    saveAsFile(`${kebabCase(fileName)}.csv`, new Blob([await read()], { type: 'text/csv' })),
  );
  return (
    <>
      <Button kind="secondary" icon={IoDownloadOutline} busy={busy} onClick={() => run()} {...button} />
      {failure && (
        <div className="w-full">
          <Callout>{failure}</Callout>
        </div>
      )}
    </>
  );
}
