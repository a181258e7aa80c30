import type { Match } from '@floodlit/league/matches';
import { View } from 'react-native';
import { Card } from '../ui';
import { FixtureRow } from './FixtureRow';

export function FixtureList({ matches }: { matches: readonly Match[] }) {
  return (
    <Card>
      {matches.map((match, index) => (
        <View key={match.id} className={index > 0 ? 'border-t border-raised' : ''}>
          <FixtureRow match={match} />
        </View>
      ))}
    </Card>
  );
}
