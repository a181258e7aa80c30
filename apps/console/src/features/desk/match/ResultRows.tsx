import { isAbandoned, isProvisional, scoreText, type Match } from '@floodlit/league/matches';
import { IoArrowUndoOutline, IoCheckmarkDoneOutline, IoRibbonOutline, IoWalkOutline } from 'react-icons/io5';
import { IconDisc, MenuRow, type OpenSheet } from '@/shared/ui';
import { AwardSheet } from './AwardSheet';
import { AcceptScoreSheet, TakeBackSheet, WalkoverSheet } from './resultSheets';

/** The rows by which the admin decides a result in the captains' place. */
export function ResultRows({ match, open }: { match: Match; open: OpenSheet }) {
  const takeBack = match.awardReason ? 'Take back the award' : 'Take back the result';
  return (
    <>
      {(isProvisional(match) || isAbandoned(match)) && (
        <MenuRow
          lead={<IconDisc icon={IoCheckmarkDoneOutline} tone="green" />}
          title="Accept the recorded score"
          detail={`Signs ${scoreText(match)} for both captains`}
          onClick={() => open(AcceptScoreSheet, { match })}
        />
      )}
      {match.status === 'scheduled' && (
        <MenuRow
          lead={<IconDisc icon={IoWalkOutline} tone="yellow" />}
          title="Walkover"
          detail="3–0 to the club that turned up"
          onClick={() => open(WalkoverSheet, { match })}
        />
      )}
      <MenuRow
        lead={<IconDisc icon={IoRibbonOutline} tone="yellow" />}
        title={match.awardReason ? 'Change the award' : 'Award a score'}
        detail="Any score, with a reason"
        onClick={() => open(AwardSheet, { match })}
      />
      {(match.awardReason !== null || match.accepted) && (
        <MenuRow
          lead={<IconDisc icon={IoArrowUndoOutline} tone="redText" />}
          title={takeBack}
          onClick={() => open(TakeBackSheet, { match, title: takeBack })}
        />
      )}
    </>
  );
}
