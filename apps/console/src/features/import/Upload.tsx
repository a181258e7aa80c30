import { guidedImportRoutes, MAX_IMPORT_BYTES, type ImportKind } from '@floodlit/league/imports';
import { useMutation } from '@tanstack/react-query';
import { IoCloudUploadOutline, IoDocumentTextOutline } from 'react-icons/io5';
import { z } from 'zod';
import { FileChooser, Skeleton } from '@/shared/ui';
import { api, useSeason } from '@/state';
import { Preview } from './Preview';
import { PreviewFailure } from './PreviewFailure';

/** Takes a file, and opens its preview. */
export function Upload({ kind }: { kind: ImportKind }) {
  const { query } = useSeason();
  const reading = useMutation({
    async mutationFn(chosen: File) {
      if (chosen.size > MAX_IMPORT_BYTES)
        throw new Error(`This file is too large. The limit is ${MAX_IMPORT_BYTES / 2 ** 20} MB.`);
      // Kept, so that what is imported is what was previewed, even if the file is saved again meanwhile.
      const file = z.util.uint8ArrayToBase64(new Uint8Array(await chosen.arrayBuffer()));
      const input = { query: { ...query, preview: true }, body: { kind, file, answers: {} } };
      return { file, firstReport: await api.call(guidedImportRoutes.run, input) };
    },
  });
  const { data: read, variables: chosen, error } = reading;

  return (
    <>
      <FileChooser
        icon={chosen ? IoDocumentTextOutline : IoCloudUploadOutline}
        title={chosen?.name ?? 'Choose an Excel or CSV file'}
        detail={chosen ? 'Choose another file' : 'You see what it changes before anything is saved.'}
        accept=".xlsx,.csv,.tsv,.txt,text/csv"
        aria-label={`Choose a file of ${kind}`}
        onChoose={([file]) => reading.mutate(file)}
      />
      {reading.isPending && (
        <div role="status" aria-label="Reading the file">
          <Skeleton className="h-32" />
        </div>
      )}
      {error && chosen && <PreviewFailure error={error} onRetry={() => reading.mutate(chosen)} />}
      {read && <Preview key={reading.submittedAt} kind={kind} {...read} />}
    </>
  );
}
