import { deskRoutes, Move } from '@floodlit/league/desk';
import { type Match } from '@floodlit/league/matches';
import {
  ArenaField,
  EditSheet,
  LinkField,
  NumberField,
  TimeField,
  typedNumber,
  useLeagueTime,
} from '@/shared/forms';
import { fetchMatch, save, useSides } from '@/state';

interface Props {
  match: Match;
  onClose: () => void;
}

export function MoveSheet({ match, onClose }: Props) {
  const { toText, toInstant } = useLeagueTime();
  return (
    <EditSheet
      title={match.calledOff ? 'Give it a date' : 'Move this match'}
      detail={useSides(match).title}
      action={match.calledOff ? 'Put back on' : 'Move'}
      done={match.calledOff ? 'Match is back on' : 'Match moved'}
      schema={Move}
      record={match}
      watched={['scheduledKickoff', 'arena', 'week', 'calledOff']}
      reload={() => fetchMatch(match.id)}
      toValues={({ scheduledKickoff, arena, week }) => ({
        scheduledKickoff: toText(scheduledKickoff),
        arena,
        week: String(week),
      })}
      read={({ scheduledKickoff, arena, week }, stored) => ({
        scheduledKickoff: toInstant(scheduledKickoff, stored.scheduledKickoff),
        arena,
        week: typedNumber(week),
      })}
      onSubmit={(body) => save(deskRoutes.move, { params: { id: match.id }, body }, 'Moving the match')}
      onClose={onClose}
    >
      <TimeField name="scheduledKickoff" label="Kick-off" />
      <ArenaField />
      <NumberField
        name="week"
        label="Week"
        hint="Importing the fixtures again leaves a moved match where it is."
      />
    </EditSheet>
  );
}

export function StreamSheet({ match, onClose }: Props) {
  return (
    <EditSheet
      title="Stream link"
      detail={useSides(match).title}
      action="Save"
      done="Stream link saved"
      schema={deskRoutes.setStream.body}
      record={match}
      watched={['streamUrl']}
      reload={() => fetchMatch(match.id)}
      toValues={({ streamUrl }) => ({ streamUrl: streamUrl ?? '' })}
      read={({ streamUrl }) => ({ streamUrl: streamUrl.trim() || null })}
      onSubmit={(body) => save(deskRoutes.setStream, { params: { id: match.id }, body }, 'The stream link')}
      onClose={onClose}
    >
      <LinkField
        name="streamUrl"
        label="Link"
        hint="Members get a Watch stream button. Leave it empty to take that away."
      />
    </EditSheet>
  );
}
