import { deskRoutes, Move } from '@floodlit/league/desk';
import { Arena, type Match } from '@floodlit/league/matches';
import {
  ChoiceField,
  FormSheet,
  LinkField,
  NumberField,
  TimeField,
  typedNumber,
  useLeagueTime,
} from '@/shared/forms';
import { ConfirmSheet } from '@/shared/ui';
import { save, useSides } from '@/state';

interface Props {
  match: Match;
  onClose: () => void;
}

const ARENAS = Object.fromEntries(Arena.options.map((arena) => [arena, `Arena ${arena}`]));

export function MoveSheet({ match, onClose }: Props) {
  const { toText, toInstant } = useLeagueTime();
  return (
    <FormSheet
      title="Move this match"
      detail={useSides(match).title}
      action="Move"
      done="Match moved"
      schema={Move}
      initial={{
        scheduledKickoff: toText(match.scheduledKickoff),
        arena: match.arena,
        week: String(match.week),
      }}
      read={({ scheduledKickoff, arena, week }) => ({
        scheduledKickoff: toInstant(scheduledKickoff, match.scheduledKickoff),
        arena,
        week: typedNumber(week),
      })}
      onSubmit={(body) => save(deskRoutes.move, { params: { id: match.id }, body })}
      onClose={onClose}
    >
      <TimeField name="scheduledKickoff" label="Kick-off" />
      <ChoiceField name="arena" label="Arena" options={ARENAS} />
      <NumberField
        name="week"
        label="Week"
        hint="Importing the fixtures again leaves a moved match where it is."
      />
    </FormSheet>
  );
}

export function StreamSheet({ match, onClose }: Props) {
  return (
    <FormSheet
      title="Stream link"
      detail={useSides(match).title}
      action="Save"
      done="Stream link saved"
      schema={deskRoutes.setStream.body}
      initial={{ streamUrl: match.streamUrl ?? '' }}
      read={({ streamUrl }) => ({ streamUrl: streamUrl.trim() || null })}
      onSubmit={(body) => save(deskRoutes.setStream, { params: { id: match.id }, body })}
      onClose={onClose}
    >
      <LinkField
        name="streamUrl"
        label="Link"
        hint="Members get a Watch stream button. Leave it empty to take that away."
      />
    </FormSheet>
  );
}

export function WithdrawAwardSheet({ match, onClose }: Props) {
  return (
    <ConfirmSheet
      title="Take back this award?"
      detail={useSides(match).title}
      action="Take back"
      done="Award taken back"
      onConfirm={() => save(deskRoutes.withdrawAward, { params: { id: match.id } })}
      onClose={onClose}
    >
      The result leaves the table.{' '}
      {match.actualKickoff
        ? 'The score goes back to the goals recorded, for both captains to sign.'
        : 'The match goes back to not started.'}
    </ConfirmSheet>
  );
}
