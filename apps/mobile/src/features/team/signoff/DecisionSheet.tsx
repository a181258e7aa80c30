import { DisputeReason, MAX_NOTE_LENGTH, ResultNote, teamRoutes, type Decision } from '@floodlit/league/team';
import { useEffect, useEffectEvent } from 'react';
import { SaveStatus } from '@/shared/SaveStatus';
import { Sheet } from '@/shared/sheet';
import { LeaveGuard } from '@/shared/sheet/LeaveGuard';
import { Button, Text } from '@/shared/ui';
import { TextField } from '@/shared/ui/TextField';
import { useForm } from '@/shared/useForm';
import { useRefusedWrites } from '@/state';

const FORMS = {
  confirmed: {
    schema: ResultNote,
    verb: 'Confirm',
    about:
      'The score is right, but a scorer, assist or card isn’t? Tell the league admin. Nobody else sees your note.',
    field: {
      label: 'Note to the admin',
      icon: 'lock-closed-outline',
      placeholder: 'What should be corrected?',
    },
    send: { kind: 'primary', label: 'Confirm and send' },
    unsent: "Your note hasn't been sent.",
  },
  disputed: {
    schema: DisputeReason,
    verb: 'Dispute',
    about:
      "The result stays out of the table until the league admin settles it. The other club won't see your reason.",
    field: { label: 'Reason', icon: 'flag-outline', placeholder: 'What is wrong with this result?' },
    send: { kind: 'danger', label: 'Send dispute' },
    unsent: "The reason for your dispute hasn't been sent.",
  },
} as const;

interface Props {
  decision: Decision;
  open: boolean;
  score: string;
  matchId: string;
  onSend: (reason: string) => Promise<void>;
  onOpen: (decision: Decision) => void;
  onClose: () => void;
}

/** Takes a dispute's reason, or the note that goes with a confirmation. */
export function DecisionSheet({ decision, open, score, matchId, onSend, onOpen, onClose }: Props) {
  const { schema, verb, about, field, send, unsent } = FORMS[decision];
  const form = useForm({
    schema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onSend(reason),
    open,
  });
  const unsaved = useRefusedWrites(teamRoutes.signOff).findLast(({ params }) => params.id === matchId)?.body;
  const refill = useEffectEvent((reason: string) => {
    form.field('reason').onChangeText(reason);
    onOpen(unsaved?.decision ?? decision);
  });
  useEffect(() => {
    if (typeof unsaved?.reason === 'string') refill(unsaved.reason);
  }, [unsaved?.reason]);

  return (
    <>
      <Sheet
        open={open}
        title={`${verb} ${score}`}
        onClose={onClose}
        action={<Button {...send} busy={form.busy} onPress={form.submit} />}
      >
        <Text variant="label" tone="secondary">
          {about}
        </Text>
        <TextField
          {...field}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          hint={`${form.values.reason.length}/${MAX_NOTE_LENGTH}`}
          {...form.field('reason')}
        />
        <SaveStatus failure={form.failure} />
      </Sheet>
      <LeaveGuard when={form.values.reason.trim() !== ''} message={unsent} />
    </>
  );
}
