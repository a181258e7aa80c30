import { counted } from '@floodlit/client/wording';
import type { Preview } from '@floodlit/league/centre';
import type { Club } from '@floodlit/league/clubs';
import { initialledNameOf, withDistinctNames } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { Crest, useOpen, type Opponents } from '@/shared/football';
import { Avatar, Card, SectionHeading, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';

type Scorers = Preview['topScorers'];

function ClubScorers({ club, scorers }: { club: Club; scorers: Scorers }) {
  const open = useOpen();
  const own = withDistinctNames(scorers.filter(({ clubId }) => clubId === club.id));
  return (
    <View role="group" aria-label={`${club.name} top scorers`} className="pb-1.5">
      <View className="flex-row items-center gap-2 px-3 pb-1 pt-3">
        <Crest club={club} size={18} />
        <Text variant="caption" weight="semibold" tone="secondary">
          {club.shortName}
        </Text>
      </View>
      {own.length === 0 && (
        <Text variant="label" tone="secondary" className="p-3">
          No scorers yet
        </Text>
      )}
      {own.map(({ id, name, distinctName, photoUrl, goals, hasLeft }) => {
        const record = `${counted(goals, 'goal')}${hasLeft ? ', has left' : ''}`;
        return (
          <Touchable
            key={id}
            label={`${name}, ${record}`}
            onPress={() => open.player(id)}
            className="flex-row items-center gap-2 px-3 py-1.5"
          >
            <Avatar name={name} photoUrl={photoUrl} size={32} />
            <View className="flex-1">
              <Text variant="label" weight="semibold" numberOfLines={1}>
                {initialledNameOf({ name, distinctName })}
              </Text>
              <Text variant="caption" tone="secondary">
                {record}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TopScorers({ scorers, clubs }: { scorers: Scorers; clubs: Opponents }) {
  const isStacked = useIsNarrow();
  return (
    <>
      <SectionHeading title="Top scorers" />
      <Card className={isStacked ? undefined : 'flex-row'}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <ClubScorers club={clubs.home} scorers={scorers} />
        </View>
        <View className={isStacked ? 'border-t border-raised' : 'flex-1 border-l border-raised'}>
          <ClubScorers club={clubs.away} scorers={scorers} />
        </View>
      </Card>
    </>
  );
}
