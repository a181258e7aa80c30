import type { MatchState } from '@floodlit/client/wording';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { isOver, resultDateOf, type Match } from '@floodlit/league/matches';
import { memo } from 'react';
import { View } from 'react-native';
import {
  Crest,
  FixtureRow,
  isOff,
  lookOfState,
  showsClock,
  StatePill,
  useMatchLink,
  useMatchState,
  useOpponents,
} from '@/shared/football';
import { ResultPill } from '@/shared/football/ResultPill';
import { Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useArenaName, useLeague, useNewest } from '@/state';

function TimeOrResult({ match, clubId, state }: { match: Match; clubId: string; state: MatchState }) {
  const arenaName = useArenaName();
  const { timeZone } = useLeague();
  if (isOff(state) || state === 'awaitingResult' || state === 'void') return <StatePill state={state} />;
  return isOver(match) ? (
    <>
      <ResultPill match={match} clubId={clubId} />
      {state !== 'signed' && (
        <Text variant="caption" tone={lookOfState(state).tone}>
          {lookOfState(state).label}
        </Text>
      )}
    </>
  ) : (
    <>
      <Text weight="bold">{timeLabel(match.scheduledKickoff, timeZone)}</Text>
      <Text variant="caption" tone="secondary" numberOfLines={2} className="max-w-[6rem] text-center">
        {arenaName(match.arena)}
      </Text>
    </>
  );
}

/** A match as one club sees it: by its opponent. */
export const ClubMatchRow = memo(function ClubMatchRow(props: { match: Match; clubId: string }) {
  const { timeZone } = useLeague();
  const match = useNewest(props.match);
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const isNarrow = useIsNarrow();
  const state = useMatchState(match, clubs);
  if (showsClock(state)) return <FixtureRow match={match} />;

  const isAtHome = match.homeId === props.clubId;
  const opponent = isAtHome ? clubs.away : clubs.home;
  const when = (
    <Text variant="caption" tone="secondary">
      Week {match.week} · {state === 'postponed' ? 'No date' : dayLabel(resultDateOf(match), timeZone)}
    </Text>
  );
  const standing = <TimeOrResult match={match} clubId={props.clubId} state={state} />;
  return (
    <ListRow
      {...link}
      leading={<Crest club={opponent} size={36} />}
      title={`${isAtHome ? 'v' : 'at'} ${opponent.name}`}
      detail={
        <>
          {when}
          {isNarrow && <View className="flex-row flex-wrap items-center gap-x-2 pt-1">{standing}</View>}
        </>
      }
      trailing={!isNarrow && <View className="items-center gap-0.5">{standing}</View>}
    />
  );
});
