import { DisputeReason, MAX_NOTE_LENGTH, teamRoutes } from '@floodlit/league/team';
import { useEffect, useEffectEvent } from 'react';
import { SaveNotice } from '@/shared/SaveNotice';
import { Sheet } from '@/shared/sheet';
import { LeaveGuard } from '@/shared/sheet/LeaveGuard';
import { Button, Text } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { useForm } from '@/shared/useForm';
import { useRefusedWrites } from '@/state';

interface Props {
  open: boolean;
  score: string;
  matchId: string;
  onSend: (reason: string) => Promise<void>;
  onOpen: () => void;
  onClose: () => void;
}

export function DisputeSheet({ open, score, matchId, onSend, onOpen, onClose }: Props) {
  const form = useForm({
    schema: DisputeReason,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onSend(reason),
    open,
  });
  const unsaved = useRefusedWrites(teamRoutes.signOff).findLast(({ params }) => params.id === matchId)?.body
    .reason;
  const refill = useEffectEvent((reason: string) => {
    form.field('reason').onChangeText(reason);
    onOpen();
  });
  useEffect(() => {
    if (typeof unsaved === 'string') refill(unsaved);
  }, [unsaved]);

  return (
    <>
      <Sheet
        open={open}
        title={`Dispute ${score}`}
        onClose={onClose}
        action={<Button kind="danger" label="Send dispute" busy={form.busy} onPress={form.submit} />}
      >
        <Text variant="label" tone="secondary">
          The result stays out of the table until the league admin settles it. The other club won&apos;t see
          your reason.
        </Text>
        <TextField
          label="Reason"
          icon="flag-outline"
          placeholder="What is wrong with this result?"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          hint={`${form.values.reason.length}/${MAX_NOTE_LENGTH}`}
          {...form.field('reason')}
        />
        <SaveNotice failure={form.failure} />
      </Sheet>
      <LeaveGuard
        when={form.values.reason.trim() !== ''}
        message="The reason for your dispute hasn't been sent."
      />
    </>
  );
}
