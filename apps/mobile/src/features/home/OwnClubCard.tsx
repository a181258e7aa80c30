import type { Role } from '@floodlit/league/accounts';
import { isProvisional, type Match } from '@floodlit/league/matches';
import { View } from 'react-native';
import { Crest, POSITIONS, ResultPill, useClubLookup } from '../../shared/football';
import { Card, Text } from '../../shared/ui';
import { useMember } from '../../state';

const OFFICES: Partial<Record<Role, string>> = { captain: 'Captain', vice: 'Vice-captain' };

export function OwnClubCard({ clubId, lastResult }: { clubId: string; lastResult: Match | undefined }) {
  const { role, position } = useMember();
  const club = useClubLookup()(clubId);
  return (
    <Card className="flex-row items-center gap-2 py-3 pl-2 pr-3">
      <Crest club={club} size={46} />
      <View className="flex-1 gap-1">
        <Text weight="semibold" numberOfLines={2}>
          {club.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {[OFFICES[role], position && POSITIONS[position].name].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {lastResult && (
        <View className="items-center gap-1">
          <ResultPill match={lastResult} clubId={clubId} />
          <Text variant="caption" tone={isProvisional(lastResult) ? 'yellow' : 'secondary'}>
            {isProvisional(lastResult) ? 'Provisional' : 'Last match'}
          </Text>
        </View>
      )}
    </Card>
  );
}
