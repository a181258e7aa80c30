import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Club } from '@floodlit/league/clubs';
import { involves, isInPlay, isOver, kickoffOf, type Match } from '@floodlit/league/matches';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsOffline, useLeague, useMember, useNewest } from '@/state';
import { Icon, Text, Touchable } from '../ui';
import { ClockPill } from './ClockPill';
import { useOpponents, type Opponents } from './clubs';
import { Crest } from './Crest';
import { shownStateOf, StatePill } from './StatePill';
import { useMatchLink } from './useMatchLink';

interface Props {
  match: Match;
  /** Off where a heading already gives the day. */
  isDated?: boolean;
}

function When({ match, isDated = true }: Props) {
  const { timeZone } = useLeague();
  if (isInPlay(match)) return <ClockPill match={match} />;
  if (match.calledOff) {
    return (
      <Text variant="caption" tone="secondary">
        {dayLabel(match.scheduledKickoff, timeZone, 'd MMM')}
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

function ClubLine({ club, hasLost }: { club: Club; hasLost: boolean }) {
  return (
    <View className="flex-row items-center gap-2">
      <Crest club={club} size={18} />
      <Text
        variant="label"
        weight={hasLost ? 'medium' : 'semibold'}
        tone={hasLost ? 'secondary' : 'white'}
        numberOfLines={1}
        className="flex-1"
      >
        {club.name}
      </Text>
    </View>
  );
}

function Remark({ match, clubs }: { match: Match; clubs: Opponents }) {
  const state = shownStateOf(match, clubs);
  if (match.calledOff || (isOver(match) && state !== 'signed')) return <StatePill state={state} />;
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
export const FixtureRow = memo(function FixtureRow({ match: listed, isDated }: Props) {
  const match = useNewest(listed);
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const isOwn = involves(match, useMember().clubId);
  const scoreTone = !useIsOffline() && isInPlay(match) ? 'lime' : 'white';
  const sides = [
    { club: clubs.home, goals: match.homeGoals, hasLost: isOver(match) && match.homeGoals < match.awayGoals },
    { club: clubs.away, goals: match.awayGoals, hasLost: isOver(match) && match.awayGoals < match.homeGoals },
  ];

  return (
    <Touchable
      {...link}
      className={`flex-row items-center gap-2 py-2 pl-2 pr-4 ${isOwn ? 'bg-lime/13' : ''}`}
    >
      <View className="min-w-[52px] items-center">
        <When match={match} isDated={isDated} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-36 gap-0.5">
          {sides.map(({ club, hasLost }) => (
            <ClubLine key={club.id} club={club} hasLost={hasLost} />
          ))}
        </View>
        <Remark match={match} clubs={clubs} />
      </View>
      {match.status === 'scheduled' ? (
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
