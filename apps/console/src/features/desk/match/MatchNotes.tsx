import { MATCH_STATES } from '@floodlit/client/wording';
import { dayAndTime } from '@floodlit/league/calendar';
import { kickoffOf, type Match } from '@floodlit/league/matches';
import { IoInformationCircleOutline, IoRepeatOutline, IoRibbonOutline } from 'react-icons/io5';
import { IconDisc, MenuRow } from '@/shared/ui';
import { useSeasonMatches, useTimeZone } from '@/state';

function LinkedMatch({ id, title }: { id: string; title: string }) {
  const match = useSeasonMatches().data?.find((listed) => listed.id === id);
  const timeZone = useTimeZone();
  const hasNoDate = match?.calledOff?.kind === 'postponed';
  return (
    <MenuRow
      href={`/matches/${id}`}
      lead={<IconDisc icon={IoRepeatOutline} tone="cyan" />}
      title={title}
      detail={hasNoDate ? 'Needs a date' : match && dayAndTime(kickoffOf(match), timeZone)}
    />
  );
}

/** Why a match was called off or decided by the admin, and the way between an abandoned match and its replay. */
export function MatchNotes({ match }: { match: Match }) {
  const { calledOff, awardReason, goalsStand, resultNote, replayId, replayOfId } = match;
  const note = <IconDisc icon={IoInformationCircleOutline} tone="link" />;
  return (
    <ul className="rows empty:hidden">
      {calledOff && (
        <MenuRow lead={note} title={MATCH_STATES[calledOff.kind].label} detail={calledOff.reason} />
      )}
      {awardReason && (
        <MenuRow
          lead={<IconDisc icon={IoRibbonOutline} tone="yellow" />}
          title={goalsStand ? 'Awarded' : 'Awarded, and the goals don’t stand'}
          detail={awardReason}
        />
      )}
      {resultNote && <MenuRow lead={note} title="Accepted by the admin" detail={resultNote} />}
      {replayId && <LinkedMatch id={replayId} title="The replay" />}
      {replayOfId && <LinkedMatch id={replayOfId} title="The abandoned match" />}
    </ul>
  );
}
