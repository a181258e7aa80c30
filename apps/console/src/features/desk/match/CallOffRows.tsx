import { dayAndTime } from '@floodlit/league/calendar';
import { isAbandoned, isOutstanding, isToBePlayed, type Match } from '@floodlit/league/matches';
import { IoArrowUndoOutline, IoCalendarOutline, IoCloseCircleOutline, IoRainyOutline } from 'react-icons/io5';
import { IconDisc, MenuRow, type OpenSheet } from '@/shared/ui';
import { useArenaName, useTimeZone } from '@/state';
import { MoveSheet } from './arrangementSheets';
import { CallOffSheet, ReinstateSheet } from './callOffSheets';

/** The rows that change when, or whether, a match is played. */
export function CallOffRows({ match, open }: { match: Match; open: OpenSheet }) {
  const arenaName = useArenaName();
  const slot = `${dayAndTime(match.scheduledKickoff, useTimeZone())} · ${arenaName(match.arena)}`;
  // A replay has no slot of its own to go back to: its stored one is the abandoned match's.
  const canReinstate = match.calledOff && !(isOutstanding(match) && match.replayOfId);
  return (
    <>
      {isOutstanding(match) && (
        <MenuRow
          lead={<IconDisc icon={IoCalendarOutline} tone="cyan" />}
          title={match.calledOff ? 'Give it a date' : 'Move this match'}
          detail={match.calledOff ? 'That puts it back on' : slot}
          onClick={() => open(MoveSheet, { match })}
        />
      )}
      {canReinstate && (
        <MenuRow
          lead={<IconDisc icon={IoArrowUndoOutline} tone="green" />}
          title="Put back on"
          detail={isAbandoned(match) ? 'If it was abandoned by mistake' : slot}
          onClick={() => open(ReinstateSheet, { match })}
        />
      )}
      {isToBePlayed(match) && (
        <MenuRow
          lead={<IconDisc icon={IoRainyOutline} tone="link" />}
          title="Postpone"
          detail="With no new date yet"
          onClick={() => open(CallOffSheet, { match, kind: 'postponed' })}
        />
      )}
      {isOutstanding(match) && (
        <MenuRow
          lead={<IconDisc icon={IoCloseCircleOutline} tone="redText" />}
          title="Cancel this match"
          detail="It won’t be played"
          onClick={() => open(CallOffSheet, { match, kind: 'cancelled' })}
        />
      )}
    </>
  );
}
