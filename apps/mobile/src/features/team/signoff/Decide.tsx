import { scoreText } from '@floodlit/league/matches';
import { DisputeReason, MAX_NOTE_LENGTH, signoffOf, teamRoutes, type Decision } from '@floodlit/league/team';
import { useState } from 'react';
import { Sheet } from '../../../shared/sheet';
import { LeaveGuard } from '../../../shared/sheet/LeaveGuard';
import { Button, Notice, Text, TextField } from '../../../shared/ui';
import { useForm } from '../../../shared/useForm';
import { api } from '../../../state';
import type { DugoutProps } from '../dugoutScreen';
import type { TouchlineWrite } from '../useTouchlineWrite';

/** Confirm and Dispute. Each names the score on screen, so that a corrected one is never signed unseen. */
export function Decide({ match, dugout, write }: DugoutProps & { write: TouchlineWrite }) {
  const [isDisputing, setDisputing] = useState(false);
  const { id, homeGoals, awayGoals } = match;
  const score = scoreText(match);

  const decide = (decision: Decision, reason?: string) =>
    write.run({
      send: () =>
        api.call(teamRoutes.signOff, { params: { id }, body: { decision, reason, homeGoals, awayGoals } }),
      isIn: ({ signoffs, clubId }) => signoffOf(signoffs, clubId)?.decision === decision,
    });
  const form = useForm({
    schema: DisputeReason,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => decide('disputed', reason),
  });
  const hasSigned = signoffOf(dugout.signoffs, dugout.clubId) !== undefined;
  const failure = write.failure && <Notice message={write.failure} />;

  function startDispute() {
    write.dismiss();
    setDisputing(true);
  }

  return (
    <>
      {!isDisputing && failure}
      {!hasSigned && (
        <Button
          icon="checkmark-outline"
          label={`Confirm ${score}`}
          busy={write.busy && !isDisputing}
          onPress={() => decide('confirmed')}
        />
      )}
      <Button kind="danger" icon="flag-outline" label="Dispute result" onPress={startDispute} />
      <Sheet
        open={isDisputing}
        title={`Dispute ${score}`}
        onClose={() => setDisputing(false)}
        action={<Button kind="danger" label="Send dispute" busy={write.busy} onPress={form.submit} />}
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
        {failure}
      </Sheet>
      <LeaveGuard
        when={form.values.reason.trim() !== ''}
        message="The reason for your dispute hasn't been sent."
      />
    </>
  );
}
