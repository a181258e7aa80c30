import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { timeLabel } from '@floodlit/league/calendar';
import { blownWhistles, isGoal, scoreText, WHISTLES, type Snapshot } from '@floodlit/league/matches';
import { eventRowsOf } from '@floodlit/league/timeline';
import { IncidentIcon } from '@/shared/football';
import { IconDisc, MenuRow, Pill, Section, useSheets } from '@/shared/ui';
import { useSeason, useSides, useTimeZone } from '@/state';
import { CorrectEventSheet } from '../corrections/CorrectEventSheet';
import { CorrectWhistleSheet } from '../corrections/CorrectWhistleSheet';
import { DeleteEventSheet, UndoWhistleSheet } from '../corrections/quickSheets';
import { WHISTLE_LOOKS } from '../recording/WhistleSheet';

/** What has been recorded, newest first. Each row opens its correction, until the season closes. */
export function Timeline({ match }: { match: Snapshot }) {
  const sides = useSides(match);
  const timeZone = useTimeZone();
  const { sheet, open } = useSheets();
  const isClosed = useSeason().state === 'closed';
  if (!match.actualKickoff) return null;

  return (
    <>
      <Section
        title="Goals and cards"
        detail={!isClosed && match.events.length > 0 && 'Tap one to correct it'}
      >
        <ul className="rows">
          {match.events.length === 0 && <li className="row text-sm text-secondary">None recorded.</li>}
          {eventRowsOf(match)
            .reverse()
            .map(({ id, event, incident, side, score }) => (
              <MenuRow
                key={id}
                lead={
                  <span className="grid min-w-9 justify-items-center gap-0.5 text-xs font-bold tabular-nums">
                    <IncidentIcon incident={incident} size={20} />
                    {`${event.minute}'`}
                  </span>
                }
                title={event.playerName ?? <span className="text-yellow">Scorer to be confirmed</span>}
                detail={
                  <>
                    {INCIDENT_NAMES[incident]} for {sides[side].shortName}
                    {event.assistName && <span className="block truncate">Assist: {event.assistName}</span>}
                  </>
                }
                trail={isGoal(event) && <Pill>{scoreText(score)}</Pill>}
                onClick={
                  isClosed
                    ? undefined
                    : () =>
                        open(CorrectEventSheet, {
                          match,
                          event,
                          onDelete: () => open(DeleteEventSheet, { match, event }),
                        })
                }
              />
            ))}
        </ul>
      </Section>
      <Section title="Whistles">
        <ul className="rows">
          {blownWhistles(match)
            .reverse()
            .map(({ whistle, at }) => (
              <MenuRow
                key={whistle}
                lead={<IconDisc icon={WHISTLE_LOOKS[whistle].icon} tone="secondary" size={18} />}
                title={WHISTLES[whistle].label}
                trail={<span className="tabular-nums text-secondary">{timeLabel(at, timeZone)}</span>}
                onClick={
                  isClosed
                    ? undefined
                    : () =>
                        open(CorrectWhistleSheet, {
                          match,
                          whistle,
                          at,
                          onUndo: () => open(UndoWhistleSheet, { match, whistle }),
                        })
                }
              />
            ))}
        </ul>
      </Section>
      {sheet}
    </>
  );
}
