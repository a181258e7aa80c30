import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import { patchOfEntry } from '@floodlit/league/desk';
import { isGoal, WHISTLES, type Match, type MatchEvent, type Whistle } from '@floodlit/league/matches';
import { pick } from 'es-toolkit';
import { ConfirmSheet, Callout, Sheet, toast } from '@/shared/ui';
import { asShown, feed, queueEntry, useClubs, useSides } from '@/state';
import { PlayerTiles } from '../recording/PlayerTiles';
import { signingWarning } from './signing';

export interface EventSheetProps {
  match: Match;
  event: MatchEvent;
  onClose: () => void;
}

export function useEventLabel({ type, clubId, minute, playerName }: MatchEvent) {
  const what = `${INCIDENT_NAMES[type]} for ${useClubs().clubOf(clubId).name}, ${minute}'`;
  return playerName ? `${what} · ${playerName}` : what;
}

/** Names a goal's scorer, or its assist once it has a scorer. */
export function NameSheet({ match, event, onClose }: EventSheetProps) {
  const label = useEventLabel(event);
  const { run, failure } = useAction(async (id: string) => {
    await queueEntry(
      match,
      {
        action: 'correctEvent',
        eventId: event.id,
        ...(event.playerId ? { assistId: id } : { playerId: id }),
        seen: pick(event, ['type', 'clubId', 'playerId', 'assistId']),
      },
      `${event.playerId ? 'Assist' : 'Scorer'}: ${label}`,
    );
    onClose();
    toast(event.playerId ? 'Assist added' : 'Scorer added');
  });
  return (
    <Sheet
      title={event.playerId ? 'Who assisted?' : 'Who scored?'}
      detail={label}
      footer={failure && <Callout>{failure}</Callout>}
      onClose={onClose}
    >
      <PlayerTiles match={match} event={event} onPick={run} />
    </Sheet>
  );
}

export function DeleteEventSheet({ match, event, onClose }: EventSheetProps) {
  const name = INCIDENT_NAMES[event.type];
  const label = useEventLabel(event);
  const entry = { action: 'deleteEvent', eventId: event.id } as const;
  const isRuledOut = patchOfEntry(asShown(match), entry, { now: feed.clock.now() })?.ruledOut;
  return (
    <ConfirmSheet
      title={`Delete this ${name.toLowerCase()}?`}
      detail={label}
      action="Delete"
      done={`${name} deleted`}
      onConfirm={() => queueEntry(match, entry, `Deletion: ${label}`)}
      onClose={onClose}
    >
      {isRuledOut
        ? 'It comes off the score, and stays on the timeline as “Goal ruled out”.'
        : `It comes off the ${isGoal(event) ? 'score and the ' : ''}timeline on every member’s phone.`}{' '}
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
  const { title } = useSides(match);
  return (
    <ConfirmSheet
      title={`Undo ${label.toLowerCase()}?`}
      detail={title}
      action="Undo"
      done={`${label} undone`}
      onConfirm={() =>
        queueEntry(match, { action: 'undoWhistle', whistle }, `Undoing ${label.toLowerCase()} in ${title}`)
      }
      onClose={onClose}
    >
      {UNDONE[whistle]}
    </ConfirmSheet>
  );
}
