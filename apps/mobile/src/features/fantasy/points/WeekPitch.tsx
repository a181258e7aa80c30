import { counted } from '@floodlit/client/wording';
import { fantasyRoutes, type ScoredPlayer } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { showsClock, useClubLookup } from '@/shared/football';
import { QueryView, Text } from '@/shared/ui';
import { useSeasonRead } from '@/state';
import { useRoster, useWithRoster } from '../data/roster';
import { usePlayerMatchState } from '../data/usePlayerMatchState';
import { Breakdown, PointsRow } from '../parts/Breakdown';
import { squadSkeleton } from '../parts/PitchSkeleton';
import { PlayerSheet } from '../parts/PlayerSheet';
import type { Token } from '../parts/ShirtToken';
import { SquadPitch } from '../parts/SquadPitch';
import { useSheet } from '../parts/useSheet';

/** The squad that played a week, with what each scored. */
export function WeekPitch({ teamId, week }: { teamId: string; week: number }) {
  const read = useWithRoster(useSeasonRead(fantasyRoutes.week, { params: { id: teamId, week } }));
  const { footballerOf } = useRoster();
  const clubOf = useClubLookup();
  const stateOf = usePlayerMatchState();
  const sheet = useSheet<string>();
  const opened = read.data?.squad.find(({ memberId }) => memberId === sheet.subject);

  function tokenOf({ memberId, armband, multiplier, points, outings: matches }: ScoredPlayer): Token {
    const [next] = matches.every(({ status }) => status === 'scheduled') ? matches : [];
    const opponent = next && clubOf(next.opponentId);
    return {
      footballer: footballerOf(memberId),
      figure: opponent ? `v ${opponent.shortName}` : counted(points, 'pt'),
      spoken: opponent ? `yet to play ${opponent.name}` : counted(points, 'point'),
      look: matches.map(stateOf).some(showsClock) ? 'live' : 'plain',
      armband,
      multiplier,
      onPress: () => sheet.show(memberId),
    };
  }

  return (
    <>
      <QueryView query={read} skeleton={squadSkeleton}>
        {({ squad }) => <SquadPitch tokens={squad.map(tokenOf)} />}
      </QueryView>
      {opened && (
        <PlayerSheet footballer={footballerOf(opened.memberId)} {...sheet.control}>
          <View className="gap-3 rounded-2xl bg-page p-3">
            {opened.outings.map((match) => (
              <Breakdown key={match.matchId} match={match} onLeave={sheet.control.onClose} />
            ))}
            {opened.outings.length === 0 && (
              <Text variant="label" tone="secondary">
                No match this week
              </Text>
            )}
            <View className="h-px bg-raised" />
            <PointsRow
              strong
              label={`Week ${week}${opened.multiplier > 1 ? `, ${opened.armband === 'vice' ? 'vice-captain' : 'captain'} × ${opened.multiplier}` : ''}`}
              points={opened.points}
            />
          </View>
        </PlayerSheet>
      )}
    </>
  );
}
