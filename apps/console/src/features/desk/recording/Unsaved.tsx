import { progressText, type Write } from '@floodlit/client/writes';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { IoAlertCircle, IoTimeOutline } from 'react-icons/io5';
import { Link, useLocation } from 'wouter';
import { Button, buttonLook, ConfirmSheet, useSheets } from '@/shared/ui';
import { useWrites, writes } from '@/state';

const discarding = ({ id, label }: Write) => ({
  title: 'Discard this?',
  detail: label,
  children: 'It won’t be sent again. If it has arrived already, you will find it in the match’s timeline.',
  action: 'Discard',
  done: 'Discarded',
  onConfirm: () => writes.dismiss(id),
});

function Row({ write, children }: { write: Write; children: ReactNode }) {
  const { label, refusal } = write;
  const Icon = refusal ? IoAlertCircle : IoTimeOutline;
  return (
    <div
      data-testid="unsaved"
      className={clsx(
        'flex flex-wrap items-center gap-x-4 gap-y-2 border-b px-4 py-3 lg:px-8',
        refusal ? 'border-red/40 bg-red/20' : 'border-yellow/40 bg-yellow/13',
      )}
    >
      <div role={refusal ? 'alert' : 'status'} className="flex flex-[100_1_12rem] gap-2">
        <Icon aria-hidden size={24} className={clsx('shrink-0', refusal ? 'text-redText' : 'text-yellow')} />
        <p className="text-sm">
          <strong className="block text-base">{refusal ? `Not saved: ${label}` : label}</strong>
          {refusal?.message ?? progressText(write)}
        </p>
      </div>
      <div className="flex flex-auto gap-2 *:flex-auto empty:hidden">{children}</div>
    </div>
  );
}

/** Each write that is waiting, not known or refused, on every page until it is saved or dismissed. */
export function Unsaved() {
  const { sheet, open } = useSheets();
  const [path] = useLocation();
  const unsaved = useWrites().filter(({ state }) => state !== 'sending' && state !== 'saved');
  return (
    <>
      {unsaved.map((write) => (
        <Row key={write.id} write={write}>
          {write.state === 'waiting' && (
            <Button small kind="secondary" onClick={() => open(ConfirmSheet, discarding(write))}>
              Discard
            </Button>
          )}
          {write.refusal && write.form && write.form !== path && (
            <Link href={write.form} className={buttonLook('secondary', true)}>
              Open
            </Link>
          )}
          {write.refusal && (
            <Button small kind="secondary" onClick={() => writes.dismiss(write.id)}>
              Dismiss
            </Button>
          )}
        </Row>
      ))}
      {sheet}
    </>
  );
}
