import { currentStoppage, involves, type Snapshot } from '@floodlit/league/matches';
import { memo } from 'react';
import { View } from 'react-native';
import {
  ClockPill,
  FaceOff,
  LiveLabel,
  Scoreline,
  useMatchLink,
  useMatchState,
  useOpponents,
} from '@/shared/football';
import { Card, Text } from '@/shared/ui';
import { useArenaName, useIsOffline, useMember } from '@/state';
import { Scorers } from './Scorers';

/** A match in play. A goal in one arena leaves the other's card alone. */
export const ScoreCard = memo(function ScoreCard({ match }: { match: Snapshot }) {
  const arenaName = useArenaName();
  const { clubId } = useMember();
  const isOffline = useIsOffline();
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const state = useMatchState(match);
  const stoppage = currentStoppage(match);
  return (
    <Card {...link} highlighted={!isOffline && involves(match, clubId)}>
      <View className="flex-row items-center gap-2 px-3 pb-1.5 pt-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <LiveLabel state={state} />
          <Text variant="caption" tone="secondary">
            {arenaName(match.arena)}
          </Text>
        </View>
        <ClockPill match={match} />
      </View>
      {stoppage && (
        <Text variant="label" tone="yellow" numberOfLines={2} className="px-3 pb-2">
          {stoppage.reason}
        </Text>
      )}
      <FaceOff clubs={clubs} crestSize={46}>
        <Scoreline match={match} clubs={clubs} />
      </FaceOff>
      <Scorers match={match} />
    </Card>
  );
});
