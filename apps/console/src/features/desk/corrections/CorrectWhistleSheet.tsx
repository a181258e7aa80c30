import { deskRoutes } from '@floodlit/league/desk';
import { blownWhistles, WHISTLES, type Match, type Whistle } from '@floodlit/league/matches';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { EditSheet, TimeField, useLeagueTime } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { fetchMatch, save, useSides } from '@/state';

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
  const name = label.toLowerCase();
  const canUndo = match.status !== 'signed' && blownWhistles(match).at(-1)?.whistle === whistle;
  return (
    <EditSheet
      title={`Correct ${name}`}
      detail={useSides(match).title}
      action="Save"
      done="Time corrected"
      schema={deskRoutes.correctWhistle.body}
      record={match}
      watched={[field]}
      reload={() => fetchMatch(match.id)}
      toValues={(stored) => ({ at: toText(stored[field] ?? at) })}
      read={(typed, stored) => ({ at: toInstant(typed.at, stored[field] ?? at) })}
      onSubmit={(body) =>
        save(deskRoutes.correctWhistle, { params: { id: match.id, whistle }, body }, 'The whistle’s time')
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
