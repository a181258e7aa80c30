import type { Match } from '@floodlit/league/matches';
import { IoArrowUndoOutline, IoCalendarOutline, IoRibbonOutline, IoVideocamOutline } from 'react-icons/io5';
import { dayAndTime } from '@/shared/football';
import { IconDisc, MenuRow, Section, useSheets } from '@/shared/ui';
import { useSeason, useSides, useTimeZone } from '@/state';
import { HistoryRow, HistorySheet } from '@/features/history';
import { MoveSheet, StreamSheet, WithdrawAwardSheet } from './arrangementSheets';
import { AwardSheet } from './AwardSheet';

export function Arrangements({ match }: { match: Match }) {
  const timeZone = useTimeZone();
  const { state } = useSeason();
  const { title } = useSides(match);
  const { sheet, open } = useSheets();
  const isCurrent = state === 'current';
  const canMove = state !== 'closed' && match.status === 'scheduled' && match.calledOff?.kind !== 'cancelled';
  return (
    <Section title={state === 'closed' ? 'Record' : 'Manage'}>
      <ul className="rows">
        {isCurrent && (
          <MenuRow
            lead={<IconDisc icon={IoVideocamOutline} />}
            title="Stream link"
            detail={<span className="block truncate">{match.streamUrl ?? 'Not being broadcast'}</span>}
            onClick={() => open(StreamSheet, { match })}
          />
        )}
        {canMove && (
          <MenuRow
            lead={<IconDisc icon={IoCalendarOutline} tone="cyan" />}
            title="Move this match"
            detail={
              match.calledOff
                ? 'A date puts it back on'
                : `${dayAndTime(match.scheduledKickoff, timeZone)} · Arena ${match.arena}`
            }
            onClick={() => open(MoveSheet, { match })}
          />
        )}
        {isCurrent && (
          <MenuRow
            lead={<IconDisc icon={IoRibbonOutline} tone="yellow" />}
            title={match.awardReason ? 'Change the award' : 'Award a score'}
            detail={match.awardReason ?? 'For a walkover or a dispute'}
            onClick={() => open(AwardSheet, { match })}
          />
        )}
        {match.awardReason &&
          (isCurrent ? (
            <MenuRow
              lead={<IconDisc icon={IoArrowUndoOutline} tone="redText" />}
              title="Take back the award"
              onClick={() => open(WithdrawAwardSheet, { match })}
            />
          ) : (
            <MenuRow
              lead={<IconDisc icon={IoRibbonOutline} tone="yellow" />}
              title="Awarded"
              detail={match.awardReason}
            />
          ))}
        <HistoryRow
          onClick={() =>
            open(HistorySheet, { subjectId: match.id, subjectName: 'this match', detail: title })
          }
        />
      </ul>
      {sheet}
    </Section>
  );
}
