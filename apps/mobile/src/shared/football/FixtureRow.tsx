import { PLAIN_STATES, type MatchState } from '@floodlit/client/wording';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Club } from '@floodlit/league/clubs';
import { involves, isOver, isWalkover, kickoffOf, resultDateOf, type Match } from '@floodlit/league/matches';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsOffline, useLeague, useMember, useNewest } from '@/state';
import { Icon, Pill, Text, Touchable } from '../ui';
import { ClockPill } from './ClockPill';
import { useOpponents } from './clubs';
import { Crest } from './Crest';
import { StatePill } from './StatePill';
import { useMatchLink } from './useMatchLink';
import { isOff, showsClock, useMatchState } from './useMatchState';

interface Props {
  match: Match;
  /** Off where a heading already gives the day. */
  isDated?: boolean;
  /** Says why it is in this list, such as "From week 10". */
  note?: string;
}

function When({ match, state, isDated = true }: Props & { state: MatchState }) {
  const { timeZone } = useLeague();
  if (showsClock(state)) return <ClockPill match={match} />;
  if (isOff(state) || state === 'awaitingResult' || isWalkover(match)) {
    return (
      <Text variant="caption" tone="secondary">
        {state === 'postponed' ? 'No date' : dayLabel(resultDateOf(match), timeZone, 'd MMM')}
      </Text>
    );
  }
  const time = timeLabel(kickoffOf(match), timeZone);
  const detail = isDated ? dayLabel(kickoffOf(match), timeZone, 'd MMM') : isOver(match) && time;
  return (
    <>
      <Text variant="label" weight="bold">
        {isOver(match) ? 'FT' : time}
      </Text>
      {detail && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
    </>
  );
}

/** Always one line, so that it stays level with the club's goals. */
function ClubLine({ club, hasLost }: { club: Club; hasLost: boolean }) {
  return (
    <View className="flex-row items-center gap-2">
      <Crest club={club} size={18} />
      <Text
        variant="label"
        weight={hasLost ? 'medium' : 'semibold'}
        tone={hasLost ? 'secondary' : 'white'}
        numberOfLines={1}
        className="shrink"
      >
        {club.name}
      </Text>
    </View>
  );
}

function Remark({ match, state, note }: Props & { state: MatchState }) {
  // A pill's tint over the row's would leave its text too little contrast.
  if (!PLAIN_STATES.includes(state))
    return (
      <View className="rounded-full bg-card">
        <StatePill state={state} />
      </View>
    );
  if (note) return <Pill label={note} />;
  if (!match.streamUrl || isOver(match)) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="videocam-outline" size={16} tone="lime" />
      <Text variant="caption" weight="semibold" tone="lime">
        Stream
      </Text>
    </View>
  );
}

/** A match in a list. It keeps itself up to date, and is tinted when the member's club plays. */
export const FixtureRow = memo(function FixtureRow({ match: listed, isDated, note }: Props) {
  const match = useNewest(listed);
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const state = useMatchState(match, clubs);
  const isOwn = involves(match, useMember().clubId);
  const scoreTone = !useIsOffline() && showsClock(state) ? 'lime' : 'white';
  const sides = [
    { club: clubs.home, goals: match.homeGoals, hasLost: isOver(match) && match.homeGoals < match.awayGoals },
    { club: clubs.away, goals: match.awayGoals, hasLost: isOver(match) && match.awayGoals < match.homeGoals },
  ];

  return (
    <Touchable
      {...link}
      label={note ? `${link.label}. ${note}` : link.label}
      className={`flex-row items-center gap-2 py-2 pl-2 pr-4 ${isOwn ? 'bg-lime/13' : ''}`}
    >
      <View className="min-w-[52px] items-center">
        <When match={match} state={state} isDated={isDated} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="min-w-36 shrink grow gap-0.5">
          {sides.map(({ club, hasLost }) => (
            <ClubLine key={club.id} club={club} hasLost={hasLost} />
          ))}
        </View>
        <Remark match={match} state={state} note={note} />
      </View>
      {state === 'scheduled' || isOff(state) ? (
        <Icon name="chevron-forward" size={16} tone="quiet" />
      ) : (
        <View className="min-w-4 items-end self-start">
          {sides.map(({ club, goals, hasLost }) => (
            <Text key={club.id} weight="bold" tone={hasLost ? 'secondary' : scoreTone}>
              {goals}
            </Text>
          ))}
        </View>
      )}
    </Touchable>
  );
});
