import { IoAlertCircle, IoRefresh } from 'react-icons/io5';
import { Button, ConfirmSheet, useSheets } from '@/shared/ui';
import { discard, send, useOutbox, type Unconfirmed } from './outbox';

const discarding = ({ id, label }: Unconfirmed) => ({
  title: 'Discard this?',
  detail: label,
  children: 'It won’t be sent again.',
  action: 'Discard',
  done: 'Discarded',
  onConfirm: async () => discard(id),
});

/** Each goal, card or whistle that failed, on every page until it is saved or discarded. */
export function Unsaved() {
  const { sheet, open } = useSheets();
  const failed = useOutbox().items.filter(({ failure }) => failure);
  return (
    <>
      {failed.map((item) => (
        <div
          key={item.id}
          className="flex flex-wrap items-center gap-x-4 gap-y-2 border-b border-red/40 bg-red/20 px-4 py-3 lg:px-8"
        >
          <div role="alert" className="flex flex-[100_1_18rem] gap-2">
            <IoAlertCircle aria-hidden size={24} className="shrink-0 text-redText" />
            <p className="text-sm">
              <strong className="block text-base">Not saved: {item.label}</strong>
              {item.failure?.reason}
            </p>
          </div>
          <div className="flex flex-auto gap-2 *:flex-auto">
            {item.failure?.canRetry ? (
              <>
                <Button small kind="secondary" onClick={() => open(ConfirmSheet, discarding(item))}>
                  Discard
                </Button>
                <Button small icon={IoRefresh} busy={item.isSending} onClick={() => send(item)}>
                  Retry
                </Button>
              </>
            ) : (
              <Button small kind="secondary" onClick={() => discard(item.id)}>
                Dismiss
              </Button>
            )}
          </div>
        </div>
      ))}
      {sheet}
    </>
  );
}
