import type { Match } from '@floodlit/league/matches';
import { IoArrowUndoOutline, IoCalendarOutline, IoRibbonOutline, IoVideocamOutline } from 'react-icons/io5';
import { dayAndTime } from '@/shared/football';
import { IconDisc, MenuRow, Section, useSheets } from '@/shared/ui';
import { useTimeZone } from '@/state';
import { MoveSheet, StreamSheet, WithdrawAwardSheet } from './arrangementSheets';
import { AwardSheet } from './AwardSheet';

export function Arrangements({ match }: { match: Match }) {
  const timeZone = useTimeZone();
  const { sheet, open } = useSheets();
  return (
    <Section title="Manage">
      <ul className="rows">
        <MenuRow
          lead={<IconDisc icon={IoVideocamOutline} />}
          title="Stream link"
          detail={<span className="block truncate">{match.streamUrl ?? 'Not being broadcast'}</span>}
          onClick={() => open(StreamSheet, { match })}
        />
        {match.status === 'scheduled' && (
          <MenuRow
            lead={<IconDisc icon={IoCalendarOutline} tone="cyan" />}
            title="Move this match"
            detail={`${dayAndTime(match.scheduledKickoff, timeZone)} · Arena ${match.arena}`}
            onClick={() => open(MoveSheet, { match })}
          />
        )}
        <MenuRow
          lead={<IconDisc icon={IoRibbonOutline} tone="yellow" />}
          title={match.awardReason ? 'Change the award' : 'Award a score'}
          detail={match.awardReason ?? 'For a walkover or a dispute'}
          onClick={() => open(AwardSheet, { match })}
        />
        {match.awardReason && (
          <MenuRow
            lead={<IconDisc icon={IoArrowUndoOutline} tone="redText" />}
            title="Take back the award"
            onClick={() => open(WithdrawAwardSheet, { match })}
          />
        )}
      </ul>
      {sheet}
    </Section>
  );
}
