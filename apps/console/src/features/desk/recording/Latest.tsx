import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { timeLabel } from '@floodlit/league/calendar';
import { blownWhistles, currentStoppage, WHISTLES, type Snapshot } from '@floodlit/league/matches';
import { eventRowsOf } from '@floodlit/league/timeline';
import { IncidentIcon } from '@/shared/football';
import { Button, type OpenSheet } from '@/shared/ui';
import { useTimeZone } from '@/state';
import { DeleteEventSheet, NameSheet, UndoWhistleSheet } from '../corrections/quickSheets';
import { DeleteStoppageSheet } from '../corrections/stoppageCorrections';

/** The last thing recorded, to be completed or undone while it is fresh. */
export function Latest({ match, open }: { match: Snapshot; open: OpenSheet }) {
  const timeZone = useTimeZone();
  const blown = blownWhistles(match).at(-1);
  if (!blown || match.status === 'signed' || match.calledOff) return null;
  const stoppage = currentStoppage(match);

  const row = eventRowsOf(match)
    .sort((a, b) => Date.parse(a.event.recordedAt) - Date.parse(b.event.recordedAt))
    .findLast(({ event }) => Date.parse(event.recordedAt) > Date.parse(stoppage?.stoppedAt ?? blown.at));
  if (!row && stoppage) {
    return (
      <>
        <p className="flex-1 truncate text-yellow">Play stopped: {stoppage.reason}</p>
        <Button kind="link" onClick={() => open(DeleteStoppageSheet, { match, stoppage })}>
          Undo
        </Button>
      </>
    );
  }
  if (!row) {
    return (
      <>
        <p className="flex-1 text-secondary">
          {WHISTLES[blown.whistle].label} at {timeLabel(blown.at, timeZone)}
        </p>
        <Button kind="link" onClick={() => open(UndoWhistleSheet, { match, whistle: blown.whistle })}>
          Undo
        </Button>
      </>
    );
  }

  const { event, incident } = row;
  const lacksName = !event.playerId || (event.type === 'goal' && !event.assistId);
  return (
    <>
      <IncidentIcon incident={incident} size={18} />
      <p className="-ml-1 flex-1 truncate">{`${event.minute}' ${event.playerDistinctName ?? event.playerName ?? INCIDENT_NAMES[incident]}`}</p>
      {lacksName && (
        <Button kind="link" onClick={() => open(NameSheet, { match, event })}>
          {event.playerId ? 'Add assist' : 'Add scorer'}
        </Button>
      )}
      <Button kind="link" onClick={() => open(DeleteEventSheet, { match, event })}>
        Undo
      </Button>
    </>
  );
}
