import { useAction } from '@floodlit/hooks/writes';
import type { ComponentProps } from 'react';
import { Button } from './Button';
import { Effects } from './Effects';
import { SaveStatus } from './SaveStatus';
import { ButtonPair, Sheet, type SheetProps } from './Sheet';
import { toast } from './Toast';

interface Props extends SheetProps {
  /** The button that goes ahead. */
  action: string;
  kind?: 'danger' | 'primary';
  /** What to say once it has worked. */
  done: string;
  effects?: ComponentProps<typeof Effects>['of'];
  onConfirm: () => Promise<unknown>;
}

/** Asks before a step that is hard to take back. Its children say what will happen. */
export function ConfirmSheet({
  action,
  kind = 'danger',
  done,
  effects = [],
  onConfirm,
  children,
  ...sheet
}: Props) {
  const { run, busy, failure } = useAction(async () => {
    await onConfirm();
    sheet.onClose();
    toast(done);
  });
  const footer = (
    <>
      <SaveStatus busy={busy} failure={failure} />
      <ButtonPair>
        <Button kind="secondary" onClick={sheet.onClose}>
          Cancel
        </Button>
        <Button kind={kind} busy={busy} onClick={() => run()}>
          {action}
        </Button>
      </ButtonPair>
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <p className="text-secondary">{children}</p>
      <Effects of={effects} />
    </Sheet>
  );
}
