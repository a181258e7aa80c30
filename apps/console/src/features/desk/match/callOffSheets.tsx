import { dayAndTime } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import { isAbandoned, type Match } from '@floodlit/league/matches';
import { EditSheet } from '@/shared/forms';
import { ConfirmSheet } from '@/shared/ui';
import { fetchMatch, save, useArenaName, useSides, useTimeZone } from '@/state';
import { ReasonField } from './ReasonField';

interface Props {
  match: Match;
  onClose: () => void;
}

const CALL_OFFS = {
  postponed: {
    sheet: { title: 'Postpone this match', action: 'Postpone', done: 'Match postponed' },
    effect: 'It waits in the Inbox until you give it a date.',
  },
  cancelled: {
    sheet: { title: 'Cancel this match', action: 'Cancel the match', done: 'Match cancelled', danger: true },
    effect: 'It won’t be played, and neither club gets a point. You can put it back on.',
  },
};

export function CallOffSheet({ match, kind, onClose }: Props & { kind: keyof typeof CALL_OFFS }) {
  const { sheet, effect } = CALL_OFFS[kind];
  return (
    <EditSheet
      {...sheet}
      detail={useSides(match).title}
      schema={deskRoutes.callOff.body}
      record={match}
      watched={['status', 'scheduledKickoff', 'calledOff']}
      reload={() => fetchMatch(match.id)}
      toValues={() => ({ reason: '' })}
      read={({ reason }) => ({ kind, reason })}
      onSubmit={(body) =>
        save(deskRoutes.callOff, { params: { id: match.id }, body }, 'Calling off the match')
      }
      onClose={onClose}
    >
      <p className="text-secondary">{effect}</p>
      <ReasonField />
    </EditSheet>
  );
}

export function ReinstateSheet({ match, onClose }: Props) {
  const arenaName = useArenaName();
  const slot = `${dayAndTime(match.scheduledKickoff, useTimeZone())}, in ${arenaName(match.arena)}`;
  return (
    <ConfirmSheet
      kind="primary"
      title="Put this match back on?"
      detail={useSides(match).title}
      action="Put back on"
      done="Match is back on"
      onConfirm={() => save(deskRoutes.reinstate, { params: { id: match.id } }, 'Putting the match back on')}
      onClose={onClose}
    >
      {isAbandoned(match)
        ? 'It is in play again, and its replay is deleted.'
        : `It takes its old slot again: ${slot}.`}
    </ConfirmSheet>
  );
}
