import { dayLabel } from '@floodlit/league/calendar';
import { involves, isInPlay, isToBePlayed, resultDateOf, type Match } from '@floodlit/league/matches';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { KitGradient, type Opponents } from '@/shared/football';
import { Header } from '@/shared/frame';
import { IconButton } from '@/shared/ui';
import { useArenaName, useLeague, useMember, usePastSeason } from '@/state';

export function MatchHeader({ match, clubs }: { match: Match; clubs: Opponents }) {
  const navigation = useNavigation();
  const arenaName = useArenaName();
  const { timeZone } = useLeague();
  const day = match.calledOff?.kind === 'postponed' ? 'No date' : dayLabel(resultDateOf(match), timeZone);
  const season = usePastSeason() ? ` · ${match.season}` : '';
  // Alerts cover only the member's own club.
  const hasAlerts = involves(match, useMember().clubId) && (isToBePlayed(match) || isInPlay(match));
  return (
    <KitGradient clubs={clubs}>
      <Header
        back
        centered
        title={arenaName(match.arena)}
        subtitle={`Week ${match.week} · ${day}${season}`}
        aside={
          hasAlerts && (
            <View className="-ml-2 -mr-3">
              <IconButton
                icon="notifications-outline"
                label="Alerts"
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
          )
        }
      />
    </KitGradient>
  );
}
