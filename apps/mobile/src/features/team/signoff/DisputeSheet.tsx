import { DisputeReason, MAX_NOTE_LENGTH } from '@floodlit/league/team';
import { Sheet } from '@/shared/sheet';
import { LeaveGuard } from '@/shared/sheet/LeaveGuard';
import { Button, Notice, Text } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { useForm } from '@/shared/useForm';

interface Props {
  open: boolean;
  score: string;
  failure: string | undefined;
  onSend: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function DisputeSheet({ open, score, failure, onSend, onClose }: Props) {
  const form = useForm({
    schema: DisputeReason,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onSend(reason),
  });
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
        {failure && <Notice message={failure} />}
      </Sheet>
      <LeaveGuard
        when={form.values.reason.trim() !== ''}
        message="The reason for your dispute hasn't been sent."
      />
    </>
  );
}
