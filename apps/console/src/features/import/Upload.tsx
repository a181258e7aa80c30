import { useAction } from '@floodlit/hooks/writes';
import {
  DateOrder,
  importRoutes,
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportReport,
} from '@floodlit/league/imports';
import { useMutation } from '@tanstack/react-query';
import {
  IoCheckmarkCircleOutline,
  IoCloudUploadOutline,
  IoDocumentTextOutline,
  IoRefresh,
} from 'react-icons/io5';
import { Link } from 'wouter';
import {
  Bone,
  Button,
  buttonLook,
  counted,
  IconDisc,
  Notice,
  SaveNotice,
  Section,
  TwoLines,
} from '@/shared/ui';
import { api, save, useSeason } from '@/state';
import { importPath, KINDS } from './kinds';
import { Outcomes, Problems } from './Report';

interface Choice {
  file: File;
  dateOrder?: DateOrder;
}

const ORDER_NAMES: Record<DateOrder, string> = { 'day-first': 'Day first', 'month-first': 'Month first' };

function DateQuestion({
  date,
  onAnswer,
}: {
  date: NonNullable<ImportReport['ambiguousDate']>;
  onAnswer: (order: DateOrder) => void;
}) {
  return (
    <Section title={`Which day is ${date.text}?`}>
      <p className="text-sm text-secondary">
        This file’s dates can be read either way round. Your answer goes for all of them.
      </p>
      {DateOrder.options.map((order) => (
        <Button key={order} kind="secondary" onClick={() => onAnswer(order)}>
          {ORDER_NAMES[order]}: {date.readings[order]}
        </Button>
      ))}
    </Section>
  );
}

/** Choose a file, see what it would change, then import it: all of it or none. */
export function Upload({ kind }: { kind: ImportKind }) {
  const route = importRoutes[kind];
  const { query, state } = useSeason();
  const next = KINDS[KINDS.findIndex((each) => each.kind === kind) + 1]?.kind;
  const apply = useAction(({ body, dateOrder }: { body: Uint8Array<ArrayBuffer>; dateOrder?: DateOrder }) =>
    save(route, { query: { ...query, dateOrder }, body }, `The import of ${kind}`),
  );
  const preview = useMutation({
    onMutate: apply.reset,
    async mutationFn({ file, dateOrder }: Choice) {
      if (file.size > MAX_IMPORT_BYTES)
        throw new Error(`This file is too large. The limit is ${MAX_IMPORT_BYTES / 2 ** 20} MB.`);
      // Kept, so that what is imported is what was previewed, even if the file is saved again meanwhile.
      const body = new Uint8Array(await file.arrayBuffer());
      return {
        body,
        dateOrder,
        report: await api.call(route, { query: { ...query, preview: true, dateOrder }, body }),
      };
    },
  });
  const { data: previewed, variables: choice } = preview;

  function outcome() {
    if (!choice) return null;
    if (preview.error) {
      return (
        <>
          <Notice>{preview.error.message}</Notice>
          <Button kind="secondary" icon={IoRefresh} onClick={() => preview.mutate(choice)}>
            Try again
          </Button>
        </>
      );
    }
    if (!previewed)
      return (
        <div role="status" aria-label="Reading the file">
          <Bone className="h-32" />
        </div>
      );
    const { report } = previewed;
    if (report.ambiguousDate && !choice.dateOrder) {
      return (
        <DateQuestion
          date={report.ambiguousDate}
          onAnswer={(dateOrder) => preview.mutate({ ...choice, dateOrder })}
        />
      );
    }
    if (report.problemCount > 0) return <Problems report={report} />;

    const changes = report.counts.added + report.counts.changed;
    return (
      <Outcomes report={{ ...report, applied: apply.done }}>
        <SaveNotice {...apply} />
        {apply.done || changes === 0 ? (
          <Notice tone="green" icon={IoCheckmarkCircleOutline}>
            {apply.done ? `The ${kind} are imported.` : 'This file changes nothing.'}
          </Notice>
        ) : (
          <Button busy={apply.busy} onClick={() => apply.run(previewed)}>
            Import {counted(changes, 'row')}
          </Button>
        )}
        {apply.done && (
          <Link href={next ? importPath(next) : '/'} className={buttonLook('secondary')}>
            Next: {next ?? (state === 'draft' ? 'back to the draft' : 'the match desk')}
          </Link>
        )}
      </Outcomes>
    );
  }

  return (
    <>
      <div className="row relative rounded-2xl border border-dashed border-lime/40 bg-card py-5 hover:bg-raised/50">
        <IconDisc icon={choice ? IoDocumentTextOutline : IoCloudUploadOutline} size={24} />
        <TwoLines
          title={choice?.file.name ?? 'Choose a CSV file'}
          detail={choice ? 'Choose another file' : 'You see what it changes before anything is saved.'}
        />
        <input
          type="file"
          disabled={apply.busy}
          accept=".csv,.txt,text/csv"
          aria-label={`Choose a CSV file of ${kind}`}
          className="absolute inset-0 size-full cursor-pointer rounded-2xl text-[0px] file:hidden"
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) preview.mutate({ file });
            // So that the same file can be chosen again once it has been mended.
            target.value = '';
          }}
        />
      </div>
      {outcome()}
    </>
  );
}
