import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { Button } from './Button';
import { Effects } from './Effects';
import { ButtonPair, Sheet, type SheetProps } from './Sheet';
import { Notice } from './tinted';
import { toast } from './Toast';

interface Props extends SheetProps {
  /** The button that goes ahead. */
  action: string;
  /** What to say once it has worked. */
  done: string;
  effects?: ComponentProps<typeof Effects>['of'];
  onConfirm: () => Promise<unknown>;
}

/** Asks before a step that is hard to take back. Its children say what will happen. */
export function ConfirmSheet({ action, done, effects = [], onConfirm, children, ...sheet }: Props) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess() {
      sheet.onClose();
      toast(done);
    },
  });
  const footer = (
    <>
      {error && <Notice>{error.message}</Notice>}
      <ButtonPair>
        <Button kind="secondary" onClick={sheet.onClose}>
          Cancel
        </Button>
        <Button kind="danger" busy={isPending} onClick={() => mutate()}>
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
