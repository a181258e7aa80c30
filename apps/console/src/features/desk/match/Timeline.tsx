import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { timeLabel } from '@floodlit/league/calendar';
import {
  blownWhistles,
  isGoal,
  minuteAt,
  scoreText,
  WHISTLES,
  type Snapshot,
  type Stoppage,
  type Whistle,
} from '@floodlit/league/matches';
import { fullTimelineOf, type Incident, type TimelineRow } from '@floodlit/league/timeline';
import { IoCloseCircleOutline, IoHandLeft } from 'react-icons/io5';
import { IncidentIcon, useScorerProblem } from '@/shared/football';
import { IconDisc, MenuRow, Pill, Section, useSheets, type OpenSheet } from '@/shared/ui';
import { useSeason, useSides, useTimeZone } from '@/state';
import { CorrectEventSheet } from '../corrections/CorrectEventSheet';
import { CorrectWhistleSheet } from '../corrections/CorrectWhistleSheet';
import { DeleteEventSheet, UndoWhistleSheet } from '../corrections/quickSheets';
import { CorrectRestartSheet, DeleteStoppageSheet } from '../corrections/stoppageCorrections';
import { WHISTLE_LOOKS } from '../recording/WhistleSheet';

interface Props {
  match: Snapshot;
  /** Without it, rows are only to be read. */
  open?: OpenSheet;
}

const Moment = ({ minute, incident }: { minute: number; incident?: Incident }) => (
  <span className="grid min-w-9 justify-items-center gap-0.5 text-xs font-bold tabular-nums">
    {incident ? (
      <IncidentIcon incident={incident} size={20} />
    ) : (
      <IoCloseCircleOutline aria-hidden size={20} className="text-secondary" />
    )}
    {`${minute}'`}
  </span>
);

function EventRow({ match, row, open }: Props & { row: TimelineRow }) {
  const sides = useSides(match);
  if (row.kind === 'whistle' && row.id === 'halftime') {
    return (
      <li className="bg-raised/50 py-1.5 text-center text-xs font-semibold text-secondary">
        Half-time {scoreText(row.score)}
      </li>
    );
  }
  if (row.kind === 'ruledOut') {
    const { minute, playerName } = row.event;
    return (
      <MenuRow
        lead={<Moment minute={minute} />}
        title={<span className="text-secondary">Goal ruled out</span>}
        detail={`${playerName ? `${playerName}, for` : 'For'} ${sides[row.side].shortName}`}
      />
    );
  }
  if (row.kind !== 'event') return null;

  const { event, incident, side, score } = row;
  const onDelete = () => open?.(DeleteEventSheet, { match, event });
  return (
    <MenuRow
      lead={<Moment minute={event.minute} incident={incident} />}
      title={
        event.playerDistinctName ??
        event.playerName ?? <span className="text-yellow">Scorer to be confirmed</span>
      }
      detail={
        <>
          {INCIDENT_NAMES[incident]} for {sides[side].shortName}
          {event.assistName && (
            <span className="block truncate">Assist: {event.assistDistinctName ?? event.assistName}</span>
          )}
        </>
      }
      trail={isGoal(event) && <Pill>{scoreText(score)}</Pill>}
      onClick={open && (() => open(CorrectEventSheet, { match, event, onDelete }))}
    />
  );
}

const Time = ({ at }: { at: string }) => (
  <span className="shrink-0 tabular-nums text-secondary">{timeLabel(at, useTimeZone())}</span>
);

function WhistleRow({ match, whistle, at, open }: Props & { whistle: Whistle; at: string }) {
  const onUndo = () => open?.(UndoWhistleSheet, { match, whistle });
  return (
    <MenuRow
      lead={<IconDisc icon={WHISTLE_LOOKS[whistle].icon} tone="secondary" size={18} />}
      title={WHISTLES[whistle].label}
      trail={<Time at={at} />}
      onClick={open && (() => open(CorrectWhistleSheet, { match, whistle, at, onUndo }))}
    />
  );
}

function StoppageRow({ match, stoppage, open }: Props & { stoppage: Stoppage }) {
  const timeZone = useTimeZone();
  const { reason, stoppedAt, resumedAt: at } = stoppage;
  const onDelete = () => open?.(DeleteStoppageSheet, { match, stoppage });
  return (
    <MenuRow
      lead={<IconDisc icon={IoHandLeft} tone="yellow" size={18} />}
      title={`Stopped at ${minuteAt(match, stoppedAt)}'`}
      detail={at ? `${reason} · until ${timeLabel(at, timeZone)}` : reason}
      trail={<Time at={stoppedAt} />}
      onClick={open && (at ? () => open(CorrectRestartSheet, { match, stoppage, at, onDelete }) : onDelete)}
    />
  );
}

/** What has been recorded, newest first. Each row opens its correction, for whoever may make one. */
export function Timeline({ match }: { match: Snapshot }) {
  const sheets = useSheets();
  const isClosed = useSeason().state === 'closed';
  const open = useScorerProblem(match) || isClosed ? undefined : sheets.open;
  if (!match.actualKickoff) return null;

  const clockChanges = [
    ...blownWhistles(match),
    ...match.stoppages.map((stoppage) => ({ stoppage, at: stoppage.stoppedAt })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return (
    <>
      <Section title="Goals and cards" detail={open && match.events.length > 0 && 'Tap one to correct it'}>
        <ul className="rows">
          {match.events.length + match.ruledOut.length === 0 ? (
            <li className="row text-sm text-secondary">None recorded.</li>
          ) : (
            fullTimelineOf(match)
              .reverse()
              .map((row) => <EventRow key={row.id} match={match} row={row} open={open} />)
          )}
        </ul>
      </Section>
      <Section title="Whistles">
        <ul className="rows">
          {clockChanges
            .reverse()
            .map((change) =>
              'whistle' in change ? (
                <WhistleRow key={change.whistle} match={match} {...change} open={open} />
              ) : (
                <StoppageRow key={change.stoppage.id} match={match} stoppage={change.stoppage} open={open} />
              ),
            )}
        </ul>
      </Section>
      {sheets.sheet}
    </>
  );
}
