import { deskRoutes } from '@floodlit/league/desk';
import type { Match, Stoppage } from '@floodlit/league/matches';
import { IoTrashOutline } from 'react-icons/io5';
import { FormSheet, TimeField, useLeagueTime } from '@/shared/forms';
import { Button, ConfirmSheet } from '@/shared/ui';
import { queueEntry, useSides } from '@/state';

interface Props {
  match: Match;
  stoppage: Stoppage;
  onClose: () => void;
}

export function DeleteStoppageSheet({ match, stoppage, onClose }: Props) {
  const { title } = useSides(match);
  return (
    <ConfirmSheet
      title="Delete this stoppage?"
      detail={stoppage.reason}
      action="Delete"
      done="Stoppage deleted"
      onConfirm={() =>
        queueEntry(
          match,
          { action: 'deleteStoppage', stoppageId: stoppage.id },
          `Deleting a stoppage in ${title}`,
        )
      }
      onClose={onClose}
    >
      The clock runs on as if it had never stopped.
    </ConfirmSheet>
  );
}

export function CorrectRestartSheet({
  match,
  stoppage,
  at,
  onDelete,
  onClose,
}: Props & { at: string; onDelete: () => void }) {
  const { title } = useSides(match);
  const { toText, toInstant } = useLeagueTime();
  return (
    <FormSheet
      title="Correct this stoppage"
      detail={stoppage.reason}
      action="Save"
      done="Time corrected"
      schema={deskRoutes.correctWhistle.body}
      initial={{ at: toText(at) }}
      read={(typed) => ({ at: toInstant(typed.at, at) })}
      onSubmit={(body) =>
        queueEntry(
          match,
          { action: 'resumePlay', stoppageId: stoppage.id, ...body },
          `Correcting a stoppage in ${title}`,
        )
      }
      onClose={onClose}
    >
      <TimeField name="at" label="When play resumed" />
      <Button small kind="danger" icon={IoTrashOutline} onClick={onDelete}>
        Delete
      </Button>
    </FormSheet>
  );
}
