import { progressText, type Write } from '@floodlit/client/writes';
import { useAction } from '@floodlit/hooks/writes';
import { clsx } from 'clsx';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCloudUploadOutline, IoCopyOutline, IoTimeOutline } from 'react-icons/io5';
import { Link, useLocation } from 'wouter';
import { Button, buttonLook, Chevron, counted, useSheets } from '@/shared/ui';
import { isEntry, useWrites, writes } from '@/state';
import { discardEntry, isPossibleDuplicate, resendEntry, useUnsentEntries } from './entries';
import { EntriesSheet, useRefusedEntries } from './EntriesSheet';

interface RowProps {
  title: string;
  detail?: string;
  /** Without one, the row reports a refusal. */
  icon?: IconType;
  children?: ReactNode;
}

function Row({ title, detail, icon, children }: RowProps) {
  const Icon = icon ?? IoAlertCircle;
  return (
    <div
      data-testid="unsaved"
      className={clsx(
        'flex flex-wrap items-center gap-x-4 gap-y-2 border-b px-4 py-3 lg:px-8',
        icon ? 'border-yellow/40 bg-yellow/13' : 'border-red/40 bg-red/20',
      )}
    >
      <div role={icon ? 'status' : 'alert'} className="flex flex-[100_1_12rem] gap-2">
        <Icon aria-hidden size={24} className={clsx('shrink-0', icon ? 'text-yellow' : 'text-redText')} />
        <p className="text-sm">
          <strong className="block text-base">{title}</strong>
          {detail}
        </p>
      </div>
      <div className="flex flex-auto gap-2 *:flex-auto empty:hidden">{children}</div>
    </div>
  );
}

function FormRow({ write }: { write: Write }) {
  const [path] = useLocation();
  const { id, label, refusal, form } = write;
  if (!refusal) return <Row icon={IoTimeOutline} title={label} detail={progressText(write)} />;
  return (
    <Row title={`Not saved: ${label}`} detail={refusal.message}>
      {form && form !== path && (
        <Link href={form} className={buttonLook('secondary', true)}>
          Open
        </Link>
      )}
      <Button small kind="secondary" onClick={() => writes.dismiss(id)}>
        Dismiss
      </Button>
    </Row>
  );
}

function DuplicateRow({ write }: { write: Write }) {
  const { run, failure } = useAction(() => resendEntry(write, { keepBoth: true }));
  return (
    <Row icon={IoCopyOutline} title={write.label} detail={failure ?? write.refusal?.message}>
      <Button small kind="secondary" onClick={() => discardEntry(write)}>
        Discard mine
      </Button>
      <Button small kind="secondary" onClick={() => run()}>
        Keep both
      </Button>
    </Row>
  );
}

/** What is waiting, not known or refused, on every page until it is saved or dismissed. */
export function Unsaved() {
  const { sheet, open } = useSheets();
  const review = () => open(EntriesSheet, {});
  const forms = useWrites().filter(
    (write) => !isEntry(write) && (write.refusal ?? write.state === 'unknown'),
  );
  const [duplicates, [refused, ...alsoRefused]] = partition(useRefusedEntries(), isPossibleDuplicate);
  const unsent = useUnsentEntries().filter(({ refusal }) => !refusal);
  return (
    <>
      {unsent.some(({ state }) => state === 'waiting') && (
        <button
          type="button"
          data-testid="unsaved"
          className="flex min-h-11 w-full items-center gap-2 border-y border-yellow/40 bg-yellow/13 px-4 text-left text-sm font-semibold lg:px-8"
          onClick={review}
        >
          <IoCloudUploadOutline aria-hidden size={20} className="shrink-0 text-yellow" />
          <span aria-live="polite" className="flex-1">
            {counted(unsent.length, 'entry', 'entries')} waiting to send
          </span>
          <Chevron />
        </button>
      )}
      {refused && (
        <Row
          title={`Not saved: ${refused.label}${alsoRefused.length > 0 ? `, and ${alsoRefused.length} more` : ''}`}
          detail={refused.refusal?.message}
        >
          <Button small kind="secondary" onClick={review}>
            Review
          </Button>
        </Row>
      )}
      {duplicates.map((write) => (
        <DuplicateRow key={write.id} write={write} />
      ))}
      {forms.map((write) => (
        <FormRow key={write.id} write={write} />
      ))}
      {sheet}
    </>
  );
}
