import type { Club } from '@floodlit/league/clubs';
import { View } from 'react-native';
import { Crest, FormDots, standingLabel, useStanding } from '@/shared/football';
import { ClubGlow } from '@/shared/football/ClubGlow';
import { Pill, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { StatTile } from '@/shared/ui/StatTile';
import { useMember } from '@/state';
import { PositionHistory } from './PositionHistory';

const LONGEST_TITLE = 20;

export function ClubSummary({ club }: { club: Club }) {
  const standing = useStanding(club.id);
  const isOwn = useMember().clubId === club.id;
  return (
    <ClubGlow club={club} fades className="gap-3 px-4 pb-1 pt-2">
      <View className="flex-row items-center gap-3 pb-1">
        <Crest club={club} size={80} />
        <View className="flex-1 gap-2">
          <Name
            role="heading"
            aria-level={2}
            variant={club.name.length > LONGEST_TITLE ? 'section' : 'title'}
          >
            {club.name}
          </Name>
          <View className="flex-row flex-wrap items-center gap-2">
            {standing && <Pill tone="lime" label={standingLabel(standing)} />}
            {isOwn && <Pill label="Your club" />}
            {standing && <FormDots form={standing.form} size={10} />}
          </View>
        </View>
      </View>
      {standing && (
        <View className="gap-2">
          <View className="flex-row gap-2">
            <StatTile label="Played" value={standing.played} />
            <StatTile label="Won" value={standing.won} tone="lime" />
            <StatTile label="Drawn" value={standing.drawn} />
            <StatTile label="Lost" value={standing.lost} />
          </View>
          <Text variant="caption" tone="secondary" className="text-center">
            Goals: {standing.goalsFor} scored, {standing.goalsAgainst} conceded
          </Text>
        </View>
      )}
      {standing && !standing.withdrawn && <PositionHistory clubId={club.id} />}
    </ClubGlow>
  );
}
