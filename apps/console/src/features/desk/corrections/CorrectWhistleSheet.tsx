import { deskRoutes } from '@floodlit/league/desk';
import { blownWhistles, WHISTLES, type Match, type Whistle } from '@floodlit/league/matches';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { EditSheet, TimeField, useLeagueTime } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { asShown, queueEntry, useSides } from '@/state';

interface Props {
  match: Match;
  whistle: Whistle;
  at: string;
  onUndo: () => void;
  onClose: () => void;
}

export function CorrectWhistleSheet({ match, whistle, at, onUndo, onClose }: Props) {
  const { toText, toInstant } = useLeagueTime();
  const { field, label } = WHISTLES[whistle];
  const { title } = useSides(match);
  const name = label.toLowerCase();
  const canUndo =
    match.status !== 'signed' && !match.calledOff && blownWhistles(match).at(-1)?.whistle === whistle;
  return (
    <EditSheet
      title={`Correct ${name}`}
      detail={title}
      action="Save"
      done="Time corrected"
      schema={deskRoutes.correctWhistle.body}
      record={match}
      watched={[field]}
      reload={async () => asShown(match)}
      toValues={(stored) => ({ at: toText(stored[field] ?? at) })}
      read={(typed, stored) => ({ at: toInstant(typed.at, stored[field] ?? at) })}
      onSubmit={(body) =>
        queueEntry(match, { action: 'correctWhistle', whistle, ...body }, `Correcting ${name} in ${title}`)
      }
      onClose={onClose}
    >
      <TimeField name="at" label="When the whistle went" />
      {canUndo && (
        <Button small kind="danger" icon={IoArrowUndoOutline} onClick={onUndo}>
          Undo {name}
        </Button>
      )}
    </EditSheet>
  );
}
