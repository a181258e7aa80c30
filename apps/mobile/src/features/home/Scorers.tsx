import { isGoal, type Snapshot } from '@floodlit/league/matches';
import { scorerSummary } from '@floodlit/league/timeline';
import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from '@/shared/textScale';
import { Icon, Text } from '@/shared/ui';

/** Half a card holds about one letter for every 16 points of the screen's width. */
const POINTS_PER_LETTER = 16;
const MOST_LETTERS = 28;

function ClubScorers({ match, clubId }: { match: Snapshot; clubId: string }) {
  const { width } = useWindowDimensions();
  const room = Math.min(width / POINTS_PER_LETTER, MOST_LETTERS) / useTextScale();
  const { named, more } = scorerSummary(match.events, clubId, room);
  return (
    <View className={`flex-1 flex-row flex-wrap gap-x-1 ${clubId === match.homeId ? 'justify-end' : ''}`}>
      <Text variant="caption" tone="secondary" numberOfLines={1} className="max-w-full">
        {named.map(({ id, label, isLatest }, index) => (
          <Fragment key={id}>
            {index > 0 && ', '}
            <Text variant="caption" tone={isLatest ? 'white' : 'secondary'}>
              {label}
            </Text>
          </Fragment>
        ))}
      </Text>
      {more > 0 && (
        <Text variant="caption" tone="secondary">
          · {more} more
        </Text>
      )}
    </View>
  );
}

/** The foot of a score card: who has scored, the latest in white. */
export function Scorers({ match }: { match: Snapshot }) {
  return (
    <View className="mt-3 flex-row items-center justify-center gap-2 border-t border-raised px-3 py-2">
      {match.events.some(isGoal) ? (
        <>
          <ClubScorers match={match} clubId={match.homeId} />
          <Icon name="football" size={14} tone="secondary" />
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
