import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import { deskRoutes } from '@floodlit/league/desk';
import { isGoal, WHISTLES, type Match, type MatchEvent, type Whistle } from '@floodlit/league/matches';
import { pick } from 'es-toolkit';
import { ConfirmSheet, SaveNotice, Sheet, toast } from '@/shared/ui';
import { save, useChecking, useClubs, useSides } from '@/state';
import { PlayerTiles } from '../recording/PlayerTiles';
import { signingWarning } from './signing';

export interface EventSheetProps {
  match: Match;
  event: MatchEvent;
  onClose: () => void;
}

export const paramsOf = ({ matchId, id }: MatchEvent) => ({ id: matchId, eventId: id });

export function useEventLabel({ type, clubId, minute, playerName }: MatchEvent) {
  const what = `${INCIDENT_NAMES[type]} for ${useClubs().clubOf(clubId).name}, ${minute}'`;
  return playerName ? `${what} · ${playerName}` : what;
}

/** Names a goal's scorer, or its assist once it has a scorer. */
export function NameSheet({ match, event, onClose }: EventSheetProps) {
  const checking = useChecking();
  const { run, busy, failure } = useAction(async (id: string) => {
    await save(
      deskRoutes.correctEvent,
      {
        params: paramsOf(event),
        body: {
          ...(event.playerId ? { assistId: id } : { playerId: id }),
          seen: pick(event, ['type', 'clubId', 'playerId', 'assistId']),
        },
      },
      'The correction',
    );
    onClose();
    toast(event.playerId ? 'Assist added' : 'Scorer added');
  });
  return (
    <Sheet
      title={event.playerId ? 'Who assisted?' : 'Who scored?'}
      detail={useEventLabel(event)}
      footer={(failure ?? checking) && <SaveNotice busy={busy} failure={failure} />}
      onClose={onClose}
    >
      <fieldset disabled={busy} className="grid min-w-0 gap-4 disabled:opacity-50">
        <PlayerTiles match={match} event={event} onPick={run} />
      </fieldset>
    </Sheet>
  );
}

export function DeleteEventSheet({ match, event, onClose }: EventSheetProps) {
  const name = INCIDENT_NAMES[event.type];
  return (
    <ConfirmSheet
      title={`Delete this ${name.toLowerCase()}?`}
      detail={useEventLabel(event)}
      action="Delete"
      done={`${name} deleted`}
      onConfirm={() =>
        save(deskRoutes.deleteEvent, { params: paramsOf(event) }, `Deleting the ${name.toLowerCase()}`)
      }
      onClose={onClose}
    >
      It comes off the {isGoal(event) && 'score and the '}timeline on every member’s phone.{' '}
      {isGoal(event) && signingWarning(match)}
    </ConfirmSheet>
  );
}

const UNDONE: Record<Whistle, string> = {
  kickoff: 'The match goes back to not started, and its lineups unlock.',
  halftime: 'The clock runs on as if it had never stopped.',
  resume: 'The match goes back to half-time.',
  fulltime: 'The match goes back into play, and any signature is cleared.',
};

export function UndoWhistleSheet({
  match,
  whistle,
  onClose,
}: {
  match: Match;
  whistle: Whistle;
  onClose: () => void;
}) {
  const { label } = WHISTLES[whistle];
  return (
    <ConfirmSheet
      title={`Undo ${label.toLowerCase()}?`}
      detail={useSides(match).title}
      action="Undo"
      done={`${label} undone`}
      onConfirm={() =>
        save(deskRoutes.undoWhistle, { params: { id: match.id, whistle } }, `Undoing ${label.toLowerCase()}`)
      }
      onClose={onClose}
    >
      {UNDONE[whistle]}
    </ConfirmSheet>
  );
}
