import { deskRoutes } from '@floodlit/league/desk';
import { blownWhistles, WHISTLES, type Match, type Whistle } from '@floodlit/league/matches';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { FormSheet, TimeField, useLeagueTime } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { save, useSides } from '@/state';

interface Props {
  match: Match;
  whistle: Whistle;
  at: string;
  onUndo: () => void;
  onClose: () => void;
}

export function CorrectWhistleSheet({ match, whistle, at, onUndo, onClose }: Props) {
  const { toText, toInstant } = useLeagueTime();
  const name = WHISTLES[whistle].label.toLowerCase();
  const canUndo = match.status !== 'signed' && blownWhistles(match).at(-1)?.whistle === whistle;
  return (
    <FormSheet
      title={`Correct ${name}`}
      detail={useSides(match).title}
      action="Save"
      done="Time corrected"
      schema={deskRoutes.correctWhistle.body}
      initial={{ at: toText(at) }}
      read={(typed) => ({ at: toInstant(typed.at, at) })}
      onSubmit={(body) => save(deskRoutes.correctWhistle, { params: { id: match.id, whistle }, body })}
      onClose={onClose}
    >
      <TimeField name="at" label="When the whistle went" />
      {canUndo && (
        <Button small kind="danger" icon={IoArrowUndoOutline} onClick={onUndo}>
          Undo {name}
        </Button>
      )}
    </FormSheet>
  );
}
