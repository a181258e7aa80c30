import { isGoal, type Snapshot } from '@floodlit/league/matches';
import { scorerSummary } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/ui';

function ClubScorers({ match, clubId }: { match: Snapshot; clubId: string }) {
  const isHome = clubId === match.homeId;
  return (
    <View className="flex-1 gap-0.5">
      {scorerSummary(match.events, clubId).map(({ id, name, minutes, isLatest }) => {
        const tone = isLatest && !match.fulltimeAt ? 'white' : 'secondary';
        return (
          <View key={id} className={clsx('flex-row flex-wrap', isHome && 'justify-end')}>
            <Text variant="caption" tone={tone} numberOfLines={1} className="max-w-full">
              {name}
            </Text>
            <Text
              variant="caption"
              tone={tone}
              className={clsx('max-w-full', isHome && 'text-right')}
            >{` ${minutes}`}</Text>
          </View>
        );
      })}
    </View>
  );
}

/** The foot of a score card: everyone who has scored. During play, the latest is in white. */
export function Scorers({ match }: { match: Snapshot }) {
  return (
    <View className="mt-3 flex-row justify-center gap-2 border-t border-raised px-3 py-2">
      {match.events.some(isGoal) ? (
        <>
          <ClubScorers match={match} clubId={match.homeId} />
          <View className="h-4 justify-center">
            <Icon name="football" size={14} tone="secondary" />
          </View>
          <ClubScorers match={match} clubId={match.awayId} />
        </>
      ) : (
        <Text variant="caption" tone="quiet">
          No goals yet
        </Text>
      )}
    </View>
  );
}
