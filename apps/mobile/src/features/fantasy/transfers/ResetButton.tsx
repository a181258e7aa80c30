import { Sheet } from '@/shared/sheet';
import { Button, Text } from '@/shared/ui';
import type { Drafting } from '../data/useDraft';
import { useSheet } from '../parts/useSheet';

export function ResetButton({ draft }: { draft: Drafting }) {
  const { show, control } = useSheet();

  function reset() {
    draft.discard();
    control.onClose();
  }

  return (
    <>
      {draft.isStarted && <Button kind="link" label="Reset" onPress={show} />}
      <Sheet
        title="Start again?"
        cancelLabel="Keep them"
        action={<Button kind="danger" label="Drop changes" onPress={reset} />}
        {...control}
      >
        <Text tone="secondary">This drops the changes that you have yet to confirm.</Text>
      </Sheet>
    </>
  );
}
